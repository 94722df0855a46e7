import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getLocalDate, getWallClockTime, type LocalDate, type Timestamp } from './timestamp';

// These functions show the recorded wall-clock time, whatever the device's time zone is.

function parseCalendarDate(time: Timestamp | LocalDate): Date {
  return parseISO(getLocalDate(time));
}

/** "15:00" */
export function formatClockTime(timestamp: Timestamp): string {
  return getWallClockTime(timestamp).slice(-'hh:mm'.length);
}

/** "12 Oct", with the year appended unless it is the year of `now`. */
export function formatDate(time: Timestamp | LocalDate, now?: Timestamp): string {
  const isCurrentYear = now?.slice(0, 4) === time.slice(0, 4);
  return format(parseCalendarDate(time), isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or "Sat 12 Oct". */
export function formatDay(time: Timestamp | LocalDate, now: Timestamp): string {
  const date = parseCalendarDate(time);
  const ageDays = differenceInCalendarDays(parseCalendarDate(now), date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return `${format(date, 'EEE')} ${formatDate(time, now)}`;
}

/** "Today, 15:00" or "Sat 12 Oct, 15:00". */
export function formatDayAndTime(timestamp: Timestamp, now: Timestamp): string {
  return `${formatDay(timestamp, now)}, ${formatClockTime(timestamp)}`;
}

/** "12 Oct 15:00", with the year unless it is the year of `now`. */
export function formatDateAndTime(timestamp: Timestamp, now: Timestamp): string {
  return `${formatDate(timestamp, now)} ${formatClockTime(timestamp)}`;
}

/** "12 Oct 2027, 15:00" */
export function formatFullDateAndTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatClockTime(timestamp)}`;
}

/** "Sat 15:00" */
export function formatWeekdayAndTime(timestamp: Timestamp): string {
  return `${format(parseCalendarDate(timestamp), 'EEE')} ${formatClockTime(timestamp)}`;
}

/** "October 2027" */
export function formatMonth(timestamp: Timestamp): string {
  return format(parseCalendarDate(timestamp), 'MMMM yyyy');
}
