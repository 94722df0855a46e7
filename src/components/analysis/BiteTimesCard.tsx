import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { getSum } from '../../domain/numbers/getSum';
import { openCatchList } from '../../hooks/openCatchList';
import { ColumnChart } from '../charts/ColumnChart';
import { ChartCard } from './ChartCard';

const TITLE = 'Bite times';

function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

function formatHourRange(hour: number): string {
  return `${formatHour(hour)}:00–${formatHour(hour + 1)}:00`;
}

function describeBestHour(fishCountsByHour: readonly number[]): string {
  const maxFishCount = Math.max(...fishCountsByHour);
  const bestHour = fishCountsByHour.indexOf(maxFishCount);
  if (bestHour !== fishCountsByHour.lastIndexOf(maxFishCount)) return 'Fish by hour of the day';
  const totalFishCount = getSum(fishCountsByHour);
  return `Best hour ${formatHourRange(bestHour)} · ${maxFishCount} of ${totalFishCount} fish`;
}

interface BiteTimesCardProps {
  fishCountsByHour: readonly number[];
  filter: AnalysisFilter;
}

export function BiteTimesCard({ fishCountsByHour, filter }: BiteTimesCardProps) {
  function openHour(hour: number) {
    if (fishCountsByHour[hour] === 0) return;
    openCatchList(formatHourRange(hour), filter, { dimension: 'hour', values: [formatHour(hour)] });
  }

  return (
    <ChartCard title={TITLE} subtitle={describeBestHour(fishCountsByHour)}>
      <ColumnChart
        title={TITLE}
        columns={fishCountsByHour.map((count, hour) => ({
          axisLabel: formatHour(hour),
          description: formatHourRange(hour),
          count,
        }))}
        onColumnPress={openHour}
      />
    </ChartCard>
  );
}
