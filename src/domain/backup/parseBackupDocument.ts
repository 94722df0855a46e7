import { number, object } from 'yup';

import { TABLE_NAMES, TABLE_SCHEMAS, type TableName } from '../diary/diary';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../settings/settings';
import { defineTimestamp } from '../validation/fields';
import type { BackupDocument } from './backup';
import { BackupError } from './BackupError';

export type UnvalidatedTables = Record<TableName, unknown[]>;

const versionSchema = object({ schemaVersion: number().integer().min(1).required() });

const documentSchema = versionSchema.shape({
  exportedAt: defineTimestamp(),
  settings: object().required(),
  tables: object().required(),
});

/** Parses backup.json and validates everything except its rows. Throws BackupError. */
export function parseBackupDocument(
  text: string,
  maxSchemaVersion: number,
): Omit<BackupDocument, 'tables'> & { tables: UnvalidatedTables } {
  const json = parseJson(text);
  // A newer version can have another structure, so the version is checked first.
  if (versionSchema.isValidSync(json, { strict: true }) && json.schemaVersion > maxSchemaVersion) {
    throw new BackupError({ type: 'newerVersion', schemaVersion: json.schemaVersion });
  }
  if (!documentSchema.isValidSync(json, { strict: true })) {
    throw new BackupError({ type: 'invalidDocument' });
  }
  return { ...json, settings: parseSettings(json.settings), tables: parseTables(json.tables) };
}

function parseJson(text: string): unknown {
  try {
    // JSON.parse rejects a leading byte order mark, which trimStart treats as white space.
    return JSON.parse(text.trimStart());
  } catch (cause) {
    throw new BackupError({ type: 'invalidDocument' }, { cause });
  }
}

/** A release can add a setting without a new schemaVersion, so an absent one has its default. */
function parseSettings(storedSettings: object): Settings {
  const settings = { ...DEFAULT_SETTINGS, ...storedSettings };
  if (!settingsSchema.isValidSync(settings, { strict: true })) {
    throw new BackupError({ type: 'invalidSettings' });
  }
  return settings;
}

function parseTables(tables: Record<string, unknown>): UnvalidatedTables {
  for (const tableName of TABLE_NAMES) {
    if (!Array.isArray(tables[tableName]))
      throw new BackupError({ type: 'missingTable', tableName });
  }
  for (const tableName of Object.keys(tables)) {
    if (!(tableName in TABLE_SCHEMAS)) throw new BackupError({ type: 'unknownTable', tableName });
  }
  return tables as UnvalidatedTables;
}
