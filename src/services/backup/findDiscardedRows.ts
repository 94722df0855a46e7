import type { BackupDocument } from '../../domain/backup/backup';
import { createRowCounts, type RowCounts } from '../../domain/backup/diaryCounts';
import { TABLE_NAMES } from '../../domain/diary/diary';
import { getInstantMs } from '../../domain/time/timestamp';
import type { Database } from '../database/Database';
import { listRowTimes } from '../database/diaryRepository';
import { startStep, type BackupProgressListener } from './progress';

/** The rows that the database has and a backup lacks. */
export interface DiscardedRows {
  rowCounts: RowCounts;
  /** True when one of them is dated after the export. */
  hasNewerRows: boolean;
}

/** Compares by id, because a trip logged afterwards is dated before the export. */
export async function findDiscardedRows(
  database: Database,
  { tables, exportedAt }: BackupDocument,
  onProgress: BackupProgressListener,
): Promise<DiscardedRows> {
  const advanceStep = await startStep('compareRows', TABLE_NAMES.length, onProgress);
  const exportedAtMs = getInstantMs(exportedAt);
  const rowCounts = createRowCounts(() => 0);
  let hasNewerRows = false;

  for (const tableName of TABLE_NAMES) {
    const backupIds = new Set(tables[tableName].map(({ id }) => id));
    const rows = listRowTimes(database, tableName).filter(({ id }) => !backupIds.has(id));
    rowCounts[tableName] = rows.length;
    hasNewerRows ||= rows.some(({ time }) => time !== null && getInstantMs(time) > exportedAtMs);
    await advanceStep(1);
  }
  return { rowCounts, hasNewerRows };
}
