import { applyDeviceUtcOffset } from '../../src/services/applyDeviceUtcOffset';
import { getLondonTimestamp } from '../fakes/getLondonTimestamp';

const londonClock = { getTimestamp: getLondonTimestamp };

it.each([
  ['2027-06-12T09:00:00Z', '2027-06-12T09:00:00+01:00'],
  ['2027-10-31T09:00:00+01:00', '2027-10-31T09:00:00Z'],
  ['2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00Z'],
])('maps %s to %s on a device in Britain', (timestamp, expectedTimestamp) => {
  expect(applyDeviceUtcOffset(londonClock, timestamp)).toBe(expectedTimestamp);
});
