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
  const groups: DirectionGroup[] = [];
  for (const reading of sortedReadings) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.angleDeg === reading.angleDeg) lastGroup.readings.push(reading);
    else groups.push({ angleDeg: reading.angleDeg, readings: [reading] });
  }
  return groups;
}
