import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  createDirectory: async (directoryUri) =>
    new Directory(directoryUri).create({ intermediates: true, idempotent: true }),
  async listDirectory(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      name: entry.name,
      uri: entry.uri,
      isDirectory: entry instanceof Directory,
    }));
  },
  deleteDirectory: async (directoryUri) => deleteIfPresent(new Directory(directoryUri)),
  copyFile: async (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
  moveFile: async (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
  deleteFile: async (fileUri) => deleteIfPresent(new File(fileUri)),
  readText: async (fileUri) => new File(fileUri).text(),
  appendText: async (fileUri, text) => new File(fileUri).write(text, { append: true }),
  getFreeByteCount: () => Paths.availableDiskSpace,
  getImageUri: (fileUri) => fileUri,
};
