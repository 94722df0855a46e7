import { dequal } from 'dequal';
import { useState } from 'react';

import type { Computation } from '../domain/computation/Computation';
import type { Database } from '../services/database/Database';
import { useDeferredComputation } from './useDeferredComputation';
import { useFocusedRevision } from './useFocusedRevision';
import { useServices } from './useServices';

/**
 * Like useDiaryQuery, for a `query` that reads much of the diary: it runs in time slices after the
 * next paint. Returns undefined at first, and the previous result while it runs again.
 */
export function useDeferredDiaryQuery<QueryArguments extends unknown[], Result>(
  query: (database: Database, ...queryArguments: QueryArguments) => Computation<Result>,
  ...queryArguments: QueryArguments
): Result | undefined {
  const { database } = useServices();
  const latestRequest = {
    key: [useFocusedRevision(), query, queryArguments],
    startQuery: () => query(database, ...queryArguments),
  };
  const [request, setRequest] = useState(latestRequest);
  if (!dequal(request.key, latestRequest.key)) setRequest(latestRequest);
  return useDeferredComputation(request.startQuery).result;
}
