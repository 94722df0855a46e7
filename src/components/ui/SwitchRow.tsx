import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, because a platform switch is smaller than 48 dp. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            {
              alignItems: value ? 'flex-end' : 'flex-start',
              backgroundColor: value ? colors.primary : colors.textMutedTint,
            },
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.textMuted }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: SIZES.touchTarget + SPACING.xs, padding: SPACING.xs, borderRadius: RADII.pill },
  thumb: { width: SIZES.icon, height: SIZES.icon, borderRadius: RADII.pill },
});
