import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import { BOTTOM_TYPES, type BottomType } from '../../domain/readings/reading';
import { useTheme } from '../../hooks/useTheme';
import { playStepHaptic } from '../../services/haptics';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BottomSymbol } from './BottomSymbol';

const SINGLE_ROW = [BOTTOM_TYPES];
const TWO_ROWS = [BOTTOM_TYPES.slice(0, 3), BOTTOM_TYPES.slice(3)];

interface BottomPickerProps {
  value: BottomType;
  /** Puts the six chips in one row, each with its symbol over its label. */
  isSingleRow: boolean;
  onChange: (bottom: BottomType) => void;
}

export function BottomPicker({ value, isSingleRow, onChange }: BottomPickerProps) {
  const { colors } = useTheme();

  function renderChip(bottom: BottomType) {
    const isSelected = bottom === value;
    return (
      <Touchable
        key={bottom}
        role="radio"
        aria-label={BOTTOM_LABELS[bottom]}
        aria-checked={isSelected}
        onPress={() => {
          playStepHaptic();
          onChange(bottom);
        }}
        style={styles.touchTarget}
      >
        <View
          style={[
            styles.chip,
            !isSingleRow && styles.wideChip,
            {
              backgroundColor: isSelected ? colors.primaryTint : colors.surface,
              borderColor: isSelected ? colors.primary : colors.border,
            },
          ]}
        >
          <BottomSymbol bottom={bottom} />
          <Text
            variant={isSingleRow ? 'caption' : 'bodyStrong'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {BOTTOM_LABELS[bottom]}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label="Bottom">
      {(isSingleRow ? SINGLE_ROW : TWO_ROWS).map((bottoms) => (
        <View key={bottoms[0]} style={styles.row}>
          {bottoms.map(renderChip)}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The gaps belong to the touch targets, so that six in a row are 56 dp wide on a 360 dp screen.
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  touchTarget: { flex: 1, paddingHorizontal: SPACING.xs },
  chip: {
    minHeight: SIZES.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  wideChip: { flexDirection: 'row', gap: SPACING.sm },
});
