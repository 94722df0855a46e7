import { DOCUMENT_FILE_NAME, PHOTO_DIRECTORY_PATH } from './backup';
import { BackupError } from './BackupError';

/**
 * Finds the one backup.json among `files`, and the photos beside it by file name. Enclosing
 * directories and other files, such as those that a desktop archiver adds, are ignored.
 */
export function locateBackupFiles<File extends { path: string }>(files: readonly File[]) {
  // Some Windows archivers separate directories with backslashes.
  const entries = files.map((file) => ({ file, path: file.path.replace(/\\/g, '/') }));
  const documents = entries.filter(({ path }) => path.split('/').at(-1) === DOCUMENT_FILE_NAME);
  if (documents.length === 0) throw new BackupError({ type: 'missingDocument' });
  if (documents.length > 1) throw new BackupError({ type: 'multipleDocuments' });

  const rootPath = documents[0].path.slice(0, -DOCUMENT_FILE_NAME.length);
  const photoDirectoryPath = rootPath + PHOTO_DIRECTORY_PATH;
  const photoFilesByName = new Map(
    entries
      .filter(({ path }) => path.startsWith(photoDirectoryPath))
      .map(({ file, path }) => [path.slice(photoDirectoryPath.length), file]),
  );
  return { documentFile: documents[0].file, photoFilesByName };
}
