import type { Timeline } from '../entries/timeline';

/** The weights of the singly weighed fish, heaviest first. */
export function listFishWeightsKg(timeline: Timeline): number[] {
  return timeline
    .flatMap((entry) => (entry.kind === 'catch' && entry.weightKg !== null ? [entry.weightKg] : []))
    .sort((a, b) => b - a);
}
