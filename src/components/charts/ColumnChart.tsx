import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { BAR_CHART_PADDING, formatEmptyLabel, useChartWidth } from './chartLayout';
import { useChartTheme } from './useChartTheme';

const CHART_HEIGHT = 140;
const MAX_BAR_WIDTH = 36;
/** A count of zero is drawn as a dash on the baseline. */
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;
const COUNT_LABEL_GAP = 5;
const DIGIT_WIDTH = 8;
const MINOR_BAR_OPACITY = 0.62;

interface ChartColumn {
  /** Shown where it does not overlap its neighbours. */
  axisLabel: string;
  /** Names the column for screen readers. */
  description: string;
  count: number;
}

interface ColumnChartProps {
  title: string;
  columns: readonly ChartColumn[];
  onColumnPress: (index: number) => void;
}

/** Vertical bars with their counts above them or, where those would overlap, with a count axis. */
export function ColumnChart({ title, columns, onColumnPress }: ColumnChartProps) {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const plotWidth = useChartWidth();
  const maxCount = Math.max(1, ...columns.map(({ count }) => count));
  const hasCountAxis = String(maxCount).length * DIGIT_WIDTH > plotWidth / columns.length;
  const descriptions = columns.map(({ description, count }) => `${description}: ${count}`);

  function renderBar({ bar }: BarChartRenderBarProps) {
    if (bar.seriesKey === 'remainder') return <G />;
    const isHighest = bar.value === maxCount;
    const centreX = bar.x + bar.width / 2;
    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    const topY = bar.baselineY - barHeight;
    return (
      <G>
        <Rect
          x={centreX - barWidth / 2}
          y={topY}
          width={barWidth}
          height={barHeight}
          rx={Math.min(BAR_RADIUS, barHeight / 2)}
          fill={colors.primary}
          fillOpacity={isHighest ? 1 : MINOR_BAR_OPACITY}
        />
        {!hasCountAxis && (
          <SvgText
            x={centreX}
            y={topY - COUNT_LABEL_GAP}
            textAnchor="middle"
            fontFamily={isHighest ? FONTS.bold : FONTS.regular}
            fontSize={TYPOGRAPHY.caption.fontSize}
            fill={isHighest ? colors.text : colors.textMuted}
          >
            {String(bar.value)}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${descriptions.join(', ')}`}
      accessibilityActions={descriptions.map((label, index) => ({ name: String(index), label }))}
      onAccessibilityAction={({ nativeEvent }) => onColumnPress(Number(nativeEvent.actionName))}
    >
      <View aria-hidden style={styles.chart}>
        <BarChart
          // The invisible remainder extends each bar's touch area to the full height of the plot.
          data={columns.map(({ count }, index) => ({ index, count, remainder: maxCount - count }))}
          xKey="index"
          yKeys={['count', 'remainder']}
          mode="stacked"
          yDomain={[0, maxCount]}
          width={plotWidth + BAR_CHART_PADDING.left + BAR_CHART_PADDING.right}
          height={CHART_HEIGHT}
          theme={chartTheme}
          barWidthRatio={0.8}
          legend={false}
          yTickCount={3}
          showHorizontalGridLines={hasCountAxis}
          showYAxisLabels={hasCountAxis}
          formatXLabel={(_value, index) => columns[index].axisLabel}
          formatYLabel={hasCountAxis ? String : formatEmptyLabel}
          renderBar={renderBar}
          selectionAnimation={false}
          interaction={{ onSelect: ({ dataIndex }) => onColumnPress(dataIndex) }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    marginLeft: -BAR_CHART_PADDING.left,
    marginRight: -BAR_CHART_PADDING.right,
    marginBottom: -BAR_CHART_PADDING.bottom,
  },
});
