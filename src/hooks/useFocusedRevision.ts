import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

import { useStores } from './useStores';

/** Follows the revision counter only while the screen is focused. */
export function useFocusedRevision(): number {
  const { revisionStore } = useStores();
  const [revision, setRevision] = useState(revisionStore.getState);
  useFocusEffect(
    useCallback(() => {
      setRevision(revisionStore.getState());
      // As a transition, the re-read follows the tap's own feedback, and a closing form skips it.
      return revisionStore.subscribe((nextRevision) =>
        startTransition(() => setRevision(nextRevision)),
      );
    }, [revisionStore]),
  );
  return revision;
}
