import { BYTES_PER_MEGABYTE, MAX_DOCUMENT_BYTE_COUNT } from '../../domain/backup/backup';
import type { BackupFailure, RowLocation } from '../../domain/backup/BackupError';
import type { TableName } from '../../domain/diary/diary';
import { MAX_READINGS_PER_SWIM } from '../../domain/readings/reading';

const UNREADABLE_TITLE = 'Backup could not be read';

const TITLES: Partial<Record<BackupFailure['type'], string>> = {
  documentTooLarge: 'Backup is too large',
  insufficientSpace: 'Not enough storage',
  newerVersion: 'Update Markerline first',
};

const ROW_NOUNS: Record<TableName, string> = {
  venues: 'venue',
  swims: 'swim',
  readings: 'depth reading',
  hotspots: 'hotspot',
  rigTemplates: 'saved rig',
  sessions: 'session',
  feedingEntries: 'feeding note',
  rigEntries: 'rig note',
  baitEntries: 'bait note',
  catches: 'catch',
  weatherEntries: 'weather note',
  ideaEntries: 'idea',
  rodEvents: 'rod note',
};

/** `failure` is null when a file or database operation failed. */
export function describeImportFailure(failure: BackupFailure | null) {
  if (failure === null) {
    return {
      title: 'Backup could not be imported',
      hint: 'This phone could not store it. Free some storage, then try again.',
    };
  }
  return { title: TITLES[failure.type] ?? UNREADABLE_TITLE, hint: describeCause(failure) };
}

function describeCause(failure: BackupFailure): string {
  switch (failure.type) {
    case 'unreadableArchive':
      return 'The file is cut short, damaged or not a zip file. Copy the backup to this phone again.';
    case 'missingDocument':
      return 'There is no Markerline diary in this zip file.';
    case 'multipleDocuments':
      return 'This zip file holds several backups. Zip just the one you want.';
    case 'documentTooLarge':
      return `Its diary takes ${formatMegabytes(failure.byteCount)} without photos. Markerline can import up to ${formatMegabytes(MAX_DOCUMENT_BYTE_COUNT)}.`;
    case 'insufficientSpace':
      return `This backup needs ${formatMegabytes(failure.requiredByteCount)}. Free another ${formatMegabytes(failure.requiredByteCount - failure.freeByteCount)} on this phone, then try again.`;
    case 'invalidDocument':
      return 'The diary inside it is damaged, or is not from Markerline.';
    case 'newerVersion':
      return 'This backup was made by a newer version. Update the app, then import it again.';
    case 'invalidSettings':
      return 'Its settings are damaged.';
    case 'missingTable':
      return `Its ${ROW_NOUNS[failure.tableName]} list is missing.`;
    case 'unknownTable':
      return `It has a list that Markerline does not know: “${failure.tableName}”.`;
    case 'invalidRow':
      return `${describeRow(failure)} has a damaged or missing detail (${failure.columnName}).`;
    case 'duplicateId':
      return `${describeRow(failure)} repeats an earlier one.`;
    case 'danglingReference':
      return `${describeRow(failure)} refers to a ${ROW_NOUNS[failure.parentTableName]} that is missing.`;
    case 'multipleActiveSessions':
      return 'It has more than one session in progress.';
    case 'tooManyReadings':
      return `${failure.swimName} has ${failure.readingCount} readings, and a swim can hold ${MAX_READINGS_PER_SWIM}.`;
  }
}

function describeRow({ tableName, rowIndex }: RowLocation): string {
  return `Its ${ROW_NOUNS[tableName]} number ${rowIndex + 1}`;
}

function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
