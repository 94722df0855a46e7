import type { Catch } from '../../domain/catches/catch';
import { listCatchPhotoPaths } from '../database/diaryRepository';
import type { BackupContext } from './BackupContext';

export interface MissingPhotoCounts {
  /** Catches that keep the photo which the device has for them. */
  retainedCount: number;
  /** Catches that are imported without a photo. */
  lostCount: number;
}

/**
 * Sets the photoPath of each of `catches`, whose photo the archive lacks, to the device's photo of
 * the same catch, which may be the last copy, or else to null.
 */
export async function resolveMissingPhotos(
  { database, fileStore, photoStore }: BackupContext,
  catches: readonly Catch[],
): Promise<MissingPhotoCounts> {
  const files = await fileStore.listDirectory(photoStore.directoryUri);
  const fileNames = new Set(files.map(({ name }) => name));
  const photoPathsByCatchId = new Map(
    listCatchPhotoPaths(database)
      .filter(({ photoPath }) => fileNames.has(photoPath))
      .map(({ id, photoPath }) => [id, photoPath]),
  );

  for (const fishCatch of catches) {
    fishCatch.photoPath = photoPathsByCatchId.get(fishCatch.id) ?? null;
  }
  const lostCount = catches.filter(({ photoPath }) => photoPath === null).length;
  return { retainedCount: catches.length - lostCount, lostCount };
}
