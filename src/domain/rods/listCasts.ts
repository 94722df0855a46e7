import type { Timeline } from '../entries/timeline';
import type { RodEvent } from './rodEvent';

/** The casts of every rod, oldest first. */
export function listCasts(timeline: Timeline): RodEvent[] {
  return timeline.filter((entry) => entry.kind === 'rod').filter(({ type }) => type === 'cast');
}
