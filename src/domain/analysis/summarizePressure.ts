import type { PressureTrend } from '../weather/pressureTrend';
import type { CatchSample } from './catchRate';
import type { PressureSample } from './pressureSamples';

/** Dots closer than this overlap on a phone's screen. */
const DOT_RESOLUTION_HPA = 0.1;

export interface PressureDot {
  changeHpaPer3Hours: number;
  trend: PressureTrend;
  fishCount: number;
  /** The number of intervals that coincide in this dot. */
  intervalCount: number;
}

export interface PressureSummary {
  dots: PressureDot[];
  totalsByTrend: Record<PressureTrend, CatchSample>;
  /** The number of catches that lie in no interval. */
  unmatchedFishCount: number;
}

export function summarizePressure(
  samples: readonly PressureSample[],
  totalFishCount: number,
): PressureSummary {
  const dotsByKey = new Map<string, PressureDot>();
  const totalsByTrend = {
    falling: { fishCount: 0, durationMs: 0 },
    steady: { fishCount: 0, durationMs: 0 },
    rising: { fishCount: 0, durationMs: 0 },
  };
  let unmatchedFishCount = totalFishCount;

  for (const { changeHpaPer3Hours, trend, durationMs, catchIds } of samples) {
    const fishCount = catchIds.length;
    totalsByTrend[trend].fishCount += fishCount;
    totalsByTrend[trend].durationMs += durationMs;
    unmatchedFishCount -= fishCount;

    const key = `${trend} ${Math.round(changeHpaPer3Hours / DOT_RESOLUTION_HPA)} ${fishCount}`;
    const dot = dotsByKey.get(key) ?? { changeHpaPer3Hours, trend, fishCount, intervalCount: 0 };
    dot.intervalCount++;
    dotsByKey.set(key, dot);
  }
  return { dots: [...dotsByKey.values()], totalsByTrend, unmatchedFishCount };
}
