import { unzipSync } from 'fflate';

import { createLargeDiary } from '../../../dev/demo/createDemoSeed';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import { createFakeClock } from '../../fakes/createFakeClock';
import { readDocument } from '../../support/backupArchives';
import { createBackupContext, exportArchive } from '../../support/backupOperations';
import { PHOTO_DIRECTORY_URI } from '../../support/catchPhotos';
import { TEST_NOW } from '../../support/createTestServices';

let context;

beforeEach(async () => {
  context = await createBackupContext();
});

const listCacheFileUris = () => context.fileStore.listFileUris(context.fileStore.cacheDirectoryUri);
const queryNames = (sql, parameters = []) =>
  context.database.getAllSync(sql, parameters).map(({ name }) => name);

describe('exportBackup', () => {
  it('names the archive after the local date', async () => {
    context.clock.setTimestamp('2027-06-02T00:30:00+02:00');
    const { archiveUri } = await exportBackup(context, jest.fn());
    expect(archiveUri).toMatch(/\/markerline-backup-2027-06-02\.zip$/);
  });

  it('archives backup.json and the photos of catches only', async () => {
    context.fileStore.writeBytes(`${PHOTO_DIRECTORY_URI}draft.jpg`, Uint8Array.of(1));
    const paths = Object.keys(unzipSync(await exportArchive(context)));
    expect(paths.sort()).toEqual(['backup.json', 'photos/mirror.svg', 'photos/tench.svg']);
  });

  it('records the schema version, the time and the settings', async () => {
    expect(readDocument(await exportArchive(context))).toMatchObject({
      schemaVersion: 1,
      exportedAt: TEST_NOW,
      settings: { weightUnit: 'lb_oz', isLeftHanded: true, lengthUnit: 'm' },
    });
  });

  it('includes every table and column of the database except settings and drafts', async () => {
    const tableNames = queryNames(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('settings', 'catchDrafts')",
    );
    const expectedColumns = tableNames.map((name) => [
      name,
      queryNames('SELECT name FROM pragma_table_info(?)', [name]),
    ]);

    const { tables } = readDocument(await exportArchive(context));

    const columns = Object.entries(tables).map(([name, [row]]) => [name, Object.keys(row)]);
    expect(Object.fromEntries(columns)).toEqual(Object.fromEntries(expectedColumns));
  });

  it('keeps only the latest archive in the cache directory', async () => {
    await exportBackup(context, jest.fn());
    const { archiveUri } = await exportBackup(context, jest.fn());
    expect(listCacheFileUris()).toEqual([archiveUri]);
  });

  it('deletes its staging files when it fails', async () => {
    jest.spyOn(context.archiver, 'zipDirectory').mockRejectedValue(new Error('ENOSPC'));
    await expect(exportArchive(context)).rejects.toThrow('ENOSPC');
    expect(listCacheFileUris()).toEqual([]);
  });

  it('yields to the event loop between pages of rows', async () => {
    const diary = createLargeDiary(createFakeClock(TEST_NOW), 1000);
    const stepsAtTimer = [];
    let currentStep;

    await exportArchive(await createBackupContext({ diary }), ({ step }) => {
      currentStep = step;
      setTimeout(() => stepsAtTimer.push(currentStep), 0);
    });

    expect(stepsAtTimer.filter((step) => step === 'writeRows').length).toBeGreaterThan(5);
  });

  it('postpones photo cleanup until it has finished', async () => {
    const deleteFile = jest.spyOn(context.fileStore, 'deleteFile');
    const zipDirectory = jest.spyOn(context.archiver, 'zipDirectory');
    context.fileStore.writeBytes(`${PHOTO_DIRECTORY_URI}unreferenced.jpg`, Uint8Array.of(1));

    await Promise.all([exportArchive(context), context.photoStore.deleteUnreferencedPhotos()]);

    expect(deleteFile.mock.invocationCallOrder[0]).toBeGreaterThan(
      zipDirectory.mock.invocationCallOrder[0],
    );
  });

  it('fails instead of omitting photos when the disk is full', async () => {
    jest.spyOn(context.fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
    jest.spyOn(context.fileStore, 'getFreeByteCount').mockReturnValue(500_000);
    await expect(exportArchive(context)).rejects.toThrow('ENOSPC');
  });

  it('omits the partial copy of an unreadable photo', async () => {
    jest.spyOn(context.fileStore, 'copyFile').mockImplementation(async (_, destinationUri) => {
      context.fileStore.writeBytes(destinationUri, Uint8Array.of(1));
      throw new Error('EIO');
    });
    expect(Object.keys(unzipSync(await exportArchive(context)))).toEqual(['backup.json']);
  });
});

describe('exportBackup with a missing photo', () => {
  beforeEach(() => context.fileStore.deleteFile(`${PHOTO_DIRECTORY_URI}mirror.svg`));

  it('reports the catch', async () => {
    expect(await exportBackup(context, jest.fn())).toMatchObject({
      omittedPhotoCatchIds: ['catches-1'],
      counts: { catches: 2, photos: 1 },
    });
  });

  it('writes the catch with a null photoPath', async () => {
    const { catches } = readDocument(await exportArchive(context)).tables;
    expect(catches.map(({ photoPath }) => photoPath)).toEqual([null, 'tench.svg']);
  });
});
