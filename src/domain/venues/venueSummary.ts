import { getSum } from '../numbers/getSum';
import { getInstantMs, type Timestamp } from '../time/timestamp';
import type { Swim } from './swim';
import type { Venue } from './venue';

/** The figures of one swim, or their aggregate over several swims. */
interface LocationTotals {
  readingCount: number;
  hotspotCount: number;
  sessionCount: number;
  /** The start of the latest session. */
  lastSessionAt: Timestamp | null;
  heaviestFishKg: number | null;
}

export type SwimSummary = Swim & LocationTotals;

export interface VenueSummary extends Venue, LocationTotals {
  swimCount: number;
  /** The swim with the most readings. */
  thumbnailSwimId: string | null;
}

function findMaximum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | null {
  if (items.length === 0) return null;
  return items.reduce((maximum, item) => (getValue(item) > getValue(maximum) ? item : maximum));
}

export function combineTotals(totals: readonly LocationTotals[]): LocationTotals {
  const sessionTimes = totals.flatMap(({ lastSessionAt }) => lastSessionAt ?? []);
  const weightsKg = totals.flatMap(({ heaviestFishKg }) => heaviestFishKg ?? []);
  return {
    readingCount: getSum(totals.map(({ readingCount }) => readingCount)),
    hotspotCount: getSum(totals.map(({ hotspotCount }) => hotspotCount)),
    sessionCount: getSum(totals.map(({ sessionCount }) => sessionCount)),
    lastSessionAt: findMaximum(sessionTimes, getInstantMs),
    heaviestFishKg: weightsKg.length === 0 ? null : Math.max(...weightsKg),
  };
}

/** Latest session first; a location without sessions is ordered by its createdAt. */
export function sortByRecentUse<Summary extends SwimSummary | VenueSummary>(
  summaries: readonly Summary[],
): Summary[] {
  const getLastUseMs = (summary: Summary) =>
    getInstantMs(summary.lastSessionAt ?? summary.createdAt);
  return [...summaries].sort((first, second) => getLastUseMs(second) - getLastUseMs(first));
}

export function summarizeVenue(venue: Venue, swims: readonly SwimSummary[]): VenueSummary {
  return {
    ...venue,
    ...combineTotals(swims),
    swimCount: swims.length,
    thumbnailSwimId: findMaximum(swims, ({ readingCount }) => readingCount)?.id ?? null,
  };
}
