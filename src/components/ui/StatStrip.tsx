import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from './Text';

/** The characters of the `stat` variant that fit across a 360 dp screen. */
const MAX_STAT_CHARACTER_COUNT = 24;

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Figures divided by hairlines. It has no background: put it in a Card without padding. */
export function StatStrip({ stats }: { stats: readonly Stat[] }) {
  const { colors } = useTheme();
  const maxValueLength = Math.max(...stats.map(({ value }) => value.length));
  const variant = maxValueLength * stats.length > MAX_STAT_CHARACTER_COUNT ? 'heading' : 'stat';
  return (
    <View style={styles.strip}>
      {stats.map(({ value, label, color }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.divided, { borderColor: colors.border }]}
        >
          <Text variant={variant} color={color} align="center">
            {value}
          </Text>
          <Text variant="secondary" color="textMuted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: SPACING.md },
  stat: { flex: 1, paddingHorizontal: SPACING.xs },
  divided: { borderLeftWidth: SIZES.border },
});
