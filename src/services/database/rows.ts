import { BooleanSchema } from 'yup';

import {
  createRow,
  TABLE_SCHEMAS,
  type RowByTable,
  type TableName,
} from '../../domain/diary/diary';
import type { Database, SqlValue } from './Database';

// Row operations that are the same for every diary table.
// Table and column names come from the schemas; every value is a bound parameter.

type FieldValues = Record<string, SqlValue | boolean>;

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 100;

/**
 * Runs `sql`, which selects every column of `tableName` and optionally `ExtraColumns`,
 * and converts the table's 0/1 columns to booleans.
 */
export function queryRows<Name extends TableName, ExtraColumns = unknown>(
  database: Database,
  tableName: Name,
  sql: string,
  parameters: SqlValue[],
): (RowByTable[Name] & ExtraColumns)[] {
  const rows = database.getAllSync<RowByTable[Name] & ExtraColumns>(sql, parameters);
  for (const [columnName, field] of Object.entries(TABLE_SCHEMAS[tableName].fields)) {
    if (!(field instanceof BooleanSchema)) continue;
    for (const row of rows as FieldValues[]) row[columnName] = row[columnName] === 1;
  }
  return rows;
}

/** Returns null when `id` is absent or names no row. */
export function findRow<Name extends TableName>(
  database: Database,
  tableName: Name,
  id: string | null | undefined,
): RowByTable[Name] | null {
  const sql = `SELECT * FROM ${tableName} WHERE id = ?`;
  return queryRows(database, tableName, sql, [id ?? null]).at(0) ?? null;
}

/**
 * Inserts `rows` without validation, updating those whose id exists.
 * INSERT OR REPLACE is unsuitable: it would cascade a delete to the row's children.
 */
export function upsertRows<Name extends TableName>(
  database: Database,
  tableName: Name,
  rows: readonly RowByTable[Name][],
): void {
  const columnNames = Object.keys(TABLE_SCHEMAS[tableName].fields);
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  const assignments = columnNames
    .filter((columnName) => columnName !== 'id')
    .map((columnName) => `${columnName} = excluded.${columnName}`);

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch: FieldValues[] = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    database.runSync(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columnNames.map((columnName) => convertToSqlValue(row[columnName]))),
    );
  }
}

/** Validates `values`, fills in defaults, and inserts or updates the whole row. */
export function saveRow<Name extends TableName>(
  database: Database,
  tableName: Name,
  values: Partial<RowByTable[Name]>,
): RowByTable[Name] {
  const row = createRow(tableName, values);
  upsertRows(database, tableName, [row]);
  return row;
}

/** Foreign keys delete the row's children and clear optional references to it. */
export function deleteRow(database: Database, tableName: TableName, id: string): void {
  database.runSync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}

function convertToSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
