import { listRodStates } from '../../domain/rods/getRodState';
import type { Session, SessionWithLocation } from '../../domain/session/session';
import { getCurrentEndTime, isWithinResumeWindow } from '../../domain/session/sessionTimes';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Database } from './Database';
import { getTimeline, saveEntry } from './entryRepository';
import { findRow, saveRow } from './rows';
import { findActiveSession, findLatestSession, getDefaultDiscipline } from './sessionRepository';

// The status transitions of a session. Call each write inside a transaction.

/** Does nothing when no session is active. */
export function endActiveSession(database: Database, now: Timestamp): void {
  const session = findActiveSession(database);
  if (!session) return;
  const endAt = getCurrentEndTime(session.startAt, getTimeline(database, session.id), now);
  saveRow(database, 'sessions', { ...session, status: 'ended', endAt });
}

/** Ends the active session, if any, and starts one with the discipline last used. */
export function startSession(
  database: Database,
  values: Pick<Session, 'id' | 'swimId' | 'startAt'>,
): Session {
  endActiveSession(database, values.startAt);
  const discipline = getDefaultDiscipline(database);
  return saveRow(database, 'sessions', { ...values, discipline, status: 'active' });
}

/** The latest session, if it ended within the resume window and no other session is active. */
export function findResumableSession(
  database: Database,
  nowMs: number,
): SessionWithLocation | null {
  const session = findLatestSession(database);
  if (!session?.endAt || findActiveSession(database)) return null;
  return isWithinResumeWindow(session.endAt, nowMs) ? session : null;
}

/**
 * Records a retrieve at the old `endAt` for each fishing rod, so that the break is not rod time.
 * Does nothing unless `sessionId` names an ended session.
 */
export function resumeSession(database: Database, sessionId: string, createId: () => string): void {
  const session = findRow(database, 'sessions', sessionId);
  if (!session?.endAt) return;
  const timeline = getTimeline(database, session.id);
  for (const { rodNo, castAtMs, hotspotId } of listRodStates(timeline)) {
    if (castAtMs === null) continue;
    saveEntry(database, 'rod', {
      id: createId(),
      sessionId,
      at: session.endAt,
      type: 'retrieve',
      rodNo,
      hotspotId,
    });
  }
  saveRow(database, 'sessions', { ...session, status: 'active', endAt: null });
}
