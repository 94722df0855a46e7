import { StyleSheet, View } from 'react-native';

import { GUTTER, RADII, SIZES, SPACING } from '../../constants/theme';
import { formatDuration } from '../../domain/time/formatDuration';
import { getInstantMs } from '../../domain/time/timestamp';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useTheme } from '../../hooks/useTheme';
import { ElapsedTime } from '../session/ElapsedTime';
import { layoutStyles } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ActiveSessionBanner({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const session = useActiveSession();
  if (!session) return null;

  const location = `Fishing ${session.swimName}, ${session.venueName}`;
  return (
    <Touchable
      aria-label={`${location}. Back to the session`}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors.primaryTint }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.primary }]} />
      <Text variant="bodyStrong" numberOfLines={1} style={layoutStyles.fill}>
        {location}
      </Text>
      <ElapsedTime
        startMs={getInstantMs(session.startAt)}
        formatElapsed={formatDuration}
        variant="bodyStrong"
        color="primary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: GUTTER,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
