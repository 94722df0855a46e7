import { ENTRY_TABLE_NAMES, type EntryKind, type EntryOfKind } from '../../domain/entries/timeline';
import type { Discipline } from '../../domain/session/session';
import { deduplicateTexts } from '../../domain/text/normalizeText';
import type { Database } from './Database';

/** Bounds the rows read from each table in a large diary. */
const RECENT_ROW_COUNT = 300;

/** The distinct values of `columns`: those used in `discipline` first, then by most recent use. */
function listValuesByDiscipline(
  database: Database,
  discipline: Discipline,
  columns: { tableName: string; columnName: string }[],
): string[] {
  const subqueries = columns.map(
    ({ tableName, columnName }) =>
      `SELECT * FROM (
         SELECT ${columnName} AS value, sessionId, unixepoch(at) AS instant, sequence
         FROM ${tableName} ORDER BY unixepoch(at) DESC LIMIT ?1
       )`,
  );
  const rows = database.getAllSync<{ value: string }>(
    `SELECT value FROM (${subqueries.join(' UNION ALL ')})
     JOIN sessions ON sessions.id = sessionId
     WHERE value IS NOT NULL
     GROUP BY value
     ORDER BY max(discipline = ?2) DESC, max(instant) DESC, max(sequence) DESC`,
    [RECENT_ROW_COUNT, discipline],
  );
  return deduplicateTexts(rows.map(({ value }) => value));
}

export function listRecentBaits(database: Database, discipline: Discipline): string[] {
  return listValuesByDiscipline(database, discipline, [
    { tableName: 'baitEntries', columnName: 'bait' },
    { tableName: 'catches', columnName: 'bait' },
  ]);
}

export function listRecentRigNames(database: Database, discipline: Discipline): string[] {
  return listValuesByDiscipline(database, discipline, [
    { tableName: 'rigEntries', columnName: 'rigName' },
    { tableName: 'catches', columnName: 'rig' },
  ]);
}

export function listRecentFeeds(database: Database, discipline: Discipline): string[] {
  return listValuesByDiscipline(database, discipline, [
    { tableName: 'feedingEntries', columnName: 'baitDesc' },
  ]);
}

/** The distinct values of a text column in the latest entries of `kind`, most recent first. */
export function listRecentValues<Kind extends EntryKind>(
  database: Database,
  kind: Kind,
  columnName: keyof EntryOfKind<Kind> & string,
): string[] {
  const rows = database.getAllSync<{ value: string }>(
    `SELECT value FROM (
       SELECT ${columnName} AS value, unixepoch(at) AS instant, rowid AS rowNumber
       FROM ${ENTRY_TABLE_NAMES[kind]} ORDER BY unixepoch(at) DESC LIMIT ?
     )
     WHERE value IS NOT NULL
     GROUP BY value
     ORDER BY max(instant) DESC, max(rowNumber) DESC`,
    [RECENT_ROW_COUNT],
  );
  return deduplicateTexts(rows.map(({ value }) => value));
}

export function listRigTemplateNames(database: Database): { rig: string; rigTemplateId: string }[] {
  return database.getAllSync('SELECT name AS rig, id AS rigTemplateId FROM rigTemplates', []);
}
