import { groupBy } from '../collections/groupBy';
import type { Timeline } from '../entries/timeline';
import { getSum } from '../numbers/getSum';

export interface FeedTotal {
  /** Null for the feedings that name no hotspot. */
  hotspotId: string | null;
  feedingCount: number;
  /** The feedings whose quantityKg is null. */
  unweighedFeedingCount: number;
  feedCastCount: number;
  quantityKg: number;
}

/** One total per hotspot, the largest quantityKg first. */
export function getFeedTotals(timeline: Timeline): FeedTotal[] {
  const feedings = timeline.filter((entry) => entry.kind === 'feeding');
  return [...groupBy(feedings, ({ hotspotId }) => hotspotId)]
    .map(([hotspotId, entries]) => ({
      hotspotId,
      feedingCount: entries.length,
      unweighedFeedingCount: entries.filter(({ quantityKg }) => quantityKg === null).length,
      feedCastCount: getSum(entries.map(({ feedCastCount }) => feedCastCount ?? 0)),
      quantityKg: getSum(entries.map(({ quantityKg }) => quantityKg ?? 0)),
    }))
    .sort((a, b) => b.quantityKg - a.quantityKg);
}
