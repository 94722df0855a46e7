import type { Timeline } from '../entries/timeline';
import { getRodState } from '../rods/getRodState';
import { listCasts } from '../rods/listCasts';
import { MS_PER_MINUTE } from '../time/timestamp';

/** The instant `intervalMinutes` after the latest cast; null unless that rod is still fishing. */
export function getRecastDueMs(timeline: Timeline, intervalMinutes: number): number | null {
  const latestCast = listCasts(timeline).at(-1);
  if (!latestCast) return null;
  const { castAtMs } = getRodState(timeline, latestCast.rodNo);
  return castAtMs === null ? null : castAtMs + intervalMinutes * MS_PER_MINUTE;
}
