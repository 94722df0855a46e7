import { createRowCounts, type DiaryCounts } from '../../domain/backup/diaryCounts';
import {
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Diary,
  type RowByTable,
  type TableName,
} from '../../domain/diary/diary';
import { ENTRY_TABLE_NAMES } from '../../domain/entries/timeline';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Database, SqlValue } from './Database';
import { queryRows, upsertRows } from './rows';

/** A table has at most one of these columns. */
const TIME_COLUMN_NAMES = ['at', 'startAt', 'createdAt'];

/** Replaces every diary row with the validated rows of `diary`. Call it inside a transaction. */
export function replaceDiary(database: Database, diary: Diary): void {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    database.runSync(`DELETE FROM ${tableName}`, []);
  }
  for (const tableName of TABLE_NAMES) upsertRows(database, tableName, diary[tableName]);
}

/** At most `pageSize` rows in insertion order, after the row `previousId` or from the first row. */
export function listRowPage<Name extends TableName>(
  database: Database,
  tableName: Name,
  previousId: string | null,
  pageSize: number,
): RowByTable[Name][] {
  return queryRows(
    database,
    tableName,
    `SELECT * FROM ${tableName}
     WHERE rowid > coalesce((SELECT rowid FROM ${tableName} WHERE id = ?), 0)
     ORDER BY rowid LIMIT ?`,
    [previousId, pageSize],
  );
}

/** `time` is null in a table without a time column. */
export function listRowTimes(database: Database, tableName: TableName) {
  const timeColumnName = TIME_COLUMN_NAMES.find((name) => name in TABLE_SCHEMAS[tableName].fields);
  return database.getAllSync<{ id: string; time: Timestamp | null }>(
    `SELECT id, ${timeColumnName ?? 'NULL'} AS time FROM ${tableName}`,
    [],
  );
}

export function listForeignKeys(database: Database, tableName: TableName) {
  return database.getAllSync<{ columnName: string; parentTableName: TableName }>(
    'SELECT "from" AS columnName, "table" AS parentTableName FROM pragma_foreign_key_list(?)',
    [tableName],
  );
}

export function listCatchPhotoPaths(database: Database) {
  return database.getAllSync<{ id: string; photoPath: string }>(
    'SELECT id, photoPath FROM catches WHERE photoPath IS NOT NULL',
    [],
  );
}

export function getDiaryCounts(database: Database): DiaryCounts {
  return {
    ...createRowCounts((tableName) => countRows(database, tableName)),
    photos: countRows(database, 'catches', 'photoPath IS NOT NULL'),
  };
}

/** Counts the sessions that started, ended or gained an entry after `time`; all of them for null. */
export function countSessionsAfter(database: Database, time: Timestamp | null): number {
  if (time === null) return countRows(database, 'sessions');
  const hasLaterEntry = Object.values(ENTRY_TABLE_NAMES)
    .map(
      (tableName) => `EXISTS (SELECT 1 FROM ${tableName}
        WHERE sessionId = sessions.id AND unixepoch(at) > unixepoch(?1))`,
    )
    .join(' OR ');
  const condition = `unixepoch(coalesce(endAt, startAt)) > unixepoch(?1)
    OR (status = 'active' AND (${hasLaterEntry}))`;
  return countRows(database, 'sessions', condition, [time]);
}

function countRows(
  database: Database,
  tableName: TableName,
  condition = 'TRUE',
  parameters: SqlValue[] = [],
): number {
  const sql = `SELECT count(*) AS rowCount FROM ${tableName} WHERE ${condition}`;
  return database.getAllSync<{ rowCount: number }>(sql, parameters)[0].rowCount;
}
