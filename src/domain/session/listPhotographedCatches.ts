import type { Catch } from '../catches/catch';
import type { Timeline } from '../entries/timeline';

export type PhotographedCatch = Catch & { kind: 'catch'; photoPath: string };

/** Newest first, as the timeline shows them. */
export function listPhotographedCatches(timeline: Timeline): PhotographedCatch[] {
  return timeline
    .filter(
      (entry): entry is PhotographedCatch => entry.kind === 'catch' && entry.photoPath !== null,
    )
    .reverse();
}
