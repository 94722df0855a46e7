import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useStores } from './useStores';

/** Follows the revision counter only while the screen is focused. */
export function useFocusedRevision(): number {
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
