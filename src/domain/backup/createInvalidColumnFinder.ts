import type { AnyObjectSchema, Schema } from 'yup';

import { TABLE_SCHEMAS, type TableName } from '../diary/diary';
import { compileFieldPredicate } from './compileFieldPredicate';

export type UnvalidatedRow = Record<string, unknown>;

/** A rule of these tables reads other columns of the row, so its result cannot be cached. */
const TABLES_WITH_CROSS_COLUMN_RULES: TableName[] = ['sessions'];

/**
 * Returns `findInvalidColumn`, which names a row's first missing, invalid or unknown column.
 * A value is valid only when the entity's schema accepts it without changing it.
 */
export function createInvalidColumnFinder(tableName: TableName) {
  const columnNames = Object.keys(TABLE_SCHEMAS[tableName].fields);
  const validators = columnNames.map((columnName) => createColumnValidator(tableName, columnName));

  return function findInvalidColumn(row: UnvalidatedRow): string | undefined {
    const invalidIndex = validators.findIndex((isColumnValid) => !isColumnValid(row));
    if (invalidIndex !== -1) return columnNames[invalidIndex];
    const keys = Object.keys(row);
    if (keys.length === columnNames.length) return undefined;
    return keys.find((key) => !columnNames.includes(key));
  };
}

function createColumnValidator(
  tableName: TableName,
  columnName: string,
): (row: UnvalidatedRow) => boolean {
  const schema: AnyObjectSchema = TABLE_SCHEMAS[tableName];
  if (TABLES_WITH_CROSS_COLUMN_RULES.includes(tableName)) {
    return (row) =>
      isAcceptedUnchanged(row[columnName], () => schema.validateSyncAt(columnName, row));
  }

  const field = schema.fields[columnName] as Schema;
  // yup is slow without a JIT compiler, so it gets only new values that the predicate cannot accept.
  const isCertainlyValid = compileFieldPredicate(field.describe());
  const validValues = new Set<unknown>();
  return (row) => {
    const value = row[columnName];
    if (validValues.has(value) || isCertainlyValid(value)) return true;
    const isValid = isAcceptedUnchanged(value, () => field.validateSync(value));
    if (isValid) validValues.add(value);
    return isValid;
  };
}

function isAcceptedUnchanged(value: unknown, getValidatedValue: () => unknown): boolean {
  try {
    return getValidatedValue() === value;
  } catch {
    // Besides ValidationError, a transform throws TypeError for a value of another type.
    return false;
  }
}
