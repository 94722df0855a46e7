import { formatLength } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import type { Reading } from './reading';

/** "2.4 m", or "≈ 2.4 m" for a count-down reading. */
export function formatReadingDepth(
  reading: Pick<Reading, 'depthM' | 'sinkDurationSeconds'>,
  lengthUnit: LengthUnit,
): string {
  const depth = formatLength(reading.depthM, lengthUnit);
  return reading.sinkDurationSeconds === null ? depth : `≈ ${depth}`;
}
