import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Catch } from '../domain/catches/catch';
import { addDraftPhoto, persistCatchDraft } from '../services/catches/catchWrites';
import type { PhotoSource } from '../services/PhotoPicker';
import type { DiaryForm } from './useDiaryForm';
import { useServices } from './useServices';
import { useStores } from './useStores';

export type PhotoStatus = 'idle' | 'picking' | 'camera_denied' | 'picker_failed' | 'save_failed';

/** Sets the `photoPath` of `form` from a picker, or after `isRestored` from its pending result. */
export function useCatchPhoto({ getValues, setValue }: DiaryForm<Catch>, isRestored: boolean) {
  const { photoPicker, fileStore } = useServices();
  const stores = useStores();
  const [status, setStatus] = useState<PhotoStatus>(isRestored ? 'picking' : 'idle');
  const completionRef = useRef<Promise<PhotoStatus>>(null);

  async function attachPhoto(temporaryUri: string): Promise<PhotoStatus> {
    try {
      const photoPath = await addDraftPhoto(
        { ...stores, fileStore },
        getValues('sessionId'),
        temporaryUri,
      );
      setValue('photoPath', photoPath, { shouldDirty: true });
      return 'idle';
    } catch (error) {
      console.warn('addDraftPhoto failed', error);
      return 'save_failed';
    }
  }

  async function attachPickedPhoto(source: PhotoSource): Promise<PhotoStatus> {
    // Android may kill the app while the picker is open.
    if (!persistCatchDraft(stores, getValues())) return 'save_failed';
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') return attachPhoto(result.temporaryUri);
    return result.status === 'denied' && source === 'camera' ? 'camera_denied' : 'idle';
  }

  async function attachPendingPhoto(): Promise<PhotoStatus> {
    const temporaryUri = await photoPicker.getPendingPhotoUri();
    return temporaryUri === null ? 'idle' : attachPhoto(temporaryUri);
  }

  function trackCompletion(finalStatus: Promise<PhotoStatus>) {
    completionRef.current = finalStatus.catch((error: unknown) => {
      console.warn('photoPicker failed', error);
      return 'picker_failed';
    });
    void completionRef.current.then(setStatus);
  }

  const resumePicking = useEffectEvent(() => trackCompletion(attachPendingPhoto()));
  useEffect(() => {
    if (isRestored) resumePicking();
  }, [isRestored]);

  return {
    status,
    pickPhoto(source: PhotoSource) {
      setStatus('picking');
      trackCompletion(attachPickedPhoto(source));
    },
    /** The file is deleted when the form is saved or discarded. */
    removePhoto: () => setValue('photoPath', null, { shouldDirty: true }),
    /** A picker closes before it has delivered a large photo. Rejects when that delivery fails. */
    async waitForPhotoPath(): Promise<string | null> {
      if (status === 'picking') {
        const finalStatus = await completionRef.current;
        if (finalStatus !== 'idle') throw new Error(`The awaited photo has status ${finalStatus}`);
      }
      return getValues('photoPath');
    },
  };
}
