import { getTotalRowCount } from '../../domain/backup/diaryCounts';
import { TABLE_NAMES } from '../../domain/diary/diary';
import type { Timestamp } from '../../domain/time/timestamp';
import { getDiaryCounts, listRowPage } from '../database/diaryRepository';
import { SCHEMA_VERSION } from '../database/migrateDatabase';
import { getSettings } from '../database/settingsRepository';
import type { BackupContext } from './BackupContext';
import { startStep, type BackupProgressListener } from './progress';

const ROWS_PER_PAGE = 500;

interface DocumentOptions {
  documentUri: string;
  exportedAt: Timestamp;
  /** These catches are written with a null photoPath. */
  omittedPhotoCatchIds: ReadonlySet<string>;
}

/** Writes a BackupDocument as JSON, holding one page of rows in memory at a time. */
export async function writeBackupDocument(
  { database, fileStore }: BackupContext,
  { documentUri, exportedAt, omittedPhotoCatchIds }: DocumentOptions,
  onProgress: BackupProgressListener,
): Promise<void> {
  const rowCount = getTotalRowCount(getDiaryCounts(database));
  const advanceStep = await startStep('writeRows', rowCount, onProgress);
  const appendText = (text: string) => fileStore.appendText(documentUri, text);
  const settings = { ...getSettings(database), lastExportAt: exportedAt };

  await appendText(
    `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":${JSON.stringify(exportedAt)},\n` +
      `"settings":${JSON.stringify(settings)},\n"tables":{`,
  );
  for (const [tableIndex, tableName] of TABLE_NAMES.entries()) {
    await appendText(`${tableIndex === 0 ? '' : ','}\n"${tableName}":[`);
    let rows = listRowPage(database, tableName, null, ROWS_PER_PAGE);
    for (let pageIndex = 0; rows.length > 0; pageIndex++) {
      for (const row of rows) {
        if ('photoPath' in row && omittedPhotoCatchIds.has(row.id)) row.photoPath = null;
      }
      const lines = rows.map((row) => JSON.stringify(row));
      await appendText(`${pageIndex === 0 ? '' : ','}\n${lines.join(',\n')}`);
      await advanceStep(rows.length);
      rows = listRowPage(database, tableName, rows[rows.length - 1].id, ROWS_PER_PAGE);
    }
    await appendText(']');
  }
  await appendText('}}\n');
}
