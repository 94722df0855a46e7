import { router } from 'expo-router';
import { useState } from 'react';

import { SPECIES_LABELS } from '../data/species';
import { catchSchema, type Catch } from '../domain/catches/catch';
import { getSetupAtTime } from '../domain/catches/catchSetupRules';
import { getCurrentEntryTime } from '../domain/entries/entryTime';
import { isKeepnetQuestionDue } from '../domain/match/weighIn';
import type { Session } from '../domain/session/session';
import { discardCatchDraft, saveCatch } from '../services/catches/catchWrites';
import { findCatchDraft } from '../services/database/catchDraftRepository';
import { getTimeline } from '../services/database/entryRepository';
import { listPersonalBestCatchIds } from '../services/database/personalBestRepository';
import { navigateBack } from './navigateBack';
import { useCatchDraft } from './useCatchDraft';
import { useCatchPhoto } from './useCatchPhoto';
import { useDiaryQuery } from './useDiaryQuery';
import { useEntryForm } from './useEntryForm';
import { useServices } from './useServices';
import { useStores } from './useStores';
import { useToast } from './useToast';

/** The state of the Catch form. `entry` is null for a new catch, which starts on rod `rodNo`. */
export function useCatchForm(session: Session, entry: Catch | null, rodNo: number | null) {
  const { database, clock } = useServices();
  const stores = useStores();
  const showToast = useToast();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const [restoredDraft] = useState(() => findCatchDraft(database, session.id, entry?.id ?? null));

  const form = useEntryForm(session, {
    schema: catchSchema,
    initialValues: entry ?? getNewCatchValues(),
    onSave: saveWithPhoto,
    onSaved: leaveAfterSave,
    onDiscard: () => discardCatchDraft(stores, session.id),
  });
  useCatchDraft(form, restoredDraft);
  const photo = useCatchPhoto(form, restoredDraft !== null);

  function getNewCatchValues(): Partial<Catch> {
    if (session.status === 'ended') return { rodNo };
    const at = getCurrentEntryTime(session, clock.getTimestamp());
    return { rodNo, at, ...getSetupAtTime(timeline, { rodNo, at }) };
  }

  async function saveWithPhoto(values: Catch): Promise<void> {
    saveCatch(stores, { ...values, photoPath: await photo.waitForPhotoPath() });
  }

  function leaveAfterSave({ id, species, weightKg }: Catch) {
    const hasNewWeight = weightKg !== entry?.weightKg;
    if (hasNewWeight && listPersonalBestCatchIds(database, session.id).includes(id))
      showToast({ message: `${SPECIES_LABELS[species]}: your heaviest yet!` });
    // This closure holds the timeline from before the save.
    if (isKeepnetQuestionDue(session, timeline, weightKg))
      router.replace(`/sessions/${session.id}/weigh-in?isQuestionDue=true`);
    else navigateBack();
  }

  function leaveAfterDelete() {
    discardCatchDraft(stores, session.id);
    navigateBack();
  }

  return { form, photo, timeline, restoredDraft, leaveAfterDelete };
}
