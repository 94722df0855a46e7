import type { Diary } from '../diary/diary';
import type { Settings } from '../settings/settings';
import { getLocalDate, type Timestamp } from '../time/timestamp';

export const DOCUMENT_FILE_NAME = 'backup.json';
export const PHOTO_DIRECTORY_PATH = 'photos/';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** An import parses the whole document in memory. */
export const MAX_DOCUMENT_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;

/** The contents of backup.json. */
export interface BackupDocument {
  /** The user_version of the database that was exported. */
  schemaVersion: number;
  exportedAt: Timestamp;
  settings: Settings;
  tables: Diary;
}

export function getArchiveFileName(exportedAt: Timestamp): string {
  return `markerline-backup-${getLocalDate(exportedAt)}.zip`;
}
