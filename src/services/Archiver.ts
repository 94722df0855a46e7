export interface ArchiveEntry {
  /** Relative to the archive root, with slashes. */
  path: string;
  uncompressedByteCount: number;
  isDirectory: boolean;
}

/** Receives a `fraction` from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Zip archives, addressed by FileStore URIs. A corrupt archive rejects the promise. */
export interface Archiver {
  /** The contents of `directoryUri` become the archive root. */
  zipDirectory(
    directoryUri: string,
    archiveUri: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  unzipArchive(
    archiveUri: string,
    directoryUri: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}
