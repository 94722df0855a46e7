import type { Database } from '../services/database/Database';
import { runInTransaction } from '../services/database/runInTransaction';
import { createPhotoStore } from '../services/photos/createPhotoStore';
import type { Services } from '../services/Services';
import { createActiveSessionStore } from './createActiveSessionStore';
import { createRevisionStore } from './createRevisionStore';
import { createSettingsStore } from './createSettingsStore';

/** `services.database` must be migrated. */
export function createStores(services: Services) {
  const { database } = services;
  const revisionStore = createRevisionStore();

  /** The only write path: commits `operation` in one transaction, then notifies the readers. */
  function writeDiary<Result>(operation: (database: Database) => Result): Result {
    const result = runInTransaction(database, () => operation(database));
    revisionStore.setState((revision) => revision + 1);
    return result;
  }

  return {
    revisionStore,
    settingsStore: createSettingsStore(database, revisionStore),
    activeSessionStore: createActiveSessionStore(database, revisionStore),
    photoStore: createPhotoStore(services),
    writeDiary,
  };
}

export type Stores = ReturnType<typeof createStores>;
