import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { CatchSelection, StoredSelection } from '../../domain/analysis/catchSelection';
import { listPressureSamples } from '../../domain/analysis/pressureSamples';
import type { Computation } from '../../domain/computation/Computation';
import { listSessionObservations } from '../database/analysisRepository';
import type { Database } from '../database/Database';
import { listRodTotals } from './setupGroups';

/** Replaces a selection by a derived dimension with the ids of its catches. */
export function* resolveSelection(
  database: Database,
  filter: AnalysisFilter,
  { dimension, values }: CatchSelection,
  nowMs: number,
): Computation<StoredSelection> {
  function selectIds(totals: { value: string; catchIds: string[] }[]): StoredSelection {
    const selectedTotals = totals.filter(({ value }) => values.includes(value));
    return { dimension: 'id', values: selectedTotals.flatMap(({ catchIds }) => catchIds) };
  }

  switch (dimension) {
    case 'rodBait':
      return selectIds(yield* listRodTotals(database, filter, 'bait', nowMs));
    case 'rodRig':
      return selectIds(yield* listRodTotals(database, filter, 'rig', nowMs));
    case 'rodHotspot':
      return selectIds(yield* listRodTotals(database, filter, 'hotspot', nowMs));
    case 'pressureTrend':
      return selectIds(
        listSessionObservations(database, filter)
          .flatMap((session) => listPressureSamples(session, filter.dateRange, nowMs))
          .map(({ trend, catchIds }) => ({ value: trend, catchIds })),
      );
    default:
      return { dimension, values };
  }
}
