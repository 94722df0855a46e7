import { useEffect } from 'react';

import { discardCatchDraft } from '../services/catches/catchWrites';
import { isDraftOfEdit, listCatchDrafts } from '../services/database/catchDraftRepository';
import { findRow } from '../services/database/rows';
import { openEntryForm } from './openEntryForm';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** On mount, reopens the Catch form that was open when the system killed the app. */
export function useResumeCatchDraft(): void {
  const { database } = useServices();
  const stores = useStores();
  useEffect(() => {
    const draft = listCatchDrafts(database).at(-1);
    if (!draft) return;
    if (!isDraftOfEdit(draft)) openEntryForm('catch', { sessionId: draft.sessionId });
    else if (findRow(database, 'catches', draft.id)) openEntryForm('catch', { entryId: draft.id });
    else discardCatchDraft(stores, draft.sessionId);
  }, [database, stores]);
}
