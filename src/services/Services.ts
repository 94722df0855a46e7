import type { ComponentType } from 'react';

import type { WallClockTime } from '../domain/time/timestamp';
import type { Archiver } from './Archiver';
import type { Clock } from './Clock';
import type { Database } from './database/Database';
import type { FileStore } from './FileStore';
import type { PhotoPicker } from './PhotoPicker';

export interface DocumentPicker {
  /** Returns the URI of a copy in the cache directory, or null when cancelled. */
  pickDocument(): Promise<string | null>;
}

export interface ShareSheet {
  shareArchive(archiveUri: string): Promise<void>;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  accessibilityLabel: string;
  /** In `date` mode the time of day of `value` is returned unchanged. */
  mode: 'date' | 'datetime';
  value: WallClockTime;
  colorScheme: 'dark' | 'light';
  onChange(value: WallClockTime): void;
  /** Called by a picker that closes itself, as the Android dialogs do. */
  onClose(): void;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Services {
  /** The phone opens its connection on first use, so that a failure reaches the error screen. */
  database: Database;
  fileStore: FileStore;
  archiver: Archiver;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clock: Clock;
  createId(): string;
}
