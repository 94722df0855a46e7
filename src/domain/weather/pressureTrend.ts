import type { Timeline } from '../entries/timeline';
import { getInstantMs, MS_PER_HOUR } from '../time/timestamp';

export const PRESSURE_TRENDS = ['falling', 'steady', 'rising'] as const;
export type PressureTrend = (typeof PRESSURE_TRENDS)[number];

const TREND_PERIOD_MS = 3 * MS_PER_HOUR;
export const TREND_THRESHOLD_HPA = 1;
/** Over a shorter interval, a barometer's rounding to whole hPa would dominate the rate. */
const MIN_INTERVAL_MS = MS_PER_HOUR;
const MAX_INTERVAL_MS = 24 * MS_PER_HOUR;
/** Removes binary rounding error, so that 1023.1 − 1024.1 reaches the threshold. */
const CHANGE_FRACTION_DIGITS = 6;

export interface PressureReading {
  id: string;
  instantMs: number;
  pressureHpa: number;
}

interface PressureInterval {
  startMs: number;
  endMs: number;
  /** The id of the weather entry that ends the interval. */
  endEntryId: string;
  changeHpaPer3Hours: number;
}

function listPressureReadings(timeline: Timeline): PressureReading[] {
  return timeline.flatMap((entry) =>
    entry.kind === 'weather' && entry.pressureHpa !== null
      ? [{ id: entry.id, instantMs: getInstantMs(entry.at), pressureHpa: entry.pressureHpa }]
      : [],
  );
}

export function getPressureTrend(changeHpaPer3Hours: number): PressureTrend {
  if (changeHpaPer3Hours <= -TREND_THRESHOLD_HPA) return 'falling';
  return changeHpaPer3Hours >= TREND_THRESHOLD_HPA ? 'rising' : 'steady';
}

/**
 * `readings` are one session's, oldest first. A reading less than MIN_INTERVAL_MS after the last
 * kept one is skipped, and an interval longer than MAX_INTERVAL_MS is omitted.
 */
export function listPressureIntervals(readings: readonly PressureReading[]): PressureInterval[] {
  const intervals: PressureInterval[] = [];
  let start = readings[0];
  for (const end of readings.slice(1)) {
    const durationMs = end.instantMs - start.instantMs;
    if (durationMs < MIN_INTERVAL_MS) continue;
    if (durationMs <= MAX_INTERVAL_MS) {
      const change = ((end.pressureHpa - start.pressureHpa) * TREND_PERIOD_MS) / durationMs;
      intervals.push({
        startMs: start.instantMs,
        endMs: end.instantMs,
        endEntryId: end.id,
        changeHpaPer3Hours: Number(change.toFixed(CHANGE_FRACTION_DIGITS)),
      });
    }
    start = end;
  }
  return intervals;
}

/** Maps the id of each weather entry that ends an interval to the trend of that interval. */
export function getPressureTrendsByEntryId(timeline: Timeline): Map<string, PressureTrend> {
  const readings = listPressureReadings(timeline);
  return new Map(
    listPressureIntervals(readings).map(({ endEntryId, changeHpaPer3Hours }) => [
      endEntryId,
      getPressureTrend(changeHpaPer3Hours),
    ]),
  );
}

export interface LatestPressure {
  pressureHpa: number;
  trend: PressureTrend | null;
}

/** A reading within MIN_INTERVAL_MS of the previous one ends no interval, and keeps its trend. */
export function getLatestPressure(timeline: Timeline): LatestPressure | null {
  const readings = listPressureReadings(timeline);
  const latestReading = readings.at(-1);
  if (!latestReading) return null;

  const trendsByEntryId = getPressureTrendsByEntryId(timeline);
  const recentTrends = readings
    .filter(({ instantMs }) => latestReading.instantMs - instantMs < MIN_INTERVAL_MS)
    .flatMap(({ id }) => trendsByEntryId.get(id) ?? []);
  return { pressureHpa: latestReading.pressureHpa, trend: recentTrends.at(-1) ?? null };
}
