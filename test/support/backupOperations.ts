import { loadSeed } from '../../dev/demo/loadSeed';
import { TABLE_NAMES } from '../../src/domain/diary/diary';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { stageBackup } from '../../src/services/backup/stageBackup';
import { getSettings } from '../../src/services/database/settingsRepository';
import { createStores } from '../../src/store/createStores';
import { PHOTO_DIRECTORY_URI } from './catchPhotos';
import { createSampleSeed } from './createSampleSeed';
import { createTestServices } from './createTestServices';
import { listRows } from './listRows';

/** Test services with `seed` loaded, and their stores. */
export async function createBackupContext(seed = createSampleSeed()) {
  const services = createTestServices();
  await loadSeed(services.database, services.fileStore, seed);
  return { ...services, ...createStores(services) };
}

export async function exportArchive(context, onProgress = jest.fn()) {
  const { archiveUri } = await exportBackup(context, onProgress);
  return context.fileStore.readBytes(archiveUri);
}

/** Writes `archiveBytes` where the document picker puts its copy, and returns that URI. */
export function writePickedFile({ fileStore }, archiveBytes) {
  const fileUri = `${fileStore.cacheDirectoryUri}picked%20file`;
  fileStore.writeBytes(fileUri, archiveBytes);
  return fileUri;
}

export function stageArchive(context, archiveBytes, onProgress = jest.fn()) {
  return stageBackup(context, writePickedFile(context, archiveBytes), onProgress);
}

export async function importArchive(context, archiveBytes, onProgress = jest.fn()) {
  await restoreBackup(context, await stageArchive(context, archiveBytes, onProgress), onProgress);
}

/**
 * Every row, setting and photo. An import renames photos, so a catch has the bytes of its photo in
 * place of its photoPath. Throws when a referenced photo does not exist.
 */
export function getDiarySnapshot({ database, fileStore }) {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, listRows(database, name)]));
  tables.catches = tables.catches.map(({ photoPath, ...fishCatch }) => ({
    ...fishCatch,
    photoBytes: photoPath && [...fileStore.readBytes(PHOTO_DIRECTORY_URI + photoPath)],
  }));
  const photoFileCount = fileStore.listFileUris(PHOTO_DIRECTORY_URI).length;
  return { tables, settings: getSettings(database), photoFileCount };
}
