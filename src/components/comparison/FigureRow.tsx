import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import type { ComparedFigure } from './describeComparedSession';

export const SIDE_ACCENTS = { left: 'primary', right: 'highlight' } as const;

/** One figure of both sessions, above a line that is divided in their ratio. */
export function FigureRow({ left, right }: { left: ComparedFigure; right: ComparedFigure }) {
  const { colors } = useTheme();
  const total = left.value + right.value;
  const segments = [
    { value: left.value, color: colors[SIDE_ACCENTS.left] },
    { value: right.value, color: colors[SIDE_ACCENTS.right] },
  ].filter(({ value }) => value > 0);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${left.label}: ${left.text} against ${right.text}`}
      gap="xs"
      style={styles.row}
    >
      <Row>
        <Text variant="heading" style={layoutStyles.fill}>
          {left.text}
        </Text>
        <Text variant="secondary" color="textMuted">
          {left.label}
        </Text>
        <Text variant="heading" align="right" style={layoutStyles.fill}>
          {right.text}
        </Text>
      </Row>
      <Row gap="xs" style={[styles.line, total === 0 && { backgroundColor: colors.surfaceRaised }]}>
        {segments.map(({ value, color }) => (
          <View
            key={color}
            style={[styles.line, { flex: value / total, backgroundColor: color }]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs },
  line: { height: SPACING.xs, borderRadius: RADII.pill },
});
