import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { SPACING, type AccentName } from '../../constants/theme';
import type { PressureDot } from '../../domain/analysis/summarizePressure';
import { getSum } from '../../domain/numbers/getSum';
import { formatCount } from '../../domain/text/formatCount';
import { TREND_THRESHOLD_HPA, type PressureTrend } from '../../domain/weather/pressureTrend';
import { useTheme } from '../../hooks/useTheme';
import { useChartWidth } from '../charts/chartLayout';
import { useChartTheme } from '../charts/useChartTheme';
import { Text } from '../ui/Text';

export const TREND_ACCENTS: Record<PressureTrend, AccentName> = {
  falling: 'primary',
  steady: 'textMuted',
  rising: 'highlight',
};

const CHART_HEIGHT = 176;
/** The chart's own padding extends this far into the card's. */
const CHART_OVERHANG = SPACING.sm;
/** Below this maximum, chart-kit puts ticks on fractions of a fish. */
const MIN_AXIS_FISH_COUNT = 3;
const DOT_RADIUS = 4.5;
const MAX_DOT_RADIUS = 8;
const DOT_OPACITY = 0.8;
const STEADY_BAND_OPACITY = 0.1;

type ChartRow = { change: number; fishCount: number | null; steadyBand: number | null };

/** Five whole-number ticks, symmetric about zero, that enclose every dot. */
function listChangeTicks(dots: readonly PressureDot[]): number[] {
  const maxChange = Math.max(...dots.map(({ changeHpaPer3Hours }) => Math.abs(changeHpaPer3Hours)));
  const step = Math.floor(maxChange / 2) + 1;
  return [-2, -1, 0, 1, 2].map((multiple) => multiple * step);
}

function formatChange(changeHpa: number): string {
  if (changeHpa === 0) return '0';
  return `${changeHpa < 0 ? '−' : '+'}${Math.abs(changeHpa)}`;
}

/** A scatter chart: a LineChart without strokes. */
export function PressureChart({ dots }: { dots: readonly PressureDot[] }) {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const width = useChartWidth() + 2 * CHART_OVERHANG;
  const maxFishCount = Math.max(MIN_AXIS_FISH_COUNT, ...dots.map(({ fishCount }) => fishCount));
  const intervalCount = getSum(dots.map((dot) => dot.intervalCount));

  // LineChart takes its x range and labels from the data, so each tick is a row without values.
  const tickRows = listChangeTicks(dots).map((change) => ({
    change,
    fishCount: null,
    steadyBand: null,
  }));
  const bandRows = [-TREND_THRESHOLD_HPA, TREND_THRESHOLD_HPA].map((change) => ({
    change,
    fishCount: null,
    steadyBand: maxFishCount,
  }));
  const dotRows = dots.map(({ changeHpaPer3Hours, fishCount }) => ({
    change: changeHpaPer3Hours,
    fishCount,
    steadyBand: null,
  }));
  const firstTickIndex = dotRows.length + bandRows.length;

  function renderDot({ x, y, dataIndex }: LineChartDotRenderProps<ChartRow>) {
    const dot = dots[dataIndex];
    return (
      <Circle
        cx={x}
        cy={y}
        r={Math.min(DOT_RADIUS + Math.log(dot.intervalCount), MAX_DOT_RADIUS)}
        fill={colors[TREND_ACCENTS[dot.trend]]}
        fillOpacity={DOT_OPACITY}
        stroke={colors.surface}
      />
    );
  }

  return (
    <View style={styles.chart}>
      <LineChart<ChartRow>
        accessibilityLabel={`Fish caught against pressure change, over ${formatCount(intervalCount, 'spell')}. The rates follow.`}
        data={[...dotRows, ...bandRows, ...tickRows]}
        xKey="change"
        series={[
          { yKey: 'fishCount', strokeOpacity: 0 },
          {
            yKey: 'steadyBand',
            color: colors.textMuted,
            strokeOpacity: 0,
            dot: false,
            area: true,
            areaFill: { fromOpacity: STEADY_BAND_OPACITY, toOpacity: STEADY_BAND_OPACITY },
          },
        ]}
        yDomain={[0, maxFishCount]}
        width={width}
        height={CHART_HEIGHT}
        theme={chartTheme}
        legend={false}
        decimation={false}
        showHorizontalGridLines
        labelStrategy="show"
        formatXLabel={(change, index) =>
          index >= firstTickIndex ? formatChange(Number(change)) : ''
        }
        formatYLabel={String}
        renderDot={renderDot}
      />
      <Text variant="caption" color="textMuted" align="center" style={styles.axisTitle}>
        Change in hPa per 3 hours
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -CHART_OVERHANG },
  axisTitle: { marginTop: -SPACING.sm },
});
