import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { joinParts } from '../../domain/text/joinParts';
import { Button } from '../ui/Button';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HorizontalBar, type HorizontalBarProps } from './HorizontalBar';

const INITIAL_BAR_COUNT = 6;
const ADDITIONAL_BAR_COUNT = 25;

export interface Bar extends Omit<HorizontalBarProps, 'maxValue'> {
  label: string;
  leading?: ReactNode;
  /** `value` as it is shown. */
  figure: string;
  /** A line below the bar, such as the sample size. */
  detail?: string;
  onPress?: () => void;
}

interface BarListProps {
  bars: readonly Bar[];
  /** Follows each figure for screen readers: "fish". */
  unit: string;
}

/** A horizontal bar chart with each label above its bar, so that a long label can wrap. */
export function BarList({ bars, unit }: BarListProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_BAR_COUNT);
  const maxValue = Math.max(...bars.map(({ value, lostValue = 0 }) => value + lostValue));
  const nextCount = Math.min(bars.length - visibleCount, ADDITIONAL_BAR_COUNT);
  return (
    <View>
      {bars.slice(0, visibleCount).map((bar, index) => (
        <BarRow key={index} bar={bar} unit={unit} maxValue={maxValue} />
      ))}
      <Row style={styles.actions}>
        {nextCount > 0 && (
          <Button
            label={`Show ${nextCount} more`}
            icon="chevron-down"
            variant="text"
            isCompact
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        )}
        {Math.min(visibleCount, bars.length) > INITIAL_BAR_COUNT && (
          <Button
            label="Show fewer"
            icon="chevron-up"
            variant="text"
            isCompact
            onPress={() => setVisibleCount(INITIAL_BAR_COUNT)}
          />
        )}
      </Row>
    </View>
  );
}

function BarRow({ bar, unit, maxValue }: { bar: Bar; unit: string; maxValue: number }) {
  const { label, leading, figure, detail, onPress, ...barProps } = bar;
  const rowProps = {
    'aria-label': joinParts([`${label}: ${figure} ${unit}`, detail], ', '),
    style: styles.row,
  };
  const content = (
    <>
      <Row style={styles.labels}>
        {leading}
        <Text style={layoutStyles.fill}>{label}</Text>
        <Text variant="bodyStrong">{figure}</Text>
      </Row>
      <HorizontalBar {...barProps} maxValue={maxValue} />
      {detail ? (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  labels: { alignItems: 'flex-end' },
  actions: { flexWrap: 'wrap', justifyContent: 'center' },
});
