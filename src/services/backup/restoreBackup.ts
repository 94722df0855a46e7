import type { Catch } from '../../domain/catches/catch';
import { replaceDiary } from '../database/diaryRepository';
import { saveSettings } from '../database/settingsRepository';
import type { PhotoStore } from '../photos/createPhotoStore';
import type { RestoreContext } from './BackupContext';
import { startStep, type BackupProgressListener } from './progress';
import type { StagedBackup } from './stageBackup';
import { deleteStagingDirectory } from './staging';

/**
 * Replaces the diary and the settings with `backup`. The transaction is the only commit point: no
 * existing photo is overwritten or deleted before it, so a failure leaves the old diary complete.
 */
export async function restoreBackup(
  context: RestoreContext,
  backup: StagedBackup,
  onProgress: BackupProgressListener,
): Promise<void> {
  const { photoStore, writeDiary } = context;
  const { tables, settings } = backup.document;
  try {
    await photoStore.runExclusive(async () => {
      const catches = await movePhotos(photoStore, backup, onProgress);
      await startStep('commit', 1, onProgress);
      writeDiary((database) => {
        replaceDiary(database, { ...tables, catches });
        saveSettings(database, settings);
      });
    });
  } finally {
    await photoStore.deleteUnreferencedPhotos();
    await deleteStagingDirectory(context, backup.stagingUri);
  }
}

/** Moves the referenced photos in under new names, and returns the catches with those names. */
async function movePhotos(
  photoStore: PhotoStore,
  { document, photoFilesByName }: StagedBackup,
  onProgress: BackupProgressListener,
): Promise<Catch[]> {
  const { catches } = document.tables;
  const referencedPaths = new Set(catches.map(({ photoPath }) => photoPath));
  const photoFiles = [...photoFilesByName].filter(([name]) => referencedPaths.has(name));
  const advanceStep = await startStep('movePhotos', photoFiles.length, onProgress);

  const newPathsByOldPath = new Map<string | null, string>();
  for (const [name, { uri }] of photoFiles) {
    newPathsByOldPath.set(name, await photoStore.addPhoto(uri));
    await advanceStep(1);
  }
  return catches.map((fishCatch) => {
    const photoPath = newPathsByOldPath.get(fishCatch.photoPath);
    return photoPath === undefined ? fishCatch : { ...fishCatch, photoPath };
  });
}
