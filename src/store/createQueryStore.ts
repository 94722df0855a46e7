import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand';

import type { RevisionStore } from './createRevisionStore';

/** Holds the result of `runQuery`, and replaces it when a commit has changed it. */
export function createQueryStore<Result>(
  revisionStore: RevisionStore,
  runQuery: () => Result,
): StoreApi<Result> {
  const store = createStore(runQuery);
  revisionStore.subscribe(() => {
    const result = runQuery();
    if (!dequal(result, store.getState())) store.setState(result, true);
  });
  return store;
}
