import { addMilliseconds, getInstantMs, type Timestamp } from '../../src/domain/time/timestamp';

/** A stopped clock. The UTC offset of its timestamp acts as the device's time zone. */
export function createFakeClock(initialTimestamp: Timestamp) {
  let timestamp = initialTimestamp;
  const getTimeMs = () => getInstantMs(timestamp);
  return {
    getTimeMs,
    getTimestamp: (instantMs = getTimeMs()) => addMilliseconds(timestamp, instantMs - getTimeMs()),
    setTimestamp(nextTimestamp: Timestamp) {
      timestamp = nextTimestamp;
    },
  };
}
