import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { getTimeInWaterMs, type RodState } from '../../domain/rods/getRodState';
import type { Session } from '../../domain/session/session';
import { formatCount } from '../../domain/text/formatCount';
import { formatMinutesSeconds } from '../../domain/time/formatDuration';
import { MS_PER_MINUTE } from '../../domain/time/timestamp';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PAD_MAX_FONT_SCALE } from './TallyButton';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: PAD_MAX_FONT_SCALE } as const;

interface CastClockProps {
  session: Session;
  rod: RodState;
  castCount: number;
  onCast: () => void;
}

/** One button that shows the time since the latest cast of `rod` and logs the next one. */
export function CastClock({ session, rod, castCount, onCast }: CastClockProps) {
  const { colors } = useTheme();
  const intervalMinutes = useSetting('castIntervalMinutes');
  const timeInWaterMs = getTimeInWaterMs(rod, session, useCurrentTimeMs());
  const elapsedMs = timeInWaterMs ?? 0;
  const progress = intervalMinutes === null ? null : elapsedMs / (intervalMinutes * MS_PER_MINUTE);
  const isDue = progress !== null && progress >= 1;
  const accent = isDue ? 'hotspot' : 'primary';
  const actionLabel = timeInWaterMs === null ? 'Cast' : 'Recast';
  const countLabel = formatCount(castCount, 'cast');

  return (
    <Touchable
      aria-label={`${actionLabel}: ${countLabel} so far`}
      onPress={onCast}
      style={[
        styles.clock,
        { backgroundColor: colors[`${accent}Tint`], borderColor: colors[accent] },
      ]}
    >
      <Text {...TEXT_PROPS} variant="secondaryStrong" color={accent}>
        {isDue ? 'Recast now' : actionLabel}
      </Text>
      <Text {...TEXT_PROPS} variant="stat" numberOfLines={1} adjustsFontSizeToFit>
        {formatMinutesSeconds(elapsedMs)}
      </Text>
      {progress !== null && <ProgressBar fraction={progress} color={accent} />}
      <Text {...TEXT_PROPS} variant="secondary" color="textMuted">
        {countLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: {
    width: 2 * SIZES.touchTarget + SPACING.sm,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
});
