import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { PressureSummary } from '../../domain/analysis/summarizePressure';
import { formatCount } from '../../domain/text/formatCount';
import { PRESSURE_TRENDS, type PressureTrend } from '../../domain/weather/pressureTrend';
import { openCatchList } from '../../hooks/openCatchList';
import { BarList, type Bar } from '../charts/BarList';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ChartCard } from './ChartCard';
import { ChartHint } from './ChartHint';
import { createRateBar } from './createRateBar';
import { PressureChart, TREND_ACCENTS } from './PressureChart';

const TITLE = 'By pressure trend';
const TREND_LABELS: Record<PressureTrend, string> = {
  falling: 'Falling',
  steady: 'Steady',
  rising: 'Rising',
};

export function PressureCard({
  summary,
  filter,
}: {
  summary: PressureSummary;
  filter: AnalysisFilter;
}) {
  const { dots, totalsByTrend, unmatchedFishCount } = summary;
  if (dots.length === 0) {
    return (
      <ChartCard title={TITLE}>
        <ChartHint message="Log the air pressure twice in a session, 1 to 24 hours apart, to see how its trend affects your catches." />
      </ChartCard>
    );
  }

  const bars = PRESSURE_TRENDS.map((trend): Bar => {
    const label = TREND_LABELS[trend];
    const openList = () =>
      openCatchList(`${label} pressure`, filter, { dimension: 'pressureTrend', values: [trend] });
    return {
      ...createRateBar(totalsByTrend[trend], 1, 'hour'),
      label,
      accent: TREND_ACCENTS[trend],
      onPress: totalsByTrend[trend].fishCount > 0 ? openList : undefined,
    };
  });

  return (
    <ChartCard title={TITLE} subtitle="Fish caught between two pressure readings">
      <PressureChart dots={dots} />
      <SectionHeader title="Fish per hour" />
      <BarList bars={bars} unit="fish per hour" />
      <Text variant="secondary" color="textMuted">
        {unmatchedFishCount === 0
          ? 'Every catch had pressure data.'
          : `${formatCount(unmatchedFishCount, 'catch', 'catches')} had no pressure data.`}
      </Text>
    </ChartCard>
  );
}
