import type { Database } from '../database/Database';
import type { PhotoStore } from '../photos/createPhotoStore';
import type { Services } from '../Services';

/** The services that an export or an import uses. */
export interface BackupContext extends Pick<
  Services,
  'database' | 'fileStore' | 'archiver' | 'clock' | 'createId'
> {
  photoStore: PhotoStore;
}

export interface RestoreContext extends BackupContext {
  writeDiary(operation: (database: Database) => void): void;
}
