import { dequal } from 'dequal';
import { useState } from 'react';

import type { Database } from '../services/database/Database';
import { useFocusedRevision } from './useFocusedRevision';
import { useServices } from './useServices';

/**
 * Returns `query(database, ...queryArguments)`, and runs it again after a commit or a change of
 * arguments. An unchanged result keeps its identity. `query` must be a module-level function.
 */
export function useDiaryQuery<QueryArguments extends unknown[], Result>(
  query: (database: Database, ...queryArguments: QueryArguments) => Result,
  ...queryArguments: QueryArguments
): Result {
  // React Compiler must not cache `query`, whose result changes with every commit.
  'use no memo';
  const { database } = useServices();
  const key = [useFocusedRevision(), query, queryArguments];
  const [cache, setCache] = useState(() => ({ key, result: query(database, ...queryArguments) }));
  if (dequal(cache.key, key)) return cache.result;

  const latestResult = query(database, ...queryArguments);
  const result = dequal(latestResult, cache.result) ? cache.result : latestResult;
  setCache({ key, result });
  return result;
}
