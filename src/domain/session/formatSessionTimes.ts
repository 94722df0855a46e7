import { formatClockTime, formatDate, formatDay, formatWeekdayAndTime } from '../time/formatTime';
import { getLocalDate, type Timestamp } from '../time/timestamp';
import type { SessionTimes } from './session';

/** "Sat 12 Oct" for one day, "12 Oct – 14 Oct" for several. */
export function formatSessionDates({ startAt, endAt }: SessionTimes, now: Timestamp): string {
  if (endAt === null || getLocalDate(startAt) === getLocalDate(endAt))
    return formatDay(startAt, now);
  // Passing endAt as the reference omits the start's year when the end has the same one.
  return `${formatDate(startAt, endAt)} – ${formatDate(endAt, now)}`;
}

/** "09:00 – 17:30" for one day, "Fri 18:00 – Sun 10:00" for several. */
export function formatSessionTimes({ startAt, endAt }: SessionTimes): string {
  if (endAt === null) return `Since ${formatWeekdayAndTime(startAt)}`;
  const isOneDay = getLocalDate(startAt) === getLocalDate(endAt);
  return [startAt, endAt].map(isOneDay ? formatClockTime : formatWeekdayAndTime).join(' – ');
}
