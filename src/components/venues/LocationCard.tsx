import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { formatWeight } from '../../domain/units/formatWeight';
import type { SwimSummary, VenueSummary } from '../../domain/venues/venueSummary';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useSetting } from '../../hooks/useSetting';
import { ReliefThumbnail } from '../map/ReliefThumbnail';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const THUMBNAIL_HEIGHT = 140;

/** FlatList props that mount few cards beyond the visible ones, because each builds a relief. */
export const LOCATION_LIST_PROPS = {
  initialNumToRender: 4,
  maxToRenderPerBatch: 2,
  windowSize: 5,
  contentContainerStyle: layoutStyles.scrollContent,
};

interface LocationCardProps {
  summary: VenueSummary | SwimSummary;
  /** "3 swims" or "50 readings". */
  countText: string;
  thumbnailSwimId: string | null;
  hasActiveSession: boolean;
  onPress: () => void;
}

/** The card of a venue or a swim. */
export function LocationCard({
  summary: { name, lastSessionAt, heaviestFishKg },
  countText,
  thumbnailSwimId,
  hasActiveSession,
  onPress,
}: LocationCardProps) {
  const now = useCurrentTimestamp();
  const weightUnit = useSetting('weightUnit');
  const weightText = heaviestFishKg === null ? null : formatWeight(heaviestFishKg, weightUnit);
  const sessionText = describeLastSession();

  function describeLastSession(): string {
    if (hasActiveSession) return 'fishing now';
    if (lastSessionAt === null) return 'no sessions yet';
    return `last session ${formatDate(lastSessionAt, now)}`;
  }

  return (
    <Card
      hasPadding={false}
      aria-label={joinParts(
        [name, countText, sessionText, weightText && `heaviest fish ${weightText}`],
        ', ',
      )}
      onPress={onPress}
    >
      <ReliefThumbnail swimId={thumbnailSwimId} height={THUMBNAIL_HEIGHT} />
      <View style={styles.caption}>
        <Row style={styles.titleRow}>
          <Text variant="heading" numberOfLines={2} style={layoutStyles.fill}>
            {name}
          </Text>
          {weightText !== null && (
            <Badge icon="trophy-outline" label={weightText} color="highlight" />
          )}
        </Row>
        <Text variant="secondary" color="textMuted">
          {`${countText} · `}
          {hasActiveSession ? (
            <Text variant="secondaryStrong" color="primary">
              {sessionText}
            </Text>
          ) : (
            sessionText
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titleRow: { minHeight: SPACING.xxl },
});
