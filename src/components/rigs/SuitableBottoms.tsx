import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import type { RigPattern } from '../../domain/rigs/rigComponents';
import { BottomSymbol } from '../readings/BottomSymbol';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function SuitableBottoms({ pattern }: { pattern: RigPattern }) {
  return (
    <View style={styles.bottoms}>
      {RIG_PATTERN_GUIDES[pattern].bottoms.map((bottom) => (
        <Row key={bottom} gap="xs">
          <BottomSymbol bottom={bottom} size={SIZES.iconSmall} />
          <Text variant="secondary">{BOTTOM_LABELS[bottom]}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bottoms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
