import { applyDeviceUtcOffset } from '../../src/services/applyDeviceUtcOffset';
import { createFakeClock } from '../fakes/createFakeClock';

const SUMMER_TIME_END_MS = Date.parse('2027-10-31T01:00:00Z');
const summerClock = createFakeClock('2027-06-01T12:00:00+01:00');
const winterClock = createFakeClock('2027-12-01T12:00:00Z');
const londonClock = {
  getTimestamp: (instantMs) =>
    (instantMs < SUMMER_TIME_END_MS ? summerClock : winterClock).getTimestamp(instantMs),
};

it.each([
  ['2027-06-12T09:00:00Z', '2027-06-12T09:00:00+01:00'],
  ['2027-10-31T09:00:00+01:00', '2027-10-31T09:00:00Z'],
  ['2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00Z'],
])('maps %s to %s on a device in Britain', (timestamp, expectedTimestamp) => {
  expect(applyDeviceUtcOffset(londonClock, timestamp)).toBe(expectedTimestamp);
});
