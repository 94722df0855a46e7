interface DirectoryEntry {
  /** Not percent-encoded. */
  name: string;
  uri: string;
  isDirectory: boolean;
}

/** The app's private files. URIs are percent-encoded, and a directory URI ends with a slash. */
export interface FileStore {
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  /** Creates missing parents, and does nothing when the directory exists. */
  createDirectory(directoryUri: string): Promise<void>;
  /** Returns no entries when the directory does not exist. */
  listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
  /** Deletes recursively, and does nothing when the directory does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
  /** The parent directory of `destinationUri` must exist. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** The parent directory of `destinationUri` must exist. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileUri: string): Promise<void>;
  readText(fileUri: string): Promise<string>;
  /** Appends UTF-8, creating the file in an existing directory when necessary. */
  appendText(fileUri: string, text: string): Promise<void>;
  getFreeByteCount(): number;
  /** The URI from which expo-image loads the file. */
  getImageUri(fileUri: string): string;
}
