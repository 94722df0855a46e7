import type { Reading } from '../../domain/readings/reading';
import type { Database } from './Database';

/** In insertion order, which a change of the device clock does not affect. */
export function listReadings(database: Database, swimId: string): Reading[] {
  return database.getAllSync('SELECT * FROM readings WHERE swimId = ? ORDER BY rowid', [swimId]);
}

export function findLastReading(database: Database, swimId: string): Reading | null {
  const sql = 'SELECT * FROM readings WHERE swimId = ? ORDER BY rowid DESC LIMIT 1';
  return database.getAllSync<Reading>(sql, [swimId]).at(0) ?? null;
}

export function countReadings(database: Database, swimId: string): number {
  const [{ readingCount }] = database.getAllSync<{ readingCount: number }>(
    'SELECT count(*) AS readingCount FROM readings WHERE swimId = ?',
    [swimId],
  );
  return readingCount;
}
