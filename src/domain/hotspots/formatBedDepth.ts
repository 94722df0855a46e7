import { formatDepth } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import type { BedSample } from './createBedSampler';

/** "1.6 m", "≈ 1.6 m" or "Not plumbed". */
export function formatBedDepth(
  { depthM, isApproximate }: BedSample,
  lengthUnit: LengthUnit,
): string {
  return depthM === null ? 'Not plumbed' : formatDepth(depthM, isApproximate, lengthUnit);
}
