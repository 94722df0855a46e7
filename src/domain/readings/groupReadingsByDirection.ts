import { groupBy } from '../collections/groupBy';
import type { Reading } from './reading';

interface DirectionGroup {
  angleDeg: number;
  readings: Reading[];
}

/** The groups run from left to right, and the readings of each from near to far. */
export function groupReadingsByDirection(readings: readonly Reading[]): DirectionGroup[] {
  const sortedReadings = [...readings].sort(
    (first, second) => first.angleDeg - second.angleDeg || first.wraps - second.wraps,
  );
  const readingsByAngle = groupBy(sortedReadings, ({ angleDeg }) => angleDeg);
  return [...readingsByAngle].map(([angleDeg, group]) => ({ angleDeg, readings: group }));
}
