import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatClockTime, formatDate, formatDay, formatDayAndTime } from '../time/formatTime';
import { getLocalDate, type Timestamp } from '../time/timestamp';
import type { Session } from './session';

type SessionTimes = Pick<Session, 'startAt' | 'endAt'>;

/** "Sat 12 Oct" for one day, "12 Oct – 14 Oct" for several. */
export function formatSessionDates({ startAt, endAt }: SessionTimes, now: Timestamp): string {
  if (endAt === null || getLocalDate(startAt) === getLocalDate(endAt))
    return formatDay(startAt, now);
  // Passing endAt as the reference omits the start's year when the end has the same one.
  return `${formatDate(startAt, endAt)} – ${formatDate(endAt, now)}`;
}

/** "Sat 12 Oct, 09:00 – 17:30", with the day repeated when the end is on another one. */
export function formatSessionTimes({ startAt, endAt }: SessionTimes, now: Timestamp): string {
  const start = formatDayAndTime(startAt, now);
  if (endAt === null) return `${start} – now`;
  const isOneDay = getLocalDate(startAt) === getLocalDate(endAt);
  return `${start} – ${isOneDay ? formatClockTime(endAt) : formatDayAndTime(endAt, now)}`;
}

/** "October 2027" */
export function formatMonth(timestamp: Timestamp): string {
  return format(parseISO(getLocalDate(timestamp)), 'MMMM yyyy');
}
