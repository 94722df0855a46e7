import type { Reading } from '../../domain/readings/reading';
import type { Database } from './Database';

/** In insertion order, which a change of the device clock does not affect. */
export function listReadings(database: Database, swimId: string): Reading[] {
  return database.getAllSync('SELECT * FROM readings WHERE swimId = ? ORDER BY rowid', [swimId]);
}
