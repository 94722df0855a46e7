import type { CatchGroup } from '../../domain/analysis/groupTotals';
import { BOTTOM_TYPES } from '../../domain/readings/reading';
import { useDeferredDiaryQuery } from '../../hooks/useDeferredDiaryQuery';
import { getPatterns } from '../../services/analysis/getPatterns';
import { BottomSymbol } from '../readings/BottomSymbol';
import { BiteTimesCard } from './BiteTimesCard';
import { ChartCard } from './ChartCard';
import { CountBars } from './CountBars';
import { LoadingFigures } from './LoadingFigures';
import type { SectionProps } from './SectionProps';
import { SetupCard } from './SetupCard';

function renderBottomSymbol({ key }: CatchGroup) {
  const bottom = BOTTOM_TYPES.find((bottomType) => bottomType === key);
  return bottom && <BottomSymbol bottom={bottom} />;
}

export function PatternsSection({ filter, nowMs }: SectionProps) {
  const patterns = useDeferredDiaryQuery(getPatterns, filter);
  if (!patterns) return <LoadingFigures />;
  return (
    <>
      <BiteTimesCard fishCountsByHour={patterns.fishCountsByHour} filter={filter} />
      <SetupCard dimension="rig" countGroups={patterns.rigGroups} filter={filter} nowMs={nowMs} />
      <ChartCard title="By depth" subtitle="At the hotspot of each catch">
        <CountBars
          dimension="hotspot"
          groups={patterns.depthGroups}
          filter={filter}
          hint="Log casts around your hotspots, and choose a hotspot for each catch, to see the depths that produce."
        />
      </ChartCard>
      <ChartCard title="By bottom" subtitle="At the hotspot of each catch">
        <CountBars
          dimension="hotspot"
          groups={patterns.bottomGroups}
          filter={filter}
          hint="Log a cast on each hotspot, and choose a hotspot for each catch, to see the bottoms that produce."
          renderLeading={renderBottomSymbol}
        />
      </ChartCard>
    </>
  );
}
