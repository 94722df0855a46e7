/** ISO 8601 in whole seconds with the UTC offset of recording: `2027-06-01T15:00:00+02:00`. */
export type Timestamp = string;

/** A date and time without an offset, in whole minutes: `2027-06-01T15:00`. */
export type WallClockTime = string;

/** A calendar date: `2027-06-01`. */
export type LocalDate = string;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/;
const OFFSET_START_INDEX = 'YYYY-MM-DDThh:mm:ss'.length;

export function isTimestamp(text: string): boolean {
  if (!TIMESTAMP_PATTERN.test(text) || Number.isNaN(getInstantMs(text))) return false;
  // Date.parse rolls 30 February over into March; a round trip detects that.
  return addMilliseconds(text, 0) === text;
}

/** Milliseconds since the epoch. Use it for ordering and durations; never compare the strings. */
export function getInstantMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function isAfter(timestamp: Timestamp, otherTimestamp: Timestamp): boolean {
  return getInstantMs(timestamp) > getInstantMs(otherTimestamp);
}

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

export function getWallClockTime(timestamp: Timestamp): WallClockTime {
  return timestamp.slice(0, 'YYYY-MM-DDThh:mm'.length);
}

/** Returns `wallClockTime` at the UTC offset of `timestamp`. */
export function replaceWallClockTime(
  timestamp: Timestamp,
  wallClockTime: WallClockTime,
): Timestamp {
  return `${wallClockTime}:00${timestamp.slice(OFFSET_START_INDEX)}`;
}

/** Keeps the UTC offset of `timestamp` and truncates the result to whole seconds. */
export function addMilliseconds(timestamp: Timestamp, durationMs: number): Timestamp {
  const wallClockMs = Date.parse(`${timestamp.slice(0, OFFSET_START_INDEX)}Z`) + durationMs;
  const dateTime = new Date(wallClockMs).toISOString().slice(0, OFFSET_START_INDEX);
  return dateTime + timestamp.slice(OFFSET_START_INDEX);
}
