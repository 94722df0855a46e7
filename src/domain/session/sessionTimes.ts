import type { Timeline } from '../entries/timeline';
import { formatDateAndTime } from '../time/formatTime';
import {
  getInstantMs,
  isAfter,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Timestamp,
} from '../time/timestamp';
import type { Session, SessionTimes } from './session';

const RESUME_WINDOW_MS = 12 * MS_PER_HOUR;

/** Returns `now`, unless the device clock has been set back before the start or the last entry. */
export function getCurrentEndTime(
  startAt: Timestamp,
  timeline: Timeline,
  now: Timestamp,
): Timestamp {
  const minEndAt = timeline.at(-1)?.at ?? startAt;
  return isAfter(minEndAt, now) ? minEndAt : now;
}

/**
 * The picker has whole minutes and an entry has seconds, so an `endAt` picked in the minute of the
 * last entry precedes that entry. This moves such an `endAt` to the entry.
 */
export function snapToLastEntry(endAt: Timestamp, timeline: Timeline): Timestamp {
  const lastEntryAt = timeline.at(-1)?.at ?? endAt;
  const leadMs = getInstantMs(lastEntryAt) - getInstantMs(endAt);
  return leadMs > 0 && leadMs < MS_PER_MINUTE ? lastEntryAt : endAt;
}

/** Returns the message for a `startAt` after `now` or after the first entry, otherwise null. */
export function getStartTimeError(
  startAt: Timestamp,
  timeline: Timeline,
  now: Timestamp,
): string | null {
  if (isAfter(startAt, now)) return 'The start cannot be in the future';
  const firstEntry = timeline.at(0);
  if (!firstEntry || !isAfter(startAt, firstEntry.at)) return null;
  return `Start no later than your first entry, ${formatDateAndTime(firstEntry.at, now)}`;
}

/** Returns the message for an invalid `endAt` of an ended session, otherwise null. */
export function getEndTimeError(
  { startAt, endAt }: SessionTimes,
  timeline: Timeline,
  now: Timestamp,
): string | null {
  if (endAt === null) return 'Choose the time';
  if (isAfter(endAt, now)) return 'The end cannot be in the future';
  const lastEntry = timeline.at(-1);
  if (lastEntry && isAfter(lastEntry.at, endAt)) {
    return `End no earlier than your last entry, ${formatDateAndTime(lastEntry.at, now)}`;
  }
  return isAfter(startAt, endAt) ? 'The end cannot be before the start' : null;
}

/** Returns null, which means `startAt`, when an edit has left `matchStartAt` outside the session. */
export function getValidMatchStartAt({
  startAt,
  endAt,
  matchStartAt,
}: Pick<Session, 'startAt' | 'endAt' | 'matchStartAt'>): Timestamp | null {
  if (matchStartAt === null || isAfter(startAt, matchStartAt)) return null;
  return endAt !== null && isAfter(matchStartAt, endAt) ? null : matchStartAt;
}

export function isWithinResumeWindow(endAt: Timestamp, nowMs: number): boolean {
  return nowMs - getInstantMs(endAt) <= RESUME_WINDOW_MS;
}
