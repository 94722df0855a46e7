import { listReferencedPhotoPaths } from '../database/photoRepository';
import type { Services } from '../Services';

/** The private photo directory. A `photoPath` is a file name inside it. */
export interface PhotoStore {
  readonly directoryUri: string;
  getPhotoUri(photoPath: string): string;
  /**
   * Moves a file into the directory under a new name and returns that name. Call it inside
   * `runExclusive`, and commit the reference before that operation ends.
   */
  addPhoto(sourceUri: string): Promise<string>;
  /** Serialises `operation` with photo cleanup and other exclusive operations. Not re-entrant. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Never rejects: a file that cannot be deleted is retried by the next call. */
  deleteUnreferencedPhotos(): Promise<void>;
}

export function createPhotoStore({
  database,
  fileStore,
  createId,
}: Pick<Services, 'database' | 'fileStore' | 'createId'>): PhotoStore {
  const directoryUri = `${fileStore.documentDirectoryUri}photos/`;
  let queueTail: Promise<unknown> = Promise.resolve();

  function getPhotoUri(photoPath: string): string {
    return directoryUri + photoPath;
  }

  async function addPhoto(sourceUri: string): Promise<string> {
    const extension = /\.\w{1,5}$/.exec(sourceUri)?.[0] ?? '';
    const photoPath = createId() + extension.toLowerCase();
    await fileStore.createDirectory(directoryUri);
    await fileStore.moveFile(sourceUri, getPhotoUri(photoPath));
    return photoPath;
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function deleteUnreferencedPhotos(): Promise<void> {
    return runExclusive(async () => {
      const files = await fileStore.listDirectory(directoryUri);
      const referencedPaths = new Set(listReferencedPhotoPaths(database));
      for (const file of files) {
        if (!referencedPaths.has(file.name)) await fileStore.deleteFile(file.uri);
      }
    }).catch((error: unknown) => console.warn('deleteUnreferencedPhotos failed', error));
  }

  return { directoryUri, getPhotoUri, addPhoto, runExclusive, deleteUnreferencedPhotos };
}
