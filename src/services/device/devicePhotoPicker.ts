import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../PhotoPicker';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Converts HEIC to JPEG, so that a backup made on iOS shows its photos on any Android phone.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function convertResult(result: ImagePickerResult): PhotoPickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', temporaryUri: result.assets[0].uri };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return convertResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10 the camera also asks for storage access, and rejects without it.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS')
      return { status: 'denied' };
    throw error;
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') return takePhoto();
    // The system photo picker needs no library permission, so a denied or limited one is harmless.
    return convertResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },
  async getPendingPhotoUri() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && !result.canceled ? result.assets[0].uri : null;
  },
};
