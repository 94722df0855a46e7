import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FONTS, SPACING } from '../../../constants/theme';
import { LABEL_WIDTH, type LabelSlot } from '../../../domain/rigs/diagram/layOutLabels';
import type { PartName } from '../../../domain/rigs/diagram/layOutRig';
import { Text } from '../../ui/Text';
import type { PartLabel } from './getPartLabels';

/** Larger text would break words in a third of the width. The fields repeat every label. */
const MAX_FONT_SCALE = 1.3;

/** Rounds, so that a `fraction` close to zero is not written with an exponent. */
function formatPercentage(fraction: number): `${number}%` {
  return `${Math.round(1000 * fraction) / 10}%`;
}

interface RigLabelRowProps {
  slots: readonly LabelSlot[];
  labels: Record<PartName, PartLabel>;
  style: StyleProp<ViewStyle>;
}

export function RigLabelRow({ slots, labels, style }: RigLabelRowProps) {
  return (
    <View style={[styles.row, style]}>
      {slots.map(({ partName, marginLeft }) => (
        <View key={partName} style={[styles.label, { marginLeft: formatPercentage(marginLeft) }]}>
          <Text
            variant="caption"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {labels[partName].title}
          </Text>
          {labels[partName].detail !== '' && (
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.detail}
            >
              {labels[partName].detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { width: formatPercentage(LABEL_WIDTH), paddingHorizontal: SPACING.xs },
  detail: { fontFamily: FONTS.regular },
});
