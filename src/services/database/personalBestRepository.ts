import type { Database } from './Database';

/** The most catches that one comparison reads through `catchesByTime`. */
const MAX_EARLIER_CATCH_COUNT = 200;

/**
 * A catch is compared with those that are both earlier and at least as heavy. The first sessions of
 * a diary have few earlier catches but thousands of heavier ones; for the others it is the reverse.
 */
function selectComparisonIndex(database: Database, sessionId: string): string {
  const excessRows = database.getAllSync(
    `SELECT 1 FROM catches
     WHERE unixepoch(at) < (SELECT unixepoch(startAt) FROM sessions WHERE id = ?)
     LIMIT 1 OFFSET ?`,
    [sessionId, MAX_EARLIER_CATCH_COUNT],
  );
  return excessRows.length === 0 ? 'catchesByTime' : 'catchesBySpecies';
}

/** The catches of `sessionId` that are heavier than every earlier catch of their species. */
export function listPersonalBestCatchIds(database: Database, sessionId: string): string[] {
  const rows = database.getAllSync<{ id: string }>(
    `SELECT id FROM catches AS candidate
     WHERE sessionId = ? AND weightKg > 0 AND NOT EXISTS (
       SELECT 1 FROM catches AS earlier INDEXED BY ${selectComparisonIndex(database, sessionId)}
       WHERE earlier.species = candidate.species
         AND earlier.weightKg >= candidate.weightKg
         AND unixepoch(earlier.at) <= unixepoch(candidate.at)
         AND (unixepoch(earlier.at) < unixepoch(candidate.at) OR earlier.sequence < candidate.sequence)
     )`,
    [sessionId],
  );
  return rows.map(({ id }) => id);
}
