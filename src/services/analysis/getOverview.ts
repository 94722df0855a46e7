import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { CatchGroup } from '../../domain/analysis/groupTotals';
import { listPressureSamples } from '../../domain/analysis/pressureSamples';
import { summarizePressure, type PressureSummary } from '../../domain/analysis/summarizePressure';
import type { Computation } from '../../domain/computation/Computation';
import { getSum } from '../../domain/numbers/getSum';
import type { Timestamp } from '../../domain/time/timestamp';
import { listSessionObservations } from '../database/analysisRepository';
import {
  countWeighedCatches,
  listSpeciesRecords,
  type WeighedCatch,
} from '../database/catchListRepository';
import type { Database } from '../database/Database';
import { listCountGroups } from './setupGroups';

export interface SessionCount {
  id: string;
  startAt: Timestamp;
  fishCount: number;
}

export interface Overview {
  fishCount: number;
  weighedFishCount: number;
  /** One catch of each species that ties for the heaviest fish. */
  heaviestCatches: WeighedCatch[];
  /** Oldest first, including the sessions without catches. */
  sessionCounts: SessionCount[];
  baitGroups: CatchGroup[];
  hotspotGroups: CatchGroup[];
  pressure: PressureSummary;
}

export function* getOverview(
  database: Database,
  filter: AnalysisFilter,
  nowMs: number,
): Computation<Overview> {
  const sessions = listSessionObservations(database, filter);
  yield;
  const fishCount = getSum(sessions.map(({ catches }) => catches.length));
  const pressureSamples = sessions.flatMap((session) =>
    listPressureSamples(session, filter.dateRange, nowMs),
  );
  const pressure = summarizePressure(pressureSamples, fishCount);
  yield;
  const records = listSpeciesRecords(database, filter);
  return {
    fishCount,
    weighedFishCount: countWeighedCatches(database, filter),
    heaviestCatches: records.filter(({ weightKg }) => weightKg === records[0].weightKg),
    sessionCounts: sessions.map(({ id, startAt, catches }) => ({
      id,
      startAt,
      fishCount: catches.length,
    })),
    baitGroups: listCountGroups(database, filter, 'bait'),
    hotspotGroups: listCountGroups(database, filter, 'hotspot'),
    pressure,
  };
}
