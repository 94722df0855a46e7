import type { Database } from './Database';
import { VERSION_1_SQL } from './migrations/version1';
import { runInTransaction } from './runInTransaction';

/** The script at index n migrates user_version n to n + 1. A released script never changes. */
const MIGRATIONS = [VERSION_1_SQL];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class UnsupportedDatabaseVersionError extends Error {
  constructor(userVersion: number) {
    super(`Unsupported user_version ${userVersion}; expected at most ${SCHEMA_VERSION}`);
  }
}

/** Brings a newly opened connection to SCHEMA_VERSION and enables its foreign keys. */
export function migrateDatabase(database: Database): void {
  const [{ user_version: userVersion }] = database.getAllSync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (userVersion > SCHEMA_VERSION) throw new UnsupportedDatabaseVersionError(userVersion);

  // With foreign keys on, a migration that rebuilds a table would cascade to its children.
  // SQLite ignores this pragma inside a transaction.
  database.execSync('PRAGMA foreign_keys = OFF');
  for (let version = userVersion; version < SCHEMA_VERSION; version++) {
    runInTransaction(database, () => {
      database.execSync(MIGRATIONS[version]);
      database.execSync(`PRAGMA user_version = ${version + 1}`);
    });
  }
  database.execSync('PRAGMA foreign_keys = ON');
}
