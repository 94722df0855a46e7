import { TABLE_NAMES, type Diary, type TableName } from '../diary/diary';
import { getSum } from '../numbers/getSum';

export type RowCounts = Record<TableName, number>;

/** `photos` counts the catches that have a photo. */
export type DiaryCounts = RowCounts & { photos: number };

export function createRowCounts(getRowCount: (tableName: TableName) => number): RowCounts {
  const entries = TABLE_NAMES.map((tableName) => [tableName, getRowCount(tableName)]);
  return Object.fromEntries(entries);
}

export function getTotalRowCount(rowCounts: RowCounts): number {
  return getSum(TABLE_NAMES.map((tableName) => rowCounts[tableName]));
}

export function countDiary(diary: Diary): DiaryCounts {
  return {
    ...createRowCounts((tableName) => diary[tableName].length),
    photos: diary.catches.filter(({ photoPath }) => photoPath !== null).length,
  };
}
