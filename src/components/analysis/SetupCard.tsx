import { useState } from 'react';

import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { RATE_ROD_HOURS } from '../../domain/analysis/catchRate';
import type { SetupDimension } from '../../domain/analysis/catchSelection';
import type { CatchGroup } from '../../domain/analysis/groupTotals';
import { ChipGroup } from '../ui/ChipGroup';
import { ChartCard } from './ChartCard';
import { CountBars } from './CountBars';
import { RateBars } from './RateBars';
import { SETUP_PRESENTATIONS } from './setupPresentations';

interface SetupCardProps {
  dimension: SetupDimension;
  countGroups: readonly CatchGroup[];
  filter: AnalysisFilter;
  nowMs: number;
}

/** Catches by bait, rig or hotspot. The rates are computed only once they are selected. */
export function SetupCard({ dimension, countGroups, filter, nowMs }: SetupCardProps) {
  const [showsRates, setShowsRates] = useState(false);
  const measureSwitch = (
    <ChipGroup
      label={`Measure by ${dimension}`}
      options={[
        { value: false, label: 'Fish', 'aria-label': `Fish by ${dimension}` },
        {
          value: true,
          label: `Per ${RATE_ROD_HOURS} h`,
          'aria-label': `Per ${RATE_ROD_HOURS} rod-hours by ${dimension}`,
        },
      ]}
      value={showsRates}
      onChange={setShowsRates}
    />
  );
  return (
    <ChartCard title={`By ${dimension}`} action={measureSwitch}>
      {showsRates ? (
        // The key discards the rates of the previous filter while the new ones are computed.
        <RateBars
          key={JSON.stringify(filter)}
          dimension={dimension}
          filter={filter}
          nowMs={nowMs}
        />
      ) : (
        <CountBars
          dimension={dimension}
          groups={countGroups}
          filter={filter}
          hint={SETUP_PRESENTATIONS[dimension].countHint}
        />
      )}
    </ChartCard>
  );
}
