import { DeviceEventEmitter, NativeModules } from 'react-native';

import { deviceArchiver } from '../../../src/services/device/deviceArchiver';
import { deviceFileStore } from '../../../src/services/device/deviceFileStore';

// jest-expo replaces the native file system with the in-memory mock that expo-file-system ships.
describe('deviceFileStore', () => {
  const directoryUri = `${deviceFileStore.cacheDirectoryUri}staging/photos/`;
  const listNames = async () =>
    (await deviceFileStore.listDirectory(directoryUri)).map(({ name }) => name);

  beforeEach(async () => {
    await deviceFileStore.deleteDirectory(directoryUri);
    await deviceFileStore.createDirectory(directoryUri);
    await deviceFileStore.appendText(`${directoryUri}first.txt`, 'Карп');
  });

  it('appends UTF-8 text', async () => {
    await deviceFileStore.appendText(`${directoryUri}first.txt`, ' 🎣');
    expect(await deviceFileStore.readText(`${directoryUri}first.txt`)).toBe('Карп 🎣');
  });

  it('keeps the files of a directory that is created again', async () => {
    await deviceFileStore.createDirectory(directoryUri);
    expect(await listNames()).toEqual(['first.txt']);
  });

  it('lists a copy by its decoded name', async () => {
    await deviceFileStore.copyFile(`${directoryUri}first.txt`, `${directoryUri}my%20copy.txt`);
    expect(await listNames()).toEqual(['first.txt', 'my copy.txt']);
  });

  it('removes the source of a move', async () => {
    await deviceFileStore.moveFile(`${directoryUri}first.txt`, `${directoryUri}second.txt`);
    expect(await listNames()).toEqual(['second.txt']);
  });

  it('lists nothing in a missing directory', async () => {
    await deviceFileStore.deleteDirectory(directoryUri);
    expect(await listNames()).toEqual([]);
  });

  it('ignores a delete of a missing file', async () => {
    await expect(deviceFileStore.deleteFile(`${directoryUri}missing.txt`)).resolves.toBeUndefined();
  });
});

describe('deviceArchiver', () => {
  // The methods of the library's specs/NativeZipArchive.ts that the adapter reaches.
  const nativeModule = {
    zipFolder: jest.fn(),
    unzip: jest.fn(),
    listContents: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.RNZipArchive = nativeModule;
  const emitProgress = (progress) =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

  it('passes decoded paths', async () => {
    await deviceArchiver.zipDirectory(
      'file:///my%20cache/staging/',
      'file:///my%20cache/%D0%BA.zip',
      jest.fn(),
    );
    expect(nativeModule.zipFolder).toHaveBeenCalledWith('/my cache/staging', '/my cache/к.zip', 1);
  });

  it('lists uncompressed sizes', async () => {
    nativeModule.listContents.mockResolvedValue([
      {
        path: 'backup.json',
        size: 900,
        compressedSize: 100,
        isDirectory: false,
        isEncrypted: false,
      },
    ]);
    expect(await deviceArchiver.listEntries('file:///backup.zip')).toEqual([
      { path: 'backup.json', uncompressedByteCount: 900, isDirectory: false },
    ]);
  });

  it('reports progress only until the operation ends', async () => {
    const onProgress = jest.fn();
    nativeModule.unzip.mockImplementation(async () => emitProgress(0.5));
    await deviceArchiver.unzipArchive('file:///backup.zip', 'file:///staging/', onProgress);
    emitProgress(1);
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('rejects a corrupt archive', async () => {
    nativeModule.unzip.mockRejectedValue(new Error('ERR_CORRUPT_ARCHIVE'));
    await expect(
      deviceArchiver.unzipArchive('file:///backup.zip', 'file:///staging/', jest.fn()),
    ).rejects.toThrow('ERR_CORRUPT_ARCHIVE');
  });
});
