import {
  BYTES_PER_MEGABYTE,
  DOCUMENT_FILE_NAME,
  getArchiveFileName,
  PHOTO_DIRECTORY_PATH,
} from '../../domain/backup/backup';
import type { DiaryCounts } from '../../domain/backup/diaryCounts';
import type { Timestamp } from '../../domain/time/timestamp';
import { getDiaryCounts, listCatchPhotoPaths } from '../database/diaryRepository';
import type { BackupContext } from './BackupContext';
import { startStep, type BackupProgressListener } from './progress';
import { createStagingDirectory, deleteStagingDirectory } from './staging';
import { writeBackupDocument } from './writeBackupDocument';

/** With less free space than the largest photo needs, a failed copy indicates a full disk. */
const MAX_PHOTO_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

export interface ExportedBackup {
  archiveUri: string;
  exportedAt: Timestamp;
  counts: DiaryCounts;
  /** The catches whose photo was missing or unreadable. */
  omittedPhotoCatchIds: string[];
}

/**
 * Writes the archive into the cache directory. It stays there until the next export or import,
 * because on Android the receiving app can still be reading it after the share sheet has closed.
 */
export function exportBackup(
  context: BackupContext,
  onProgress: BackupProgressListener,
): Promise<ExportedBackup> {
  const { archiver, clock, database, photoStore } = context;
  return photoStore.runExclusive(async () => {
    const exportedAt = clock.getTimestamp();
    const counts = getDiaryCounts(database);
    const stagingUri = await createStagingDirectory(context);
    const contentsUri = `${stagingUri}contents/`;
    const documentUri = contentsUri + DOCUMENT_FILE_NAME;
    const archiveUri = stagingUri + getArchiveFileName(exportedAt);
    try {
      const omittedPhotoCatchIds = await copyPhotos(
        context,
        contentsUri + PHOTO_DIRECTORY_PATH,
        onProgress,
      );
      await writeBackupDocument(
        context,
        { documentUri, exportedAt, omittedPhotoCatchIds },
        onProgress,
      );
      onProgress({ step: 'zip', fraction: 0 });
      await archiver.zipDirectory(contentsUri, archiveUri, (fraction) =>
        onProgress({ step: 'zip', fraction }),
      );
      await deleteStagingDirectory(context, contentsUri);
      return {
        archiveUri,
        exportedAt,
        counts: { ...counts, photos: counts.photos - omittedPhotoCatchIds.size },
        omittedPhotoCatchIds: [...omittedPhotoCatchIds],
      };
    } catch (error) {
      await deleteStagingDirectory(context, stagingUri);
      throw error;
    }
  });
}

/** Returns the ids of the catches whose photo could not be read. */
async function copyPhotos(
  { database, fileStore, photoStore }: BackupContext,
  directoryUri: string,
  onProgress: BackupProgressListener,
): Promise<Set<string>> {
  const catches = listCatchPhotoPaths(database);
  const photoPaths = new Set(catches.map(({ photoPath }) => photoPath));
  const omittedPaths = new Set<string>();
  const advanceStep = await startStep('copyPhotos', photoPaths.size, onProgress);

  await fileStore.createDirectory(directoryUri);
  for (const photoPath of photoPaths) {
    try {
      await fileStore.copyFile(photoStore.getPhotoUri(photoPath), directoryUri + photoPath);
    } catch (error) {
      if (fileStore.getFreeByteCount() < MAX_PHOTO_BYTE_COUNT) throw error;
      // A failed copy can leave a partial file.
      await fileStore.deleteFile(directoryUri + photoPath);
      omittedPaths.add(photoPath);
    }
    await advanceStep(1);
  }
  return new Set(
    catches.filter(({ photoPath }) => omittedPaths.has(photoPath)).map(({ id }) => id),
  );
}
