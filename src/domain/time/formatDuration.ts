import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from './timestamp';

/** A negative `durationMs`, which a clock correction can cause, counts as zero. */
function splitDuration(durationMs: number) {
  const clampedMs = Math.max(0, durationMs);
  return {
    hours: Math.floor(clampedMs / MS_PER_HOUR),
    minutes: Math.floor((clampedMs % MS_PER_HOUR) / MS_PER_MINUTE),
    seconds: Math.floor((clampedMs % MS_PER_MINUTE) / MS_PER_SECOND),
  };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "14 h 32 min", "48 h" or "5 min". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "14:32:08"; the hours continue past 24. */
export function formatHoursMinutesSeconds(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return [hours, minutes, seconds].map(padDigits).join(':');
}

/** "3:10" for 3 hours 10 minutes. */
export function formatHoursMinutes(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return `${hours}:${padDigits(minutes)}`;
}

/** "4:05" for 4 minutes 5 seconds; the minutes continue past 60. */
export function formatMinutesSeconds(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return `${hours * 60 + minutes}:${padDigits(seconds)}`;
}
