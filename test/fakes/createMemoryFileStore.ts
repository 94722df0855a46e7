import { strFromU8, strToU8 } from 'fflate';

import type { FileStore } from '../../src/services/FileStore';

const DOCUMENT_DIRECTORY_URI = 'file:///documents/';
const CACHE_DIRECTORY_URI = 'file:///cache/';

export interface MemoryFileStore extends FileStore {
  readBytes(fileUri: string): Uint8Array;
  writeBytes(fileUri: string, bytes: Uint8Array): void;
  /** Every file below `directoryUri`, at any depth. */
  listFileUris(directoryUri: string): string[];
}

export function getParentUri(uri: string): string {
  return uri.replace(/[^/]+\/?$/, '');
}

/** `onFileChange` receives null `bytes` for a deleted file. */
export function createMemoryFileStore(
  initialFiles: Iterable<[fileUri: string, bytes: Uint8Array]> = [],
  onFileChange?: (fileUri: string, bytes: Uint8Array | null) => void,
): MemoryFileStore {
  const files = new Map(initialFiles);
  const directoryUris = new Set([
    DOCUMENT_DIRECTORY_URI,
    CACHE_DIRECTORY_URI,
    ...[...files.keys()].map(getParentUri),
  ]);

  function readBytes(fileUri: string) {
    const bytes = files.get(fileUri);
    if (!bytes) throw new Error(`No file at fileUri ${fileUri}`);
    return bytes;
  }

  function writeBytes(fileUri: string, bytes: Uint8Array) {
    if (!directoryUris.has(getParentUri(fileUri)))
      throw new Error(`No parent directory for fileUri ${fileUri}`);
    files.set(fileUri, bytes);
    onFileChange?.(fileUri, bytes);
  }

  function removeFile(fileUri: string) {
    if (files.delete(fileUri)) onFileChange?.(fileUri, null);
  }

  function listFileUris(directoryUri: string) {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  return {
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    readBytes,
    writeBytes,
    listFileUris,
    async createDirectory(directoryUri) {
      for (let uri = directoryUri; uri !== 'file:///'; uri = getParentUri(uri))
        directoryUris.add(uri);
    },
    async listDirectory(directoryUri) {
      return [...directoryUris, ...files.keys()]
        .filter((uri) => getParentUri(uri) === directoryUri)
        .map((uri) => ({
          name: decodeURIComponent(uri.slice(directoryUri.length).replace('/', '')),
          uri,
          isDirectory: uri.endsWith('/'),
        }));
    },
    async deleteDirectory(directoryUri) {
      listFileUris(directoryUri).forEach(removeFile);
      for (const uri of directoryUris) if (uri.startsWith(directoryUri)) directoryUris.delete(uri);
    },
    copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, readBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      writeBytes(destinationUri, readBytes(sourceUri));
      removeFile(sourceUri);
    },
    deleteFile: async (fileUri) => removeFile(fileUri),
    readText: async (fileUri) => strFromU8(readBytes(fileUri)),
    async appendText(fileUri, text) {
      const head = files.get(fileUri) ?? new Uint8Array();
      const tail = strToU8(text);
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      writeBytes(fileUri, bytes);
    },
    getFreeByteCount: () => Number.MAX_SAFE_INTEGER,
    getImageUri: (fileUri) => fileUri,
  };
}
