import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { sub } from 'date-fns/sub';

import type { Range } from '../numbers/range';
import type { SessionTimes } from '../session/session';
import {
  getInstantMs,
  getLocalDate,
  MS_PER_DAY,
  replaceWallClockTime,
  type LocalDate,
  type Timestamp,
} from '../time/timestamp';

/** Both dates are included. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const PERIOD_PRESETS = [
  'all_time',
  'today',
  'last_7_days',
  'last_30_days',
  'last_12_months',
  'this_year',
  'last_year',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A preset moves with the current date; a custom range is fixed. */
export type Period = PeriodPreset | DateRange;

function getTrailingRange(
  today: LocalDate,
  duration: { days?: number; months?: number },
): DateRange {
  const firstDay = addDays(sub(parseISO(today), duration), 1);
  return { firstDate: formatISO(firstDay, { representation: 'date' }), lastDate: today };
}

function getYearRange(year: number): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

/** Returns null for `all_time`. */
export function getDateRange(period: Period, now: Timestamp): DateRange | null {
  const today = getLocalDate(now);
  switch (period) {
    case 'all_time':
      return null;
    case 'today':
      return { firstDate: today, lastDate: today };
    case 'last_7_days':
      return getTrailingRange(today, { days: 7 });
    case 'last_30_days':
      return getTrailingRange(today, { days: 30 });
    case 'last_12_months':
      return getTrailingRange(today, { months: 12 });
    case 'this_year':
      return getYearRange(parseISO(today).getFullYear());
    case 'last_year':
      return getYearRange(parseISO(today).getFullYear() - 1);
    default:
      return period;
  }
}

/** Compares the recorded local date of `timestamp`. */
export function isInDateRange(timestamp: Timestamp, dateRange: DateRange | null): boolean {
  const date = getLocalDate(timestamp);
  return dateRange === null || (date >= dateRange.firstDate && date <= dateRange.lastDate);
}

/** The instants at which `dateRange` starts and ends, at the UTC offsets that `session` recorded. */
export function getInstantRangeMs(
  dateRange: DateRange | null,
  { startAt, endAt }: SessionTimes,
): Range {
  if (dateRange === null) return { min: -Infinity, max: Infinity };
  const getMidnightMs = (date: LocalDate, offsetSource: Timestamp) =>
    getInstantMs(replaceWallClockTime(offsetSource, `${date}T00:00`));
  return {
    min: getMidnightMs(dateRange.firstDate, startAt),
    max: getMidnightMs(dateRange.lastDate, endAt ?? startAt) + MS_PER_DAY,
  };
}

/** The duration of the part of `startMs`–`endMs` that lies in `rangeMs`. */
export function getOverlapMs(startMs: number, endMs: number, rangeMs: Range): number {
  return Math.max(0, Math.min(endMs, rangeMs.max) - Math.max(startMs, rangeMs.min));
}
