import type { Catch } from '../../domain/catches/catch';
import {
  deleteCatchDraft,
  listSessionPhotoPaths,
  saveCatchDraft,
  setCatchDraftPhoto,
  type CatchDraft,
} from '../database/catchDraftRepository';
import type { Database } from '../database/Database';
import { saveEntry } from '../database/entryRepository';
import type { FileStore } from '../FileStore';
import type { PhotoStore } from '../photos/createPhotoStore';

// A picked photo belongs to the session's draft until one transaction transfers it to the catch.
// A file is therefore written before its first reference, and deleted after its last.

interface CatchStores {
  photoStore: PhotoStore;
  writeDiary<Result>(operation: (database: Database) => Result): Result;
}

/** Commits `operation`, then deletes the photos of `sessionId` that it left unreferenced. */
function commitAndDeletePhotos(
  { photoStore, writeDiary }: CatchStores,
  sessionId: string,
  operation: (database: Database) => void,
): void {
  const hasUnreferencedPhoto = writeDiary((database) => {
    const previousPaths = listSessionPhotoPaths(database, sessionId);
    operation(database);
    const currentPaths = new Set(listSessionPhotoPaths(database, sessionId));
    return previousPaths.some((photoPath) => !currentPaths.has(photoPath));
  });
  // The cleanup lists every photo in the diary, so it does not run after each save.
  if (hasUnreferencedPhoto) void photoStore.deleteUnreferencedPhotos();
}

/** Saves `fishCatch` and deletes the draft of its session in one transaction. */
export function saveCatch(stores: CatchStores, fishCatch: Catch): void {
  commitAndDeletePhotos(stores, fishCatch.sessionId, (database) => {
    saveEntry(database, 'catch', fishCatch);
    deleteCatchDraft(database, fishCatch.sessionId);
  });
}

/** Returns false when `draft` could not be written. */
export function persistCatchDraft(stores: CatchStores, draft: CatchDraft): boolean {
  try {
    commitAndDeletePhotos(stores, draft.sessionId, (database) => saveCatchDraft(database, draft));
    return true;
  } catch (error) {
    console.warn(`persistCatchDraft failed for sessionId ${draft.sessionId}`, error);
    return false;
  }
}

/** Never throws: a draft that cannot be deleted is offered again at the next start. */
export function discardCatchDraft(stores: CatchStores, sessionId: string): void {
  try {
    commitAndDeletePhotos(stores, sessionId, (database) => deleteCatchDraft(database, sessionId));
  } catch (error) {
    console.warn(`discardCatchDraft failed for sessionId ${sessionId}`, error);
  }
}

/** Makes the file at `temporaryUri` the photo of the draft of `sessionId`, and returns its path. */
export async function addDraftPhoto(
  stores: CatchStores & { fileStore: FileStore },
  sessionId: string,
  temporaryUri: string,
): Promise<string> {
  const { photoStore, fileStore } = stores;
  try {
    return await photoStore.runExclusive(async () => {
      const photoPath = await photoStore.addPhoto(temporaryUri);
      commitAndDeletePhotos(stores, sessionId, (database) =>
        setCatchDraftPhoto(database, sessionId, photoPath),
      );
      return photoPath;
    });
  } catch (error) {
    // The file is in either directory, depending on which step failed.
    await photoStore.deleteUnreferencedPhotos();
    await fileStore.deleteFile(temporaryUri);
    throw error;
  }
}
