import { MS_PER_HOUR } from '../time/timestamp';

export const RATE_ROD_HOURS = 10;
const MIN_RELIABLE_FISH_COUNT = 5;

export interface CatchSample {
  fishCount: number;
  durationMs: number;
}

/** Fish per `hourCount` hours; null when the sample has no duration. */
export function getCatchRate(
  { fishCount, durationMs }: CatchSample,
  hourCount: number,
): number | null {
  return durationMs > 0 ? (fishCount * hourCount * MS_PER_HOUR) / durationMs : null;
}

export function isSmallSample({ fishCount }: CatchSample): boolean {
  return fishCount < MIN_RELIABLE_FISH_COUNT;
}

/** One decimal, or two significant digits below 1: "12.5", "0.63", "0.042". */
export function formatCatchRate(rate: number): string {
  if (rate === 0) return '0';
  return rate < 1 ? rate.toPrecision(2) : rate.toFixed(1);
}
