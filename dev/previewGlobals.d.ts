import type { DiarySeed } from './demo/DiarySeed';

declare global {
  interface Window {
    /** Set by a browser test before the page loads; the preview then runs in memory. */
    previewSeed?: DiarySeed;
    /** Failures that a browser test or a developer can switch on. */
    previewFaults: {
      setDiskFull(isDiskFull: boolean): void;
      /** Makes zipping and unzipping stop at 40%. */
      stallArchiver(): void;
      denyPermission(source: 'camera' | 'gallery'): void;
    };
  }
}
