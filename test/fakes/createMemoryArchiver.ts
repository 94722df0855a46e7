import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver } from '../../src/services/Archiver';
import { getParentUri, type MemoryFileStore } from './createMemoryFileStore';

/** Reads and writes real zip archives inside `fileStore`. */
export function createMemoryArchiver(fileStore: MemoryFileStore): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri, onProgress) {
      const entries = fileStore
        .listFileUris(directoryUri)
        .map((uri) => [
          decodeURIComponent(uri.slice(directoryUri.length)),
          fileStore.readBytes(uri),
        ]);
      fileStore.writeBytes(archiveUri, zipSync(Object.fromEntries(entries)));
      onProgress(1);
    },
    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileStore.readBytes(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({
            path: name,
            uncompressedByteCount: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },
    async unzipArchive(archiveUri, directoryUri, onProgress) {
      for (const [path, bytes] of Object.entries(unzipSync(fileStore.readBytes(archiveUri)))) {
        if (path.endsWith('/')) continue;
        const fileUri = directoryUri + path.split('/').map(encodeURIComponent).join('/');
        await fileStore.createDirectory(getParentUri(fileUri));
        fileStore.writeBytes(fileUri, bytes);
      }
      onProgress(1);
    },
  };
}
