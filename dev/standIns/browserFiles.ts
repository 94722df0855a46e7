import type { PhotoPickResult, PhotoSource } from '../../src/services/PhotoPicker';
import type { DocumentPicker, ShareSheet } from '../../src/services/Services';
import type { MemoryFileStore } from '../../test/fakes/createMemoryFileStore';

/** Copies a file from the browser's chooser into the cache directory; null when cancelled. */
async function chooseFile(fileStore: MemoryFileStore, accept: string): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  const fileUri = `${fileStore.cacheDirectoryUri}${crypto.randomUUID()}-${encodeURIComponent(file.name)}`;
  fileStore.writeBytes(fileUri, new Uint8Array(await file.arrayBuffer()));
  return fileUri;
}

function createObjectUrl(fileStore: MemoryFileStore, fileUri: string): string {
  // Browsers detect raster formats from their bytes, but need the media type for SVG.
  const type = fileUri.endsWith('.svg') ? 'image/svg+xml' : '';
  return URL.createObjectURL(new Blob([fileStore.readBytes(fileUri).slice()], { type }));
}

export function createImageUriGetter(fileStore: MemoryFileStore) {
  const objectUrls = new Map<string, string>();
  return function getImageUri(fileUri: string): string {
    // An empty data URL fails to decode, as a missing file does on the phone.
    if (fileStore.listFileUris(fileUri).length === 0) return 'data:,';
    const objectUrl = objectUrls.get(fileUri) ?? createObjectUrl(fileStore, fileUri);
    objectUrls.set(fileUri, objectUrl);
    return objectUrl;
  };
}

/** Both the camera and the gallery open the file chooser. */
export function createBrowserPhotoPicker(fileStore: MemoryFileStore) {
  const deniedSources = new Set<PhotoSource>();
  return {
    deniedSources,
    async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
      if (deniedSources.has(source)) return { status: 'denied' };
      const temporaryUri = await chooseFile(fileStore, 'image/*');
      return temporaryUri ? { status: 'picked', temporaryUri } : { status: 'cancelled' };
    },
    getPendingPhotoUri: async () => null,
  };
}

export function createBrowserDocumentPicker(fileStore: MemoryFileStore): DocumentPicker {
  return { pickDocument: () => chooseFile(fileStore, '') };
}

/** Sharing downloads the archive. */
export function createBrowserShareSheet(fileStore: MemoryFileStore): ShareSheet {
  return {
    async shareArchive(archiveUri) {
      const link = document.createElement('a');
      link.href = createObjectUrl(fileStore, archiveUri);
      link.download = archiveUri.slice(archiveUri.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
