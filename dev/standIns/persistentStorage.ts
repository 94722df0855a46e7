import { createStore, del, entries, get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

import { createMemoryFileStore } from '../../test/fakes/createMemoryFileStore';
import { createSqlJsDatabase, type SqlJsDatabase } from '../../test/fakes/createSqlJsDatabase';

const DATABASE_KEY = 'markerline.db';

/** A database that is copied to IndexedDB after each commit. */
export async function openPersistentDatabase(sqlJs: SqlJsStatic): Promise<SqlJsDatabase> {
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));

  function persistDatabase() {
    void set(DATABASE_KEY, connection.export());
    // export() reopens the connection, which resets its pragmas.
    connection.exec('PRAGMA foreign_keys = ON');
  }

  return {
    ...createSqlJsDatabase(connection),
    execSync(sql) {
      connection.exec(sql);
      if (sql === 'COMMIT') queueMicrotask(persistDatabase);
    },
  };
}

/** A file store whose document directory is mirrored in IndexedDB. */
export async function openPersistentFileStore() {
  const store = createStore('markerline-files', 'files');
  const fileStore = createMemoryFileStore(
    await entries<string, Uint8Array>(store),
    (fileUri, bytes) => {
      if (!fileUri.startsWith(fileStore.documentDirectoryUri)) return;
      void (bytes ? set(fileUri, bytes, store) : del(fileUri, store));
    },
  );
  return fileStore;
}
