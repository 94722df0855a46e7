import { dequal } from 'dequal';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { formatSessionDates } from '../../domain/session/formatSessionTimes';
import { getTotalWeightKg } from '../../domain/session/getTotalWeightKg';
import { getSessionDurationMs } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { formatDuration } from '../../domain/time/formatDuration';
import { getInstantMs, type Timestamp } from '../../domain/time/timestamp';
import { formatWeight } from '../../domain/units/formatWeight';
import { useSetting } from '../../hooks/useSetting';
import type { SessionOverview } from '../../services/database/sessionRepository';
import { CatchPhoto } from '../catches/CatchPhoto';
import { ReliefThumbnail } from '../map/ReliefThumbnail';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const COVER_HEIGHT = 148;

interface SessionCardProps {
  session: SessionOverview;
  now: Timestamp;
  /** Shows the best photo, or else the swim's relief, across the card instead of as a thumbnail. */
  hasCover: boolean;
}

export const SessionCard = memo(function SessionCard({ session, now, hasCover }: SessionCardProps) {
  const weightUnit = useSetting('weightUnit');
  const totalWeightKg = getTotalWeightKg(session, session.weighedFishKg);
  const dates = formatSessionDates(session, now);
  const duration = formatDuration(getSessionDurationMs(session, getInstantMs(now)));
  const location = `${session.swimName}, ${session.venueName}`;
  const [result, secondaryResult] = [
    session.fishCount > 0 && `${session.fishCount} fish`,
    totalWeightKg > 0 && formatWeight(totalWeightKg, weightUnit),
  ].filter((text) => text !== false);
  return (
    <Card
      hasPadding={false}
      aria-label={joinParts(
        [dates, location, duration, result ?? 'No fish', secondaryResult],
        ', ',
      )}
      onPress={() => router.navigate(`/sessions/${session.id}`)}
    >
      {hasCover && <SessionCover session={session} />}
      <Row gap="md" style={[styles.caption, hasCover && styles.coverCaption]}>
        {!hasCover && <SessionThumbnail session={session} />}
        <View style={layoutStyles.fill}>
          <Text variant={hasCover ? 'heading' : 'bodyStrong'}>{dates}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinParts([duration, location])}
          </Text>
        </View>
        <View>
          <Text variant="bodyStrong" color={result ? 'highlight' : 'textMuted'} align="right">
            {result ?? 'No fish'}
          </Text>
          {secondaryResult ? (
            <Text variant="secondary" color="textMuted" align="right">
              {secondaryResult}
            </Text>
          ) : null}
        </View>
      </Row>
    </Card>
  );
}, dequal);

function SessionCover({ session }: { session: SessionOverview }) {
  if (!session.bestPhotoPath)
    return <ReliefThumbnail swimId={session.swimId} height={COVER_HEIGHT} />;
  return (
    <CatchPhoto
      photoPath={session.bestPhotoPath}
      label="Best fish"
      hasMissingCaption
      style={styles.cover}
    />
  );
}

function SessionThumbnail({ session }: { session: SessionOverview }) {
  if (session.bestPhotoPath) {
    return (
      <CatchPhoto photoPath={session.bestPhotoPath} label="Best fish" style={styles.thumbnail} />
    );
  }
  if (session.fishCount > 0) return <IconTile icon="fish" accent="highlight" />;
  return <IconTile icon="waves" accent="textMuted" />;
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  thumbnail: { width: SIZES.tile, height: SIZES.tile, borderRadius: RADII.tile },
  caption: { padding: SPACING.md },
  coverCaption: { paddingHorizontal: SPACING.lg },
});
