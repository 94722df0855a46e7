import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js';

import { loadSeed } from '../dev/demo/loadSeed';
import { exportBackup } from '../src/services/backup/exportBackup';
import { SCHEMA_VERSION } from '../src/services/database/migrateDatabase';
import { saveSettings } from '../src/services/database/settingsRepository';
import { createPhotoStore } from '../src/services/photos/createPhotoStore';
import { createFakeClock } from '../test/fakes/createFakeClock';
import { createMemoryArchiver } from '../test/fakes/createMemoryArchiver';
import { createMemoryFileStore } from '../test/fakes/createMemoryFileStore';
import { createSqlJsDatabase } from '../test/fakes/createSqlJsDatabase';
import { createSampleSeed } from '../test/support/createSampleSeed';

const EXPORTED_AT = '2026-06-01T15:00:00+01:00';
const OUTPUT_DIRECTORY = join(__dirname, `../test/fixtures/version${SCHEMA_VERSION}`);

/** Writes a database and a backup of SCHEMA_VERSION. Never regenerate those of a released version. */
async function generateFixtures() {
  const connection = new (await initSqlJs()).Database();
  const database = createSqlJsDatabase(connection);
  const fileStore = createMemoryFileStore();
  await loadSeed(database, fileStore, createSampleSeed());
  saveSettings(database, { lastExportAt: EXPORTED_AT });

  const services = {
    database,
    fileStore,
    archiver: createMemoryArchiver(fileStore),
    clock: createFakeClock(EXPORTED_AT),
    createId: randomUUID,
  };
  const { archiveUri } = await exportBackup(
    { ...services, photoStore: createPhotoStore(services) },
    () => {},
  );

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(join(OUTPUT_DIRECTORY, 'backup.zip'), fileStore.readBytes(archiveUri));
  writeFileSync(join(OUTPUT_DIRECTORY, 'diary.db'), connection.export());
  console.log(`Wrote backup.zip and diary.db to ${OUTPUT_DIRECTORY}`);
}

void generateFixtures();
