import {
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Diary,
  type RowByTable,
  type TableName,
} from '../../src/domain/diary/diary';
import {
  ENTRY_TABLE_NAMES,
  type EntryKind,
  type EntryOfKind,
} from '../../src/domain/entries/timeline';

const DEFAULT_ROWS = Object.fromEntries(
  TABLE_NAMES.map((tableName) => [tableName, TABLE_SCHEMAS[tableName].getDefault()]),
);

function createEmptyDiary(): Diary {
  return {
    venues: [],
    swims: [],
    readings: [],
    hotspots: [],
    rigTemplates: [],
    sessions: [],
    feedingEntries: [],
    rigEntries: [],
    baitEntries: [],
    catches: [],
    weatherEntries: [],
    ideaEntries: [],
    rodEvents: [],
  };
}

/** Collects rows with generated ids and schema defaults. It skips validation, for large diaries. */
export function createDiaryBuilder() {
  const diary = createEmptyDiary();
  let entryCount = 0;

  function addRow<Name extends TableName>(tableName: Name, values: Partial<RowByTable[Name]>) {
    const id = `${tableName}-${diary[tableName].length + 1}`;
    const row = { ...DEFAULT_ROWS[tableName], id, ...values } as RowByTable[Name];
    diary[tableName].push(row);
    return row;
  }

  function addEntry<Kind extends EntryKind>(kind: Kind, values: Partial<EntryOfKind<Kind>>) {
    return addRow(ENTRY_TABLE_NAMES[kind], { ...values, sequence: ++entryCount });
  }

  return { diary, addRow, addEntry, getEntryCount: () => entryCount };
}

export type DiaryBuilder = ReturnType<typeof createDiaryBuilder>;
