import type { TableName } from '../diary/diary';

export interface RowLocation {
  tableName: TableName;
  rowIndex: number;
}

export type BackupFailure =
  | { type: 'unreadableArchive' }
  | { type: 'missingDocument' }
  | { type: 'multipleDocuments' }
  | { type: 'documentTooLarge'; byteCount: number }
  | { type: 'insufficientSpace'; requiredByteCount: number; freeByteCount: number }
  | { type: 'invalidDocument' }
  | { type: 'newerVersion'; schemaVersion: number }
  | { type: 'invalidSettings' }
  | { type: 'missingTable'; tableName: TableName }
  | { type: 'unknownTable'; tableName: string }
  | ({ type: 'invalidRow'; columnName: string } & RowLocation)
  | ({ type: 'duplicateId' } & RowLocation)
  | ({ type: 'danglingReference'; parentTableName: TableName } & RowLocation)
  | { type: 'multipleActiveSessions' }
  | { type: 'tooManyReadings'; swimName: string; readingCount: number };

/** Rejects a backup for a cause that the import screen can explain. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, options?: ErrorOptions) {
    super(`Backup rejected with failure ${JSON.stringify(failure)}`, options);
    this.failure = failure;
  }
}
