import type { BackupDocument } from '../../domain/backup/backup';
import { parseBackupDocument } from '../../domain/backup/parseBackupDocument';
import { SCHEMA_VERSION } from '../database/migrateDatabase';
import type { BackupContext } from './BackupContext';
import { findDiscardedRows, type DiscardedRows } from './findDiscardedRows';
import type { BackupProgressListener } from './progress';
import { resolveMissingPhotos, type MissingPhotoCounts } from './resolveMissingPhotos';
import { createStagingDirectory, deleteStagingDirectory } from './staging';
import { unpackArchive, type UnpackedFile } from './unpackArchive';
import { validateTables } from './validateTables';

/** A validated backup that awaits confirmation. */
export interface StagedBackup {
  stagingUri: string;
  document: BackupDocument;
  photoFilesByName: ReadonlyMap<string, UnpackedFile>;
  missingPhotoCounts: MissingPhotoCounts;
  discardedRows: DiscardedRows;
}

/**
 * Unpacks and validates a backup without changing the diary. Deletes `archiveUri`, which is the
 * document picker's copy. Rejects with BackupError when the backup cannot be imported.
 */
export function stageBackup(
  context: BackupContext,
  archiveUri: string,
  onProgress: BackupProgressListener,
): Promise<StagedBackup> {
  return context.photoStore.runExclusive(async () => {
    const stagingUri = await createStagingDirectory(context);
    try {
      return await readArchive(context, archiveUri, stagingUri, onProgress);
    } catch (error) {
      await deleteStagingDirectory(context, stagingUri);
      throw error;
    } finally {
      await context.fileStore
        .deleteFile(archiveUri)
        .catch((error: unknown) => console.warn(`Could not delete ${archiveUri}`, error));
    }
  });
}

async function readArchive(
  context: BackupContext,
  archiveUri: string,
  stagingUri: string,
  onProgress: BackupProgressListener,
): Promise<StagedBackup> {
  const { database, fileStore } = context;
  const { documentFile, photoFilesByName } = await unpackArchive(
    context,
    archiveUri,
    stagingUri,
    onProgress,
  );
  const { tables, ...header } = parseBackupDocument(
    await fileStore.readText(documentFile.uri),
    SCHEMA_VERSION,
  );
  const document = { ...header, tables: await validateTables(database, tables, onProgress) };
  const catchesWithMissingPhoto = document.tables.catches.filter(
    ({ photoPath }) => photoPath !== null && !photoFilesByName.has(photoPath),
  );
  return {
    stagingUri,
    document,
    photoFilesByName,
    missingPhotoCounts: await resolveMissingPhotos(context, catchesWithMissingPhoto),
    discardedRows: await findDiscardedRows(database, document, onProgress),
  };
}
