import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import { BOTTOM_TYPES, type Reading } from '../../domain/readings/reading';
import { BottomSymbol } from '../readings/BottomSymbol';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

/** Names the symbol of each bottom type that occurs in `readings`. */
export function BottomKey({ readings }: { readings: readonly Reading[] }) {
  const bottoms = BOTTOM_TYPES.filter((type) => readings.some(({ bottom }) => bottom === type));
  return (
    <Row aria-hidden style={styles.key}>
      {bottoms.map((bottom) => (
        <Row key={bottom} gap="xs">
          <BottomSymbol bottom={bottom} size={SPACING.lg} />
          <Text variant="caption" color="textMuted">
            {BOTTOM_LABELS[bottom]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { flexWrap: 'wrap', justifyContent: 'center', paddingVertical: SPACING.xs },
});
