import { strToU8 } from 'fflate';

import { createBackupFiles, createSampleDocument, zipFiles } from '../../support/backupArchives';
import {
  createBackupContext,
  getDiarySnapshot,
  importArchive,
  stageArchive,
} from '../../support/backupOperations';
import { PHOTO_DIRECTORY_URI } from '../../support/catchPhotos';
import { addEntry } from '../../support/factories';
import { listRows } from '../../support/listRows';

const FILES = createBackupFiles();

function renameFiles(getPath) {
  return Object.fromEntries(Object.entries(FILES).map(([path, text]) => [getPath(path), text]));
}

function reverseKeys(_, value) {
  const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('importing a repacked backup', () => {
  const indentedJson = JSON.stringify(createSampleDocument(), null, '\t');

  it.each([
    ['no changes', FILES],
    ['an enclosing directory', renameFiles((path) => `Мой backup 100% (1)/${path}`)],
    ['backslashes in its paths', renameFiles((path) => `diary/${path}`.replaceAll('/', '\\'))],
    [
      'macOS metadata',
      {
        '__MACOSX/diary/._backup.json': 'metadata',
        '__MACOSX/diary/photos/._mirror.svg': 'metadata',
        'diary/.DS_Store': 'metadata',
        'diary/photos/.DS_Store': 'metadata',
        ...renameFiles((path) => `diary/${path}`),
      },
    ],
    ['tabs and CRLF line ends', { ...FILES, 'backup.json': indentedJson.replaceAll('\n', '\r\n') }],
    [
      'reversed key order',
      { ...FILES, 'backup.json': JSON.stringify(createSampleDocument(), reverseKeys) },
    ],
  ])('restores the original diary from one with %s', async (_, files) => {
    const context = await createBackupContext({});
    await importArchive(context, zipFiles(files));
    expect(getDiarySnapshot(context)).toEqual(getDiarySnapshot(await createBackupContext()));
  });
});

describe('restoreBackup', () => {
  it('replaces the old photos with files under new names', async () => {
    const context = await createBackupContext();
    await importArchive(context, zipFiles());
    const uuidFileUri = expect.stringMatching(/\/[\da-f-]{36}\.svg$/);
    expect(context.fileStore.listFileUris(PHOTO_DIRECTORY_URI)).toEqual([uuidFileUri, uuidFileUri]);
  });

  it('empties the cache directory', async () => {
    const context = await createBackupContext({});
    await importArchive(context, zipFiles());
    expect(context.fileStore.listFileUris(context.fileStore.cacheDirectoryUri)).toEqual([]);
  });

  it('reloads the stores', async () => {
    const context = await createBackupContext({});
    await importArchive(context, zipFiles());
    expect(context.settingsStore.getState().weightUnit).toBe('lb_oz');
    expect(context.activeSessionStore.getState().id).toBe('sessions-2');
  });

  it('imports a photo that two catches share', async () => {
    const context = await createBackupContext({});
    const document = createSampleDocument();
    document.tables.catches[1].photoPath = 'mirror.svg';

    await importArchive(context, zipFiles(createBackupFiles(document)));

    const photoBytes = [...strToU8(FILES['photos/mirror.svg'])];
    expect(getDiarySnapshot(context).tables.catches).toMatchObject([
      { photoBytes },
      { photoBytes },
    ]);
  });
});

describe('importing a backup that lacks a referenced photo', () => {
  const { 'photos/mirror.svg': missingPhoto, ...remainingFiles } = FILES;
  const archiveBytes = zipFiles(remainingFiles);

  it('keeps the photo that the device has for the same catch', async () => {
    const context = await createBackupContext();
    await importArchive(context, archiveBytes);
    expect(getDiarySnapshot(context).tables.catches[0].photoBytes).toEqual([
      ...strToU8(missingPhoto),
    ]);
  });

  it('clears photoPath when the device has no such photo', async () => {
    const context = await createBackupContext({});
    await importArchive(context, archiveBytes);
    expect(listRows(context.database, 'catches')[0]).toMatchObject({
      weightKg: 12.5,
      photoPath: null,
    });
  });

  it('reports the photo as lost when its file is missing on the device too', async () => {
    const context = await createBackupContext();
    await context.fileStore.deleteFile(`${PHOTO_DIRECTORY_URI}mirror.svg`);
    const { missingPhotoCounts } = await stageArchive(context, archiveBytes);
    expect(missingPhotoCounts).toEqual({ retainedCount: 0, lostCount: 1 });
  });
});

describe('the rows that an import discards', () => {
  // The sample was exported at 14:00 UTC.
  it.each([
    ['2026-06-01T14:01:00Z', true],
    ['2026-06-01T15:59:00+02:00', false],
  ])('counts a catch at %s with hasNewerRows %s', async (at, hasNewerRows) => {
    const context = await createBackupContext();
    addEntry(context.database, 'catch', { sessionId: 'sessions-2', at });
    const { discardedRows } = await stageArchive(context, zipFiles());
    expect(discardedRows).toMatchObject({ rowCounts: { catches: 1, sessions: 0 }, hasNewerRows });
  });
});
