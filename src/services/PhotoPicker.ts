export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  { status: 'picked'; temporaryUri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** `temporaryUri` is the picker's own copy in the cache directory, never the gallery original. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The temporary URI of a photo picked while Android had destroyed the activity, or null. */
  getPendingPhotoUri(): Promise<string | null>;
}
