import { createStore, type StoreApi } from 'zustand';

/** Counts committed writes, so that readers know when to query again. */
export type RevisionStore = StoreApi<number>;

export function createRevisionStore(): RevisionStore {
  return createStore(() => 0);
}
