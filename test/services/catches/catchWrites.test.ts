import {
  addDraftPhoto,
  discardCatchDraft,
  persistCatchDraft,
  saveCatch,
} from '../../../src/services/catches/catchWrites';
import {
  findCatchDraft,
  listCatchDrafts,
} from '../../../src/services/database/catchDraftRepository';
import { deleteRow } from '../../../src/services/database/rows';
import { createStores } from '../../../src/store/createStores';
import {
  addStoredPhoto,
  PHOTO_DIRECTORY_URI,
  readPhotoByte,
  STORED_PHOTO,
} from '../../support/catchPhotos';
import { createSessionFixture } from '../../support/createSessionFixture';
import { fillDisk } from '../../support/fillDisk';
import { FAULT_MODES, runWithEachFault } from '../../support/injectFault';
import { listRows } from '../../support/listRows';

describe.each(FAULT_MODES)('a catch save with each operation failed in %s mode', (faultMode) => {
  const OLD_STATE = { weightKg: 10, photoByte: STORED_PHOTO.byte };
  const NEW_STATE = { weightKg: 12.5, photoByte: 1 };

  async function createServicesWithCatch() {
    const { services, addSessionEntry } = createSessionFixture();
    addSessionEntry('catch', {
      weightKg: OLD_STATE.weightKg,
      photoPath: await addStoredPhoto(services.fileStore),
    });
    return services;
  }

  /** Makes the calls of the Catch form for a new photo and weight. */
  function runSaveWithEachFault(identity) {
    async function saveCatchWithPhoto({ database, fileStore, photoPicker }, stores) {
      const values = {
        ...listRows(database, 'catches')[0],
        ...identity,
        weightKg: NEW_STATE.weightKg,
      };
      if (!persistCatchDraft(stores, values)) return;
      const { temporaryUri } = await photoPicker.pickPhoto('camera');
      const photoPath = await addDraftPhoto(
        { ...stores, fileStore },
        values.sessionId,
        temporaryUri,
      );
      saveCatch(stores, { ...values, photoPath });
      // Waits for the photo cleanup that the save has queued.
      await stores.photoStore.runExclusive(async () => {});
    }
    return runWithEachFault(createServicesWithCatch, saveCatchWithPhoto, faultMode);
  }

  function readCatchStates({ database, fileStore }) {
    return listRows(database, 'catches').map(({ weightKg, photoPath }) => ({
      weightKg,
      photoByte: readPhotoByte(fileStore, photoPath),
    }));
  }

  it.each([
    ['an edit', {}, [NEW_STATE]],
    ['a new catch', { id: 'second', sequence: 0, photoPath: null }, [OLD_STATE, NEW_STATE]],
  ])(
    'leaves the old diary or the new one, with its photos, after %s',
    async (_title, identity, expectedStates) => {
      const statesByRun = (await runSaveWithEachFault(identity)).map(readCatchStates);
      for (const states of statesByRun)
        expect([[OLD_STATE], expectedStates]).toContainEqual(states);
      expect([statesByRun[0], statesByRun.at(-1)]).toEqual([[OLD_STATE], expectedStates]);
    },
  );

  it('leaves exactly the photos that a catch or the draft refers to', async () => {
    for (const { database, fileStore } of await runSaveWithEachFault({})) {
      const rows = [...listRows(database, 'catches'), ...listCatchDrafts(database)];
      const expectedUris = new Set(rows.map(({ photoPath }) => PHOTO_DIRECTORY_URI + photoPath));
      expect(new Set(fileStore.listFileUris(PHOTO_DIRECTORY_URI))).toEqual(expectedUris);
    }
  });
});

describe('catch drafts', () => {
  function createEditDraft() {
    const { services, addSessionEntry } = createSessionFixture();
    const fishCatch = addSessionEntry('catch');
    const stores = { ...createStores(services), fileStore: services.fileStore };
    persistCatchDraft(stores, fishCatch);
    return { ...services, stores, fishCatch };
  }

  it('deletes a draft with its session', () => {
    const { database, fishCatch } = createEditDraft();
    deleteRow(database, 'sessions', fishCatch.sessionId);
    expect(listCatchDrafts(database)).toEqual([]);
  });

  it('leaves no file when a photo arrives after its draft was discarded', async () => {
    const {
      stores,
      photoPicker,
      fileStore,
      fishCatch: { sessionId },
    } = createEditDraft();
    const { temporaryUri } = await photoPicker.pickPhoto('gallery');
    discardCatchDraft(stores, sessionId);
    await expect(addDraftPhoto(stores, sessionId, temporaryUri)).rejects.toThrow('No catch draft');
    expect(fileStore.listFileUris('file:///')).toEqual([]);
  });

  it('does not offer the draft of an edit to a new catch', () => {
    const { database, fishCatch } = createEditDraft();
    expect(findCatchDraft(database, fishCatch.sessionId, null)).toBeNull();
  });

  it.each([
    [
      'the move',
      ({ fileStore }) =>
        jest.spyOn(fileStore, 'moveFile').mockRejectedValue(new Error('disk is full')),
    ],
    ['the commit', ({ database }) => fillDisk(database)],
  ])('leaves no file when %s of a picked photo fails', async (_title, injectFailure) => {
    const context = createEditDraft();
    const { temporaryUri } = await context.photoPicker.pickPhoto('camera');
    injectFailure(context);
    await expect(
      addDraftPhoto(context.stores, context.fishCatch.sessionId, temporaryUri),
    ).rejects.toThrow('disk is full');
    expect(context.fileStore.listFileUris('file:///')).toEqual([]);
  });
});

describe('saveCatch', () => {
  it('skips the photo cleanup when every photo is still referenced', () => {
    const { services, addSessionEntry } = createSessionFixture();
    const stores = createStores(services);
    const deleteUnreferencedPhotos = jest.spyOn(stores.photoStore, 'deleteUnreferencedPhotos');
    saveCatch(stores, { ...addSessionEntry('catch', { photoPath: 'carp.jpg' }), weightKg: 9 });
    expect(deleteUnreferencedPhotos).not.toHaveBeenCalled();
  });
});
