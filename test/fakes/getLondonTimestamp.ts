import { createFakeClock } from './createFakeClock';

const SUMMER_TIME_END_MS = Date.parse('2027-10-31T01:00:00Z');
const summerClock = createFakeClock('2027-06-01T12:00:00+01:00');
const winterClock = createFakeClock('2027-12-01T12:00:00Z');

/** `Clock.getTimestamp` of a device in Britain in December 2027. */
export function getLondonTimestamp(instantMs = winterClock.getTimeMs()) {
  return (instantMs < SUMMER_TIME_END_MS ? summerClock : winterClock).getTimestamp(instantMs);
}
