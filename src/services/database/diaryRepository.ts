import { TABLE_NAMES, type Diary } from '../../domain/diary/diary';
import type { Database } from './Database';
import { upsertRows } from './rows';

/** Replaces every diary row with the validated rows of `diary`. Call it inside a transaction. */
export function replaceDiary(database: Database, diary: Diary): void {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    database.runSync(`DELETE FROM ${tableName}`, []);
  }
  for (const tableName of TABLE_NAMES) upsertRows(database, tableName, diary[tableName]);
}
