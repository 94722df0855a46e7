import { getSessionEndMs, type SessionTimes } from '../session/session';
import { formatDateAndTime } from '../time/formatTime';
import {
  addMilliseconds,
  getInstantMs,
  isAfter,
  MS_PER_MINUTE,
  type Timestamp,
} from '../time/timestamp';

/**
 * Returns `now`, or the session's start when the device clock has been set back before it.
 * Use it for the time of an entry that is logged in an active session.
 */
export function getCurrentEntryTime(session: SessionTimes, now: Timestamp): Timestamp {
  return isAfter(session.startAt, now) ? session.startAt : now;
}

/**
 * The picker has whole minutes and `startAt` has seconds, so a time picked in the session's first
 * minute precedes the start. This moves such a time to the start.
 */
export function snapToSessionStart(at: Timestamp, session: SessionTimes): Timestamp {
  const leadMs = getInstantMs(session.startAt) - getInstantMs(at);
  return leadMs > 0 && leadMs < MS_PER_MINUTE ? addMilliseconds(at, leadMs) : at;
}

/** Returns the message for an `at` outside `session` or after `now`, otherwise null. */
export function getEntryTimeError(
  at: Timestamp,
  session: SessionTimes | null,
  now: Timestamp,
): string | null {
  if (session === null) return isAfter(at, now) ? 'The time cannot be in the future' : null;

  const atMs = getInstantMs(at);
  const endMs = getSessionEndMs(session, getInstantMs(getCurrentEntryTime(session, now)));
  if (atMs >= getInstantMs(session.startAt) && atMs <= endMs) return null;

  const end = session.endAt === null ? 'now' : formatDateAndTime(session.endAt, now);
  return `Choose a time between ${formatDateAndTime(session.startAt, now)} and ${end}`;
}
