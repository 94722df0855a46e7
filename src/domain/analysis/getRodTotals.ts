import type { Timeline } from '../entries/timeline';
import { getCatchSetup } from '../rods/getCatchSetup';
import { applyRodEntry, createRodState, type RodState } from '../rods/getRodState';
import { getSessionEndMs, type SessionTimes } from '../session/session';
import { getInstantMs } from '../time/timestamp';
import type { SetupDimension } from './catchSelection';
import { getInstantRangeMs, getOverlapMs, isInDateRange, type DateRange } from './dateRange';
import { MISSING_VALUE } from './groupTotals';

/** The entries of one rod in one session. */
export interface RodTimeline {
  session: SessionTimes;
  rodNo: number;
  entries: Timeline;
}

/** The time that rods fished with one value of a dimension, and the catches credited to it. */
export interface RodTotal {
  value: string;
  durationMs: number;
  catchIds: string[];
}

function getSetupValue(state: RodState, dimension: SetupDimension): string {
  const { bait, rig, rigTemplateId, hotspotId } = getCatchSetup(state);
  return { bait, rig: rigTemplateId ?? rig, hotspot: hotspotId }[dimension] ?? MISSING_VALUE;
}

/**
 * A catch is credited to the state in which its rod was last fishing, and is omitted when the rod
 * has no earlier cast. Time and catches outside `dateRange` are omitted.
 */
export function getRodTotals(
  rodTimelines: readonly RodTimeline[],
  dimension: SetupDimension,
  dateRange: DateRange | null,
  nowMs: number,
): RodTotal[] {
  const totalsByValue = new Map<string, RodTotal>();

  function getOrCreateTotal(value: string): RodTotal {
    const total = totalsByValue.get(value) ?? { value, durationMs: 0, catchIds: [] };
    totalsByValue.set(value, total);
    return total;
  }

  for (const { session, rodNo, entries } of rodTimelines) {
    const rangeMs = getInstantRangeMs(dateRange, session);
    const instantsMs = [
      ...entries.map(({ at }) => getInstantMs(at)),
      getSessionEndMs(session, nowMs),
    ];
    let state = createRodState(rodNo);
    let lastFishingTotal: RodTotal | null = null;

    entries.forEach((entry, index) => {
      if (entry.kind === 'catch' && isInDateRange(entry.at, dateRange)) {
        lastFishingTotal?.catchIds.push(entry.id);
      }
      state = applyRodEntry(state, entry);
      if (state.castAtMs === null) return;
      lastFishingTotal = getOrCreateTotal(getSetupValue(state, dimension));
      lastFishingTotal.durationMs += getOverlapMs(
        instantsMs[index],
        instantsMs[index + 1],
        rangeMs,
      );
    });
  }
  return [...totalsByValue.values()].filter(
    ({ durationMs, catchIds }) => durationMs > 0 || catchIds.length > 0,
  );
}
