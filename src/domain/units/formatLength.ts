import { formatDecimal } from '../numbers/formatDecimal';
import { FEET_PER_METRE, type LengthUnit } from './units';

/** A depth or distance without its symbol: "36.0" in metres, "8" or "8.5" in feet. */
export function formatLengthMagnitude(lengthM: number, unit: LengthUnit): string {
  return unit === 'm' ? lengthM.toFixed(1) : formatDecimal(lengthM * FEET_PER_METRE, 1);
}

/** A depth or distance: "36.0 m", "8 ft". */
export function formatLength(lengthM: number, unit: LengthUnit): string {
  return `${formatLengthMagnitude(lengthM, unit)} ${unit}`;
}

/** "2.4 m", or "≈ 2.4 m" when `isApproximate`. */
export function formatDepth(depthM: number, isApproximate: boolean, unit: LengthUnit): string {
  const depth = formatLength(depthM, unit);
  return isApproximate ? `≈ ${depth}` : depth;
}
