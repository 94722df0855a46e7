import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { systemClock } from '../src/services/Clock';
import type { Services } from '../src/services/Services';
import { createMemoryArchiver } from '../test/fakes/createMemoryArchiver';
import { createMemoryFileStore } from '../test/fakes/createMemoryFileStore';
import { createSqlJsDatabase } from '../test/fakes/createSqlJsDatabase';
import { getRequestedSeeds } from './demo/getRequestedSeeds';
import { loadSeed } from './demo/loadSeed';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import {
  createBrowserDocumentPicker,
  createBrowserPhotoPicker,
  createBrowserShareSheet,
  createImageUriGetter,
} from './standIns/browserFiles';
import { openPersistentDatabase, openPersistentFileStore } from './standIns/persistentStorage';

export async function createPreviewServices(): Promise<Services> {
  const sqlJs = await initSqlJs({
    locateFile: () => Asset.fromModule(sqlWasmAsset).uri,
  });
  const seeds = getRequestedSeeds(systemClock);
  const isPersistent = seeds.length === 0;
  const database = isPersistent
    ? await openPersistentDatabase(sqlJs)
    : createSqlJsDatabase(new sqlJs.Database());
  const fileStore = isPersistent ? await openPersistentFileStore() : createMemoryFileStore();
  const archiver = createMemoryArchiver(fileStore);
  const photoPicker = createBrowserPhotoPicker(fileStore);
  for (const seed of seeds) await loadSeed(database, fileStore, seed);

  window.previewFaults = {
    setDiskFull: (isDiskFull) => (database.isDiskFull = isDiskFull),
    stallArchiver() {
      archiver.zipDirectory = archiver.unzipArchive = (_sourceUri, _destinationUri, onProgress) =>
        new Promise(() => onProgress(0.4));
    },
    denyPermission: (source) => photoPicker.deniedSources.add(source),
  };

  return {
    database,
    fileStore: { ...fileStore, getImageUri: createImageUriGetter(fileStore) },
    archiver,
    photoPicker,
    documentPicker: createBrowserDocumentPicker(fileStore),
    shareSheet: createBrowserShareSheet(fileStore),
    DateTimePicker: BrowserDateTimePicker,
    clock: systemClock,
    createId: () => crypto.randomUUID(),
  };
}
