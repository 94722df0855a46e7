import { dequal } from 'dequal';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Database } from '../services/database/Database';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Follows the revision counter only while the screen is focused. */
function useFocusedRevision(): number {
  const { revisionStore } = useStores();
  const [revision, setRevision] = useState(revisionStore.getState);
  useFocusEffect(
    useCallback(() => {
      setRevision(revisionStore.getState());
      return revisionStore.subscribe((nextRevision) => setRevision(nextRevision));
    }, [revisionStore]),
  );
  return revision;
}

/**
 * Returns `query(database, ...queryArguments)`, and runs it again after a commit or a change of
 * arguments. An unchanged result keeps its identity. `query` must be a module-level function.
 */
export function useDiaryQuery<QueryArguments extends unknown[], Result>(
  query: (database: Database, ...queryArguments: QueryArguments) => Result,
  ...queryArguments: QueryArguments
): Result {
  const { database } = useServices();
  const key = [useFocusedRevision(), query, queryArguments];
  const [cache, setCache] = useState(() => ({ key, result: query(database, ...queryArguments) }));
  if (dequal(cache.key, key)) return cache.result;

  const latestResult = query(database, ...queryArguments);
  const result = dequal(latestResult, cache.result) ? cache.result : latestResult;
  setCache({ key, result });
  return result;
}
