import type { Range } from '../numbers/range';

export const ANGLE_RANGE_DEG: Range = { min: -90, max: 90 };
export const WRAPS_RANGE: Range = { min: 0.5, max: 60 };

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position as it is stored. `angleDeg` is 0 at the landmark and negative to its left. */
export interface PolarPosition {
  angleDeg: number;
  wraps: number;
}

/** Cartesian metres with the swim at the origin and the landmark along +y. */
export interface Point {
  xM: number;
  yM: number;
}

export function convertToPoint({ angleDeg, wraps }: PolarPosition, wrapLengthM: number): Point {
  const distanceM = wraps * wrapLengthM;
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return { xM: distanceM * Math.sin(angleRad), yM: distanceM * Math.cos(angleRad) };
}

/** The result is not clamped to ANGLE_RANGE_DEG or WRAPS_RANGE. */
export function convertToPolarPosition({ xM, yM }: Point, wrapLengthM: number): PolarPosition {
  return {
    angleDeg: Math.atan2(xM, yM) / RADIANS_PER_DEGREE,
    wraps: Math.hypot(xM, yM) / wrapLengthM,
  };
}

export function getDistanceM(first: Point, second: Point): number {
  const offsetXM = first.xM - second.xM;
  const offsetYM = first.yM - second.yM;
  return Math.sqrt(offsetXM * offsetXM + offsetYM * offsetYM);
}
