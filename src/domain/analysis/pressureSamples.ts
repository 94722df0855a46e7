import { getSessionEndMs, type Session } from '../session/session';
import { MS_PER_HOUR } from '../time/timestamp';
import {
  getPressureTrend,
  listPressureIntervals,
  type PressureReading,
  type PressureTrend,
} from '../weather/pressureTrend';
import { getInstantRangeMs, getOverlapMs, type DateRange } from './dateRange';

/** How long the trend of a session's last interval is assumed to continue. */
const TREND_EXTENSION_MS = 3 * MS_PER_HOUR;

export interface SessionObservations extends Pick<Session, 'id' | 'startAt' | 'endAt'> {
  /** All of the session's readings, oldest first. */
  pressureReadings: PressureReading[];
  /** The session's catches in the analysed date range. */
  catches: { id: string; instantMs: number }[];
}

export interface PressureSample {
  changeHpaPer3Hours: number;
  trend: PressureTrend;
  durationMs: number;
  catchIds: string[];
}

/**
 * One sample for each pressure interval of `session` that overlaps `dateRange`.
 * A catch at the instant where two intervals meet belongs to the later one.
 */
export function listPressureSamples(
  session: SessionObservations,
  dateRange: DateRange | null,
  nowMs: number,
): PressureSample[] {
  const intervals = listPressureIntervals(session.pressureReadings);
  const rangeMs = getInstantRangeMs(dateRange, session);
  return intervals
    .map(({ startMs, endMs: readingMs, changeHpaPer3Hours }, index) => {
      const nextInterval = intervals.at(index + 1);
      const endMs = nextInterval
        ? readingMs
        : Math.min(readingMs + TREND_EXTENSION_MS, getSessionEndMs(session, nowMs));
      const catches = session.catches.filter(
        ({ instantMs }) =>
          instantMs >= startMs && instantMs <= endMs && instantMs !== nextInterval?.startMs,
      );
      return {
        changeHpaPer3Hours,
        trend: getPressureTrend(changeHpaPer3Hours),
        durationMs: getOverlapMs(startMs, endMs, rangeMs),
        catchIds: catches.map(({ id }) => id),
      };
    })
    .filter(({ durationMs, catchIds }) => durationMs > 0 || catchIds.length > 0);
}
