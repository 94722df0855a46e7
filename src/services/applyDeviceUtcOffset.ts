import {
  getInstantMs,
  getWallClockTime,
  replaceWallClockTime,
  type Timestamp,
} from '../domain/time/timestamp';
import type { Clock } from './Clock';

/** Keeps the wall-clock time of `timestamp`, at the UTC offset that the device's zone had then. */
export function applyDeviceUtcOffset(clock: Clock, timestamp: Timestamp): Timestamp {
  const applyOffsetAt = (estimate: Timestamp) =>
    replaceWallClockTime(clock.getTimestamp(getInstantMs(estimate)), getWallClockTime(timestamp));
  // The instant of `timestamp` can lie on the other side of a clock change; the second pass cannot.
  return applyOffsetAt(applyOffsetAt(timestamp));
}
