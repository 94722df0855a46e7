import type { FeedingEntry } from '../../domain/entries/feedingEntry';
import type { Session } from '../../domain/session/session';
import type { Database } from './Database';

/** The last feeding of `session`, or else of the latest earlier session in its swim that has one. */
export function findLastFeeding(database: Database, session: Session): FeedingEntry | null {
  const rows = database.getAllSync<FeedingEntry>(
    `SELECT * FROM feedingEntries
     WHERE sessionId = (
       SELECT id FROM sessions
       WHERE swimId = ? AND unixepoch(startAt) <= unixepoch(?)
         AND EXISTS (SELECT 1 FROM feedingEntries WHERE sessionId = sessions.id)
       ORDER BY unixepoch(startAt) DESC LIMIT 1
     )
     ORDER BY unixepoch(at) DESC, sequence DESC LIMIT 1`,
    [session.swimId, session.startAt],
  );
  return rows.at(0) ?? null;
}
