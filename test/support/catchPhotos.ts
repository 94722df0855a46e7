export const PHOTO_DIRECTORY_URI = 'file:///documents/photos/';

/** The fake picker gives its nth photo the single byte n; this one has a byte that it never uses. */
export const STORED_PHOTO = { photoPath: 'stored.jpg', byte: 200 };

export async function addStoredPhoto(fileStore, photoPath = STORED_PHOTO.photoPath) {
  await fileStore.createDirectory(PHOTO_DIRECTORY_URI);
  fileStore.writeBytes(PHOTO_DIRECTORY_URI + photoPath, Uint8Array.of(STORED_PHOTO.byte));
  return photoPath;
}

/** Throws when the file is missing. */
export function readPhotoByte(fileStore, photoPath) {
  return fileStore.readBytes(PHOTO_DIRECTORY_URI + photoPath)[0];
}
