import type { Session } from '../session/session';
import { getInstantMs, MS_PER_SECOND } from '../time/timestamp';
import type { Match } from './match';

interface MatchProgress {
  phase: 'pending' | 'running' | 'finished';
  /** The time until the next phase, rounded up so that it is 0 only when finished. */
  remainingMs: number;
  elapsedFraction: number;
}

/** A match is finished at its end time or when `session` has ended, whichever is first. */
export function getMatchProgress(
  match: Match,
  session: Pick<Session, 'status'>,
  nowMs: number,
): MatchProgress {
  const startMs = getInstantMs(match.startAt);
  const endMs = getInstantMs(match.endAt);
  const currentSecondMs = Math.floor(nowMs / MS_PER_SECOND) * MS_PER_SECOND;
  if (session.status === 'ended' || nowMs >= endMs) {
    return { phase: 'finished', remainingMs: 0, elapsedFraction: 1 };
  }
  if (nowMs < startMs) {
    return { phase: 'pending', remainingMs: startMs - currentSecondMs, elapsedFraction: 0 };
  }
  return {
    phase: 'running',
    remainingMs: endMs - currentSecondMs,
    elapsedFraction: (nowMs - startMs) / (endMs - startMs),
  };
}
