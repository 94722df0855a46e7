import { yieldToEventLoop } from '../yieldToEventLoop';

export const EXPORT_STEPS = ['copyPhotos', 'writeRows', 'zip'] as const;
export const STAGING_STEPS = ['unzip', 'validateRows', 'compareRows'] as const;
export const RESTORE_STEPS = ['movePhotos', 'commit'] as const;

export type BackupStep = (
  typeof EXPORT_STEPS | typeof STAGING_STEPS | typeof RESTORE_STEPS
)[number];

export interface BackupProgress {
  step: BackupStep;
  /** The completed part of `step`, from 0 to 1. */
  fraction: number;
}

export type BackupProgressListener = (progress: BackupProgress) => void;

/** Bounds the number of renders and timer delays in one step. */
const MIN_REPORTED_INCREMENT = 0.01;

/** Reports the start of `step`, and returns `advanceStep`, which counts completed items. */
export async function startStep(
  step: BackupStep,
  totalItemCount: number,
  onProgress: BackupProgressListener,
) {
  let completedItemCount = 0;
  let reportedFraction = 0;

  async function reportProgress(fraction: number) {
    reportedFraction = fraction;
    onProgress({ step, fraction });
    await yieldToEventLoop();
  }

  await reportProgress(0);
  return async function advanceStep(itemCount: number): Promise<void> {
    completedItemCount += itemCount;
    const fraction = completedItemCount / totalItemCount;
    if (fraction - reportedFraction >= MIN_REPORTED_INCREMENT) await reportProgress(fraction);
  };
}
