import type { Timeline } from '../entries/timeline';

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
  const hotspotIds = new Set(feedings.map(({ hotspotId }) => hotspotId));
  return [...hotspotIds]
    .map((hotspotId) => {
      const entries = feedings.filter((entry) => entry.hotspotId === hotspotId);
      return {
        hotspotId,
        feedingCount: entries.length,
        unweighedFeedingCount: entries.filter(({ quantityKg }) => quantityKg === null).length,
        feedCastCount: entries.reduce((sum, entry) => sum + (entry.feedCastCount ?? 0), 0),
        quantityKg: entries.reduce((sum, entry) => sum + (entry.quantityKg ?? 0), 0),
      };
    })
    .sort((a, b) => b.quantityKg - a.quantityKg);
}
