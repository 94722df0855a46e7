import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type ColorName } from '../../constants/theme';
import { clampToRange } from '../../domain/numbers/range';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: a text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = 100 * clampToRange(fraction, { min: 0, max: 1 });
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: SPACING.xs, borderRadius: RADII.pill } });
