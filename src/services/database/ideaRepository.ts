import type { IdeaWithLocation } from '../../domain/entries/searchIdeas';
import type { Database } from './Database';

/** Every idea, newest first. */
export function listIdeas(database: Database): IdeaWithLocation[] {
  return database.getAllSync(
    `SELECT ideaEntries.*, venues.name AS venueName, swims.name AS swimName
     FROM ideaEntries
     LEFT JOIN sessions ON sessions.id = ideaEntries.sessionId
     LEFT JOIN swims ON swims.id = sessions.swimId
     LEFT JOIN venues ON venues.id = swims.venueId
     ORDER BY unixepoch(at) DESC, ideaEntries.rowid DESC`,
    [],
  );
}
