import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { SCHEMA_VERSION } from '../../src/services/database/migrateDatabase';
import { createSampleSeed } from './createSampleSeed';

/** The contents of a backup.json, built without the app's export. */
export function createSampleDocument() {
  const { diary, settings } = createSampleSeed();
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: '2026-06-01T15:00:00+01:00',
    settings,
    tables: diary,
  };
}

/** The texts of a backup's files by path. */
export function createBackupFiles(document = createSampleDocument()) {
  const photoEntries = Object.entries(createSampleSeed().photos).map(([name, text]) => [
    `photos/${name}`,
    text,
  ]);
  return { 'backup.json': JSON.stringify(document), ...Object.fromEntries(photoEntries) };
}

export function zipFiles(textsByPath = createBackupFiles()) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

export function createTruncatedArchive() {
  const archiveBytes = zipFiles();
  return archiveBytes.slice(0, archiveBytes.length / 2);
}

export function readDocument(archiveBytes) {
  return JSON.parse(strFromU8(unzipSync(archiveBytes)['backup.json']));
}
