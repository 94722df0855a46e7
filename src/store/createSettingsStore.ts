import type { Database } from '../services/database/Database';
import { getSettings } from '../services/database/settingsRepository';
import { createQueryStore } from './createQueryStore';
import type { RevisionStore } from './createRevisionStore';

export function createSettingsStore(database: Database, revisionStore: RevisionStore) {
  return createQueryStore(revisionStore, () => getSettings(database));
}
