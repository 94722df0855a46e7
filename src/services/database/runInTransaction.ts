import type { Database } from './Database';

/** Commits the synchronous `operation`, or rolls it back and rethrows its error. */
export function runInTransaction<Result>(database: Database, operation: () => Result): Result {
  database.execSync('BEGIN IMMEDIATE');
  try {
    const result = operation();
    database.execSync('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execSync('ROLLBACK');
    } catch {
      // On a full disk SQLite has rolled back already; the first error names the cause.
    }
    throw error;
  }
}
