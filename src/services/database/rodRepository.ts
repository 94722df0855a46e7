import type { Timeline } from '../../domain/entries/timeline';
import { listRodStates } from '../../domain/rods/getRodState';
import { listRodSetups, type RodSetup } from '../../domain/rods/listRodSetups';
import type { Session } from '../../domain/session/session';
import type { Database } from './Database';
import { getTimeline } from './entryRepository';
import { findActiveSession } from './sessionRepository';

/** The timeline restricted to rod events, which determine where and since when a rod is fishing. */
export function getRodEventTimeline(database: Database, sessionId: string): Timeline {
  return database.getAllSync(
    "SELECT *, 'rod' AS kind FROM rodEvents WHERE sessionId = ? ORDER BY unixepoch(at), sequence",
    [sessionId],
  );
}

/** The set-ups of the latest earlier session in the same swim that has any. */
export function listPreviousRodSetups(database: Database, session: Session): RodSetup[] {
  const previousSession = database
    .getAllSync<{ id: string }>(
      `SELECT id FROM sessions
       WHERE swimId = ? AND id != ? AND unixepoch(startAt) <= unixepoch(?) AND (
         EXISTS (SELECT 1 FROM rigEntries WHERE sessionId = sessions.id)
         OR EXISTS (SELECT 1 FROM baitEntries WHERE sessionId = sessions.id AND rodNo IS NOT NULL)
         OR EXISTS (SELECT 1 FROM rodEvents WHERE sessionId = sessions.id AND type = 'cast')
       )
       ORDER BY unixepoch(startAt) DESC LIMIT 1`,
      [session.swimId, session.id, session.startAt],
    )
    .at(0);
  return previousSession ? listRodSetups(getTimeline(database, previousSession.id)) : [];
}

/** The rods that are fishing at a hotspot; empty unless the active session is in `swimId`. */
export function listRodLines(database: Database, swimId: string) {
  const session = findActiveSession(database);
  if (session?.swimId !== swimId) return [];
  return listRodStates(getRodEventTimeline(database, session.id)).flatMap(
    ({ rodNo, hotspotId, castAtMs }) =>
      castAtMs === null || hotspotId === null ? [] : [{ rodNo, hotspotId }],
  );
}
