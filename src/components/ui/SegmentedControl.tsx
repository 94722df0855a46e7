import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Option, OptionValue } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  /** The accessibility label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  style?: StyleProp<ViewStyle>;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option['aria-label'] ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill, borderWidth: SIZES.border },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: SIZES.touchTarget, padding: SPACING.xs },
  pill: {
    flexGrow: 1,
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
