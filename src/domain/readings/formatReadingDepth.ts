import { formatDepth } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import type { Reading } from './reading';

/** "2.4 m", or "≈ 2.4 m" for a count-down reading. */
export function formatReadingDepth(
  reading: Pick<Reading, 'depthM' | 'sinkDurationSeconds'>,
  lengthUnit: LengthUnit,
): string {
  return formatDepth(reading.depthM, reading.sinkDurationSeconds !== null, lengthUnit);
}
