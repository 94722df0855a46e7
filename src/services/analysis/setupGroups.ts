import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { getCatchRate, RATE_ROD_HOURS } from '../../domain/analysis/catchRate';
import type { SetupDimension } from '../../domain/analysis/catchSelection';
import {
  createHotspotCategorizer,
  createRigCategorizer,
  getTextCategory,
} from '../../domain/analysis/categories';
import { getRodTotals, type RodTotal } from '../../domain/analysis/getRodTotals';
import {
  groupTotals,
  rankGroups,
  type CatchGroup,
  type Categorizer,
} from '../../domain/analysis/groupTotals';
import type { Computation } from '../../domain/computation/Computation';
import {
  countCatchesByValue,
  countLostFishByRig,
  listHotspotsWithLocation,
  listSessionIntervals,
} from '../database/analysisRepository';
import type { Database } from '../database/Database';
import { listRigTemplates } from '../database/rigRepository';
import { listRodTimelines } from '../database/rodTimelineRepository';

/** Reading this many sessions takes about one frame. */
const SESSIONS_PER_STEP = 10;

function loadCategorizer(database: Database, dimension: SetupDimension): Categorizer {
  switch (dimension) {
    case 'bait':
      return getTextCategory;
    case 'rig':
      return createRigCategorizer(listRigTemplates(database, null));
    case 'hotspot':
      return createHotspotCategorizer(listHotspotsWithLocation(database));
  }
}

/** The catches by their own value of `dimension`, most fish first. Rigs also count lost fish. */
export function listCountGroups(
  database: Database,
  filter: AnalysisFilter,
  dimension: SetupDimension,
): CatchGroup[] {
  const landedTotals = countCatchesByValue(database, filter, dimension);
  const lostTotals = dimension === 'rig' ? countLostFishByRig(database, filter) : [];
  return groupTotals([...landedTotals, ...lostTotals], loadCategorizer(database, dimension));
}

/** A value can have several totals, one for each batch of sessions. */
export function* listRodTotals(
  database: Database,
  filter: AnalysisFilter,
  dimension: SetupDimension,
  nowMs: number,
): Computation<RodTotal[]> {
  const sessions = listSessionIntervals(database, filter);
  const totals: RodTotal[] = [];
  for (let startIndex = 0; startIndex < sessions.length; startIndex += SESSIONS_PER_STEP) {
    const batch = sessions.slice(startIndex, startIndex + SESSIONS_PER_STEP);
    const rodTimelines = listRodTimelines(database, batch, dimension);
    totals.push(...getRodTotals(rodTimelines, dimension, filter.dateRange, nowMs));
    yield;
  }
  return totals;
}

/** The catches and rod-hours by the rod's value of `dimension`, highest rate first. */
export function* listRateGroups(
  database: Database,
  filter: AnalysisFilter,
  dimension: SetupDimension,
  nowMs: number,
): Computation<CatchGroup[]> {
  const rodTotals = yield* listRodTotals(database, filter, dimension, nowMs);
  const totals = rodTotals.map(({ value, durationMs, catchIds }) => ({
    value,
    durationMs,
    fishCount: catchIds.length,
  }));
  const groups = groupTotals(totals, loadCategorizer(database, dimension));
  return rankGroups(groups, (group) => getCatchRate(group, RATE_ROD_HOURS) ?? 0);
}
