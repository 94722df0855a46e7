import type { BackupContext } from './BackupContext';

/** Deletes the files of earlier runs, and returns the URI of a new empty directory. */
export async function createStagingDirectory({ fileStore, createId }: BackupContext) {
  const rootUri = `${fileStore.cacheDirectoryUri}backup/`;
  const directoryUri = `${rootUri}${createId()}/`;
  await fileStore.deleteDirectory(rootUri);
  await fileStore.createDirectory(directoryUri);
  return directoryUri;
}

/** Never rejects: the next run deletes whatever remains. */
export async function deleteStagingDirectory({ fileStore }: BackupContext, directoryUri: string) {
  await fileStore
    .deleteDirectory(directoryUri)
    .catch((error: unknown) => console.warn(`Could not delete ${directoryUri}`, error));
}
