import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '../database/Database';

const DATABASE_FILE_NAME = 'markerline.db';

/** Opens its one connection on first use, and tries again after a failure to open. */
export function createDeviceDatabase(): Database {
  let connection: SQLiteDatabase | undefined;

  function getConnection(): SQLiteDatabase {
    connection ??= openDatabaseSync(DATABASE_FILE_NAME);
    return connection;
  }

  return {
    execSync: (sql) => getConnection().execSync(sql),
    runSync: (sql, parameters) => getConnection().runSync(sql, parameters),
    getAllSync: (sql, parameters) => getConnection().getAllSync(sql, parameters),
  };
}
