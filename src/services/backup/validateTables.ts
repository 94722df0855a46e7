import { assertDiaryLimits } from '../../domain/backup/assertDiaryLimits';
import { BackupError } from '../../domain/backup/BackupError';
import {
  createInvalidColumnFinder,
  type UnvalidatedRow,
} from '../../domain/backup/createInvalidColumnFinder';
import type { UnvalidatedTables } from '../../domain/backup/parseBackupDocument';
import { TABLE_NAMES, type Diary, type TableName } from '../../domain/diary/diary';
import { getSum } from '../../domain/numbers/getSum';
import type { Database } from '../database/Database';
import { listForeignKeys } from '../database/diaryRepository';
import { startStep, type BackupProgressListener } from './progress';

const ROWS_PER_PAGE = 250;

/** Validates every row, id and reference of `tables`. Throws BackupError for the first defect. */
export async function validateTables(
  database: Database,
  tables: UnvalidatedTables,
  onProgress: BackupProgressListener,
): Promise<Diary> {
  const rowCount = getSum(TABLE_NAMES.map((tableName) => tables[tableName].length));
  const advanceStep = await startStep('validateRows', rowCount, onProgress);
  const idsByTable = new Map<TableName, Set<unknown>>();

  // TABLE_NAMES lists parents first, so their ids are known when a child is validated.
  for (const tableName of TABLE_NAMES) {
    const { validateRow, ids } = createRowValidator(database, tableName, idsByTable);
    for (let startIndex = 0; startIndex < tables[tableName].length; startIndex += ROWS_PER_PAGE) {
      const page = tables[tableName].slice(startIndex, startIndex + ROWS_PER_PAGE);
      // Object() turns null or a primitive into a row without columns.
      page.forEach((row, index) => validateRow(Object(row), startIndex + index));
      await advanceStep(page.length);
    }
    idsByTable.set(tableName, ids);
  }

  const diary = tables as Diary;
  assertDiaryLimits(diary);
  return diary;
}

/** `ids` collects the id of each row that `validateRow` accepts. */
function createRowValidator(
  database: Database,
  tableName: TableName,
  parentIdsByTable: ReadonlyMap<TableName, Set<unknown>>,
) {
  const findInvalidColumn = createInvalidColumnFinder(tableName);
  const foreignKeys = listForeignKeys(database, tableName);
  const ids = new Set<unknown>();

  function validateRow(row: UnvalidatedRow, rowIndex: number): void {
    const columnName = findInvalidColumn(row);
    if (columnName !== undefined) {
      throw new BackupError({ type: 'invalidRow', tableName, rowIndex, columnName });
    }
    if (ids.has(row.id)) throw new BackupError({ type: 'duplicateId', tableName, rowIndex });
    for (const { columnName: referenceColumnName, parentTableName } of foreignKeys) {
      const parentId = row[referenceColumnName];
      if (parentId !== null && !parentIdsByTable.get(parentTableName)?.has(parentId)) {
        throw new BackupError({ type: 'danglingReference', tableName, rowIndex, parentTableName });
      }
    }
    ids.add(row.id);
  }

  return { validateRow, ids };
}
