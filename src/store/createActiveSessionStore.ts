import type { Database } from '../services/database/Database';
import { findActiveSession } from '../services/database/sessionRepository';
import { createQueryStore } from './createQueryStore';
import type { RevisionStore } from './createRevisionStore';

export function createActiveSessionStore(database: Database, revisionStore: RevisionStore) {
  return createQueryStore(revisionStore, () => findActiveSession(database));
}
