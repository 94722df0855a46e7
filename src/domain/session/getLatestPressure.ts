import type { Timeline } from '../entries/timeline';
import { getInstantMs, MS_PER_HOUR } from '../time/timestamp';
import { getPressureTrendsByEntryId, type PressureTrend } from '../weather/pressureTrend';

export interface LatestPressure {
  pressureHpa: number;
  trend: PressureTrend | null;
}

/** A reading within an hour of the previous one ends no interval, and keeps the previous trend. */
export function getLatestPressure(timeline: Timeline): LatestPressure | null {
  const readings = timeline.flatMap((entry) =>
    entry.kind === 'weather' && entry.pressureHpa !== null
      ? [{ id: entry.id, instantMs: getInstantMs(entry.at), pressureHpa: entry.pressureHpa }]
      : [],
  );
  const latestReading = readings.at(-1);
  if (!latestReading) return null;

  const trendsByEntryId = getPressureTrendsByEntryId(timeline);
  const recentTrends = readings
    .filter(({ instantMs }) => latestReading.instantMs - instantMs < MS_PER_HOUR)
    .flatMap(({ id }) => trendsByEntryId.get(id) ?? []);
  return { pressureHpa: latestReading.pressureHpa, trend: recentTrends.at(-1) ?? null };
}
