import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { Catch } from '../domain/catches/catch';
import { discardCatchDraft, persistCatchDraft } from '../services/catches/catchWrites';
import type { CatchDraft } from '../services/database/catchDraftRepository';
import type { DiaryForm } from './useDiaryForm';
import { useStores } from './useStores';

/** Restores `restoredDraft` into `form`, and persists a changed form whenever the app is hidden. */
export function useCatchDraft(form: DiaryForm<Catch>, restoredDraft: CatchDraft | null): void {
  const stores = useStores();
  const navigation = useNavigation();
  const {
    getValues,
    reset,
    formState: { isDirty },
  } = form;

  // The draft differs from the default values, so leaving the form asks for confirmation.
  useEffect(() => {
    if (restoredDraft) reset(restoredDraft, { keepDefaultValues: true });
  }, [reset, restoredDraft]);

  const persistChangedForm = useEffectEvent((status: AppStateStatus) => {
    if (status === 'background' && isDirty) persistCatchDraft(stores, getValues());
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      persistChangedForm(status),
    );
    return () => subscription.remove();
  }, []);

  // An unchanged form has a draft after a cancelled picker. An unmount cleanup cannot delete it,
  // because that also runs when Android destroys the activity behind the camera.
  const discardUnchangedDraft = useEffectEvent(() => {
    if (!isDirty) discardCatchDraft(stores, getValues('sessionId'));
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => discardUnchangedDraft()),
    [navigation],
  );
}
