import { formatDecimal } from '../numbers/formatDecimal';
import { formatCount } from '../text/formatCount';
import { formatLength } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import type { Swim } from '../venues/swim';

export function formatSide(angleDeg: number): string {
  if (angleDeg === 0) return 'ahead';
  return angleDeg < 0 ? 'left' : 'right';
}

/** The angle without its side: "15°". */
export function formatAngleMagnitude(angleDeg: number): string {
  return `${formatDecimal(Math.abs(angleDeg), 1)}°`;
}

/** "15° right", "10° left" or "0° ahead". */
export function formatDirection(angleDeg: number): string {
  return `${formatAngleMagnitude(angleDeg)} ${formatSide(angleDeg)}`;
}

/** The wrap count without its unit: "17.25". */
export function formatWrapsMagnitude(wraps: number): string {
  return formatDecimal(wraps, 2);
}

/** "17.25 wraps" or "1 wrap". */
export function formatWraps(wraps: number): string {
  return formatCount(Number(formatWrapsMagnitude(wraps)), 'wrap');
}

/** "17 wraps" or "61.2 m", according to `swim.distanceMode`. */
export function formatDistance(
  wraps: number,
  swim: Pick<Swim, 'wrapLengthM' | 'distanceMode'>,
  lengthUnit: LengthUnit,
): string {
  return swim.distanceMode === 'wraps'
    ? formatWraps(wraps)
    : formatLength(wraps * swim.wrapLengthM, lengthUnit);
}
