import {
  ENTRY_KINDS,
  ENTRY_TABLE_NAMES,
  sortChronologically,
  type EntryKind,
  type EntryOfKind,
  type Timeline,
  type TimelineEntry,
} from '../../domain/entries/timeline';
import type { Database } from './Database';
import { deleteRow, queryRows, saveRow } from './rows';

function getNextSequence(database: Database, sessionId: string | null): number {
  const tableMaximums = Object.values(ENTRY_TABLE_NAMES).map(
    (tableName) => `SELECT max(sequence) AS sequence FROM ${tableName} WHERE sessionId IS ?1`,
  );
  const [{ sequence }] = database.getAllSync<{ sequence: number | null }>(
    `SELECT max(sequence) AS sequence FROM (${tableMaximums.join(' UNION ALL ')})`,
    [sessionId],
  );
  return (sequence ?? 0) + 1;
}

/** Saves a timeline entry. One whose `sequence` is 0 or omitted gets the session's next number. */
export function saveEntry<Kind extends EntryKind>(
  database: Database,
  kind: Kind,
  values: Partial<EntryOfKind<Kind>>,
): EntryOfKind<Kind> {
  const sequence = values.sequence || getNextSequence(database, values.sessionId ?? null);
  return saveRow(database, ENTRY_TABLE_NAMES[kind], { ...values, sequence });
}

export function deleteEntry(database: Database, kind: EntryKind, id: string): void {
  deleteRow(database, ENTRY_TABLE_NAMES[kind], id);
}

export function getTimeline(database: Database, sessionId: string): Timeline {
  const entries = ENTRY_KINDS.flatMap((kind) => {
    const tableName = ENTRY_TABLE_NAMES[kind];
    const sql = `SELECT *, ? AS kind FROM ${tableName} WHERE sessionId = ?`;
    return queryRows<typeof tableName, TimelineEntry>(database, tableName, sql, [kind, sessionId]);
  });
  return sortChronologically<TimelineEntry>(entries);
}
