import { getRange } from '../numbers/range';
import { formatCount } from '../text/formatCount';
import { formatLength } from '../units/formatLength';
import type { LengthUnit } from '../units/units';

/** The text alternative of a map: "50 readings from 1.2 m to 4.4 m deep, 2 hotspots". */
export function describeMap(
  readings: readonly { depthM: number }[],
  hotspotCount: number,
  lengthUnit: LengthUnit,
): string {
  const hotspots = formatCount(hotspotCount, 'hotspot');
  if (readings.length === 0) return `no readings, ${hotspots}`;
  const { min, max } = getRange(readings.map(({ depthM }) => depthM));
  const depths = `from ${formatLength(min, lengthUnit)} to ${formatLength(max, lengthUnit)} deep`;
  return `${formatCount(readings.length, 'reading')} ${depths}, ${hotspots}`;
}
