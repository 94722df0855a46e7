import initSqlJs from 'sql.js';

import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import { createSqlJsDatabase } from '../fakes/createSqlJsDatabase';

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

/** A connection before migration: empty, or opened from the bytes of a database file. */
export function openTestDatabase(fileBytes?: Uint8Array) {
  return createSqlJsDatabase(new sqlJs.Database(fileBytes));
}

export function createTestDatabase() {
  const database = openTestDatabase();
  migrateDatabase(database);
  return database;
}
