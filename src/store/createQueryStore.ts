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
    try {
      const result = runQuery();
      if (!dequal(result, store.getState())) store.setState(result, true);
    } catch (error) {
      // The write is committed by now, so a failed read must not be reported as a failed save.
      console.warn('runQuery failed after a commit', error);
    }
  });
  return store;
}
