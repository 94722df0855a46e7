import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver, ProgressListener } from '../Archiver';

/** The library strips `file://` without decoding, so it must be given decoded paths. */
function convertToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, '').replace(/\/$/, ''));
}

async function runWithProgress(
  onProgress: ProgressListener,
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const deviceArchiver: Archiver = {
  // Photos are most of an archive, and are compressed already.
  zipDirectory: (directoryUri, archiveUri, onProgress) =>
    runWithProgress(onProgress, () =>
      zip(convertToPath(directoryUri), convertToPath(archiveUri), BEST_SPEED),
    ),
  async listEntries(archiveUri) {
    const entries = await listContents(convertToPath(archiveUri));
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      uncompressedByteCount: size,
      isDirectory,
    }));
  },
  unzipArchive: (archiveUri, directoryUri, onProgress) =>
    runWithProgress(onProgress, () =>
      unzip(convertToPath(archiveUri), convertToPath(directoryUri)),
    ),
};
