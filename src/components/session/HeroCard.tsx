import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { SessionWithLocation } from '../../domain/session/session';
import { Card } from '../ui/Card';
import { HeroGradient } from '../ui/HeroGradient';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { StatStrip, type Stat } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface HeroCardProps {
  session: SessionWithLocation;
  /** Shown at the right of the location. */
  accessory: ReactNode;
  stats: readonly Stat[];
  /** Read-only content between the location and `stats`. */
  children: ReactNode;
}

/** The card with the teal wash that opens a session's screen. Its location opens the swim's map. */
export function HeroCard({ session, accessory, stats, children }: HeroCardProps) {
  return (
    <Card hasPadding={false}>
      <HeroGradient />
      <Row style={styles.topRow}>
        <Touchable
          aria-label={`Open the map of ${session.swimName}, ${session.venueName}`}
          onPress={() => router.navigate(`/swims/${session.swimId}`)}
          style={[layoutStyles.row, styles.location]}
        >
          <Icon name="map-outline" size={SIZES.iconSmall} color="primary" />
          {/* Separate texts, so that a long venue name cannot hide the swim name. */}
          <Text variant="label" color="textMuted" numberOfLines={1} style={layoutStyles.shrink}>
            {session.venueName}
          </Text>
          <Text variant="label" color="textMuted" numberOfLines={1} style={styles.swimName}>
            {`· ${session.swimName}`}
          </Text>
        </Touchable>
        {accessory}
      </Row>
      <View style={styles.content}>{children}</View>
      <StatStrip stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  topRow: { paddingHorizontal: SPACING.lg },
  location: { flex: 1, gap: SPACING.xs, minHeight: SIZES.touchTarget },
  swimName: { flexShrink: 0, maxWidth: '55%' },
  // Overlaps the blank part of the touch targets above it.
  content: { marginTop: -SPACING.md, paddingHorizontal: SPACING.lg, pointerEvents: 'none' },
});
