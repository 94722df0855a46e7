import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import type { AccentName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { BAR_CHART_PADDING, formatEmptyLabel, useChartWidth } from './chartLayout';
import { useChartTheme } from './useChartTheme';

const BAR_HEIGHT = 8;
const MIN_BAR_WIDTH = 4;
const FADED_OPACITY = 0.45;

export interface HorizontalBarProps {
  value: number;
  /** Stacked after `value`, in the danger colour. */
  lostValue?: number;
  /** The value that fills the track. */
  maxValue: number;
  accent: AccentName;
  isFaded?: boolean;
}

/** One bar in a track. Decorative: its row carries the label and the figure. */
export function HorizontalBar({
  value,
  lostValue = 0,
  maxValue,
  accent,
  isFaded,
}: HorizontalBarProps) {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const width = useChartWidth() + BAR_CHART_PADDING.left + BAR_CHART_PADDING.right;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
      <View style={styles.chart}>
        <BarChart
          data={[{ index: 0, value, lostValue }]}
          xKey="index"
          series={[
            { yKey: 'value', color: colors[accent] },
            { yKey: 'lostValue', color: colors.danger },
          ]}
          orientation="horizontal"
          mode="stacked"
          yDomain={[0, maxValue]}
          width={width}
          height={BAR_HEIGHT + BAR_CHART_PADDING.top + BAR_CHART_PADDING.bottom}
          theme={chartTheme}
          legend={false}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          showYAxisLabels={false}
          formatXLabel={formatEmptyLabel}
          formatYLabel={formatEmptyLabel}
          renderBar={({ bar }) => (
            <Rect
              x={bar.x}
              y={BAR_CHART_PADDING.top}
              width={bar.value > 0 ? Math.max(bar.width, MIN_BAR_WIDTH) : 0}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={bar.color}
              fillOpacity={isFaded ? FADED_OPACITY : 1}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  chart: { position: 'absolute', top: -BAR_CHART_PADDING.top, left: -BAR_CHART_PADDING.left },
});
