import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { migrateDatabase } from '../../../src/services/database/migrateDatabase';
import { getSettings } from '../../../src/services/database/settingsRepository';
import { readDocument } from '../../support/backupArchives';
import { createBackupContext, importArchive } from '../../support/backupOperations';
import { createTestDatabase, openTestDatabase } from '../../support/createTestDatabase';
import { listRows } from '../../support/listRows';

function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, '../../fixtures/version1', fileName)));
}

function openFixtureDatabase() {
  const database = openTestDatabase(readFixture('diary.db'));
  migrateDatabase(database);
  return database;
}

/** Both fixtures hold the same diary. Later versions may add columns and settings to it. */
function expectFixtureDiary(database) {
  const { tables, settings } = readDocument(readFixture('backup.zip'));
  // An import renames the photos.
  for (const fishCatch of tables.catches) fishCatch.photoPath = expect.stringMatching(/\.svg$/);
  expect(listRows(database, 'venues')).toMatchObject([{ name: 'Étang "Озеро" 🎣' }]);
  expect(getSettings(database)).toMatchObject(settings);
  for (const [tableName, expectedRows] of Object.entries(tables)) {
    expect(listRows(database, tableName)).toMatchObject(expectedRows);
  }
}

describe('the version 1 database', () => {
  it('opens with all of its rows and settings', () => {
    expectFixtureDiary(openFixtureDatabase());
  });

  it('migrates to the schema of a new database', () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    expect(openFixtureDatabase().getAllSync(sql, [])).toEqual(
      createTestDatabase().getAllSync(sql, []),
    );
  });
});

describe('the version 1 backup', () => {
  let context;

  beforeEach(async () => {
    context = await createBackupContext({});
    await importArchive(context, readFixture('backup.zip'));
  });

  it('imports with all of its rows and settings', () => {
    expectFixtureDiary(context.database);
  });

  it('imports with its photos', async () => {
    const photoUri = context.photoStore.getPhotoUri(
      listRows(context.database, 'catches')[0].photoPath,
    );
    expect(await context.fileStore.readText(photoUri)).toBe('<svg id="mirror"/>');
  });
});
