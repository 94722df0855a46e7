import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import { formatDistance } from '../../domain/geometry/formatPosition';
import { formatReadingDepth } from '../../domain/readings/formatReadingDepth';
import type { Reading } from '../../domain/readings/reading';
import { joinParts } from '../../domain/text/joinParts';
import type { Swim } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { BottomSymbol } from './BottomSymbol';
import { describeReading } from './describeReading';

const DEPTH_BAR_WIDTH = 88;

interface ReadingRowProps {
  reading: Reading;
  swim: Swim;
  /** The depth at which the bar is full. */
  maxDepthM: number;
  /** The first and last rows of a section draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  swim,
  maxDepthM,
  isFirst,
  isLast,
}: ReadingRowProps) {
  const { colors } = useTheme();
  const lengthUnit = useSetting('lengthUnit');
  const barWidth = (DEPTH_BAR_WIDTH * reading.depthM) / maxDepthM;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <ListRow
        aria-label={joinParts([describeReading(reading, swim, lengthUnit), reading.note])}
        title={formatDistance(reading.wraps, swim, lengthUnit)}
        subtitle={joinParts([BOTTOM_LABELS[reading.bottom], reading.note])}
        numberOfLines={1}
        leading={<BottomSymbol bottom={reading.bottom} size={SIZES.iconLarge} />}
        trailing={
          <Row>
            <Column gap="xs" style={styles.depth}>
              <Text variant="heading">{formatReadingDepth(reading, lengthUnit)}</Text>
              <View
                style={[styles.depthBar, { width: barWidth, backgroundColor: colors.primary }]}
              />
            </Column>
            <Icon name="chevron-right" color="textMuted" />
          </Row>
        }
        onPress={() => router.navigate(`/readings/${reading.id}`)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: SIZES.border, borderBottomWidth: 0 },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  depth: { alignItems: 'flex-end' },
  depthBar: { height: SPACING.xs, borderRadius: RADII.pill },
});
