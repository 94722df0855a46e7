import {
  deviceDocumentPicker,
  deviceShareSheet,
} from '../../../src/services/device/deviceDocuments';
import { devicePhotoPicker } from '../../../src/services/device/devicePhotoPicker';

// The libraries' JavaScript runs; the native modules return the records of their Kotlin and Swift.

const CANCELLED_RESULT = { canceled: true, assets: null };

describe('devicePhotoPicker', () => {
  const nativeModule = jest.requireActual('expo-image-picker/src/ExponentImagePicker').default;
  const temporaryUri = 'file:///cache/ImagePicker/1.jpeg';
  const pickedResult = { canceled: false, assets: [{ uri: temporaryUri }] };
  const deniedPermission = { granted: false, status: 'denied', canAskAgain: false };

  beforeEach(() => {
    Object.assign(nativeModule, {
      requestCameraPermissionsAsync: jest
        .fn()
        .mockResolvedValue({ granted: true, status: 'granted' }),
      requestMediaLibraryPermissionsAsync: jest.fn().mockResolvedValue(deniedPermission),
      launchCameraAsync: jest.fn().mockResolvedValue(pickedResult),
      launchImageLibraryAsync: jest.fn().mockResolvedValue(pickedResult),
      getPendingResultAsync: jest.fn(),
    });
  });

  it.each(['camera', 'gallery'])('returns the photo from the %s', async (source) => {
    expect(await devicePhotoPicker.pickPhoto(source)).toEqual({ status: 'picked', temporaryUri });
  });

  it('requests no library permission, so a denied or limited one has no effect', async () => {
    await devicePhotoPicker.pickPhoto('gallery');
    expect(nativeModule.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    nativeModule.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await devicePhotoPicker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission', async () => {
    nativeModule.requestCameraPermissionsAsync.mockResolvedValue(deniedPermission);
    expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('reports the storage permission that Android 9 denies for the camera', async () => {
    nativeModule.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );
    expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it.each([
    ['a photo', pickedResult, temporaryUri],
    ['no result', null, null],
    ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, null],
  ])('converts the pending result for %s', async (_name, pendingResult, expectedUri) => {
    nativeModule.getPendingResultAsync.mockResolvedValue(pendingResult);
    expect(await devicePhotoPicker.getPendingPhotoUri()).toBe(expectedUri);
  });
});

describe('deviceDocumentPicker', () => {
  const nativeModule = jest.requireActual('expo-document-picker/build/ExpoDocumentPicker').default;

  it('returns a cached file in place of a content:// URI', async () => {
    nativeModule.getDocumentAsync = async ({ copyToCacheDirectory }) => ({
      canceled: false,
      assets: [
        {
          uri: copyToCacheDirectory
            ? 'file:///cache/DocumentPicker/1.zip'
            : 'content://downloads/7',
        },
      ],
    });
    expect(await deviceDocumentPicker.pickDocument()).toBe('file:///cache/DocumentPicker/1.zip');
  });

  it('returns null when cancelled', async () => {
    nativeModule.getDocumentAsync = async () => CANCELLED_RESULT;
    expect(await deviceDocumentPicker.pickDocument()).toBeNull();
  });
});

it('shares an archive with the zip media type', async () => {
  const nativeModule = jest.requireActual('expo-sharing/build/SharingNativeModule').default;
  nativeModule.shareAsync = jest.fn();
  await deviceShareSheet.shareArchive('file:///cache/backup.zip');
  expect(nativeModule.shareAsync).toHaveBeenCalledWith(
    'file:///cache/backup.zip',
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});
