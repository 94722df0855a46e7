import type { RowByTable, TableName } from '../domain/diary/diary';
import { findRow } from '../services/database/rows';
import { useDiaryQuery } from './useDiaryQuery';

/** Returns null when `id` is absent or names no row. */
export function useRow<Name extends TableName>(
  tableName: Name,
  id: string | null | undefined,
): RowByTable[Name] | null {
  return useDiaryQuery(findRow<Name>, tableName, id);
}
