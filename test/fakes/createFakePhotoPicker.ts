import type { PhotoPickResult, PhotoSource } from '../../src/services/PhotoPicker';
import type { MemoryFileStore } from './createMemoryFileStore';

/** Each pick writes a file with distinct bytes into the cache directory. */
export function createFakePhotoPicker(fileStore: MemoryFileStore) {
  let pickCount = 0;
  const statusBySource: Record<PhotoSource, PhotoPickResult['status']> = {
    camera: 'picked',
    gallery: 'picked',
  };
  return {
    statusBySource,
    async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
      const status = statusBySource[source];
      if (status !== 'picked') return { status };
      const temporaryUri = `${fileStore.cacheDirectoryUri}picked-${++pickCount}.jpg`;
      fileStore.writeBytes(temporaryUri, Uint8Array.of(pickCount));
      return { status, temporaryUri };
    },
    getPendingPhotoUri: async (): Promise<string | null> => null,
  };
}
