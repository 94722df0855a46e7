import { MAX_DOCUMENT_BYTE_COUNT } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { locateBackupFiles } from '../../domain/backup/locateBackupFiles';
import { getSum } from '../../domain/numbers/getSum';
import type { ArchiveEntry } from '../Archiver';
import type { FileStore } from '../FileStore';
import type { BackupContext } from './BackupContext';
import type { BackupProgressListener } from './progress';

/** The commit writes the rows with their indexes, and SQLite's journal. */
const DATABASE_BYTES_PER_DOCUMENT_BYTE = 3;

export interface UnpackedFile {
  /** Relative to the staging directory. */
  path: string;
  uri: string;
}

/** Checks the sizes that the archive declares, unpacks it, and locates the backup's files. */
export async function unpackArchive(
  { archiver, fileStore }: BackupContext,
  archiveUri: string,
  stagingUri: string,
  onProgress: BackupProgressListener,
) {
  onProgress({ step: 'unzip', fraction: 0 });
  const entries = await archiver.listEntries(archiveUri).catch(throwUnreadableArchive);
  assertSizeLimits(entries, fileStore.getFreeByteCount());
  await archiver
    .unzipArchive(archiveUri, stagingUri, (fraction) => onProgress({ step: 'unzip', fraction }))
    .catch(throwUnreadableArchive);
  // The file system can spell a non-ASCII directory name differently from the archive's listing.
  return locateBackupFiles(await listFilesRecursively(fileStore, stagingUri));
}

function throwUnreadableArchive(cause: unknown): never {
  throw new BackupError({ type: 'unreadableArchive' }, { cause });
}

function assertSizeLimits(entries: readonly ArchiveEntry[], freeByteCount: number): void {
  const documentByteCount = locateBackupFiles(entries).documentFile.uncompressedByteCount;
  if (documentByteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new BackupError({ type: 'documentTooLarge', byteCount: documentByteCount });
  }
  const unpackedByteCount = getSum(entries.map((entry) => entry.uncompressedByteCount));
  const requiredByteCount =
    unpackedByteCount + documentByteCount * DATABASE_BYTES_PER_DOCUMENT_BYTE;
  if (requiredByteCount > freeByteCount) {
    throw new BackupError({ type: 'insufficientSpace', requiredByteCount, freeByteCount });
  }
}

async function listFilesRecursively(
  fileStore: FileStore,
  directoryUri: string,
  directoryPath = '',
): Promise<UnpackedFile[]> {
  const fileGroups: UnpackedFile[][] = [];
  for (const { name, uri, isDirectory } of await fileStore.listDirectory(directoryUri)) {
    const path = directoryPath + name;
    fileGroups.push(
      isDirectory ? await listFilesRecursively(fileStore, uri, `${path}/`) : [{ path, uri }],
    );
  }
  return fileGroups.flat();
}
