import { convertToPoint, type Point, type PolarPosition } from '../geometry/position';
import { getRange } from '../numbers/range';
import { LENGTH_DISPLAY_UNITS, type LengthUnit } from '../units/units';
import type { Swim } from '../venues/swim';

export const SWIM_POINT: Point = { xM: 0, yM: 0 };

const MIN_HALF_ANGLE_DEG = 20;
const EMPTY_SWIM_WRAPS = 20;
const RADIAL_MARGIN_M = 5;
const ARC_SEGMENT_COUNT = 24;
const MAX_RING_COUNT = 7;
const RING_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];

/** The fan of water that a map shows. It always contains the landmark line. */
export interface Sector {
  minAngleDeg: number;
  maxAngleDeg: number;
  radiusM: number;
}

export interface DistanceRing {
  label: string;
  radiusM: number;
  /** From left to right. */
  points: Point[];
}

export function getSector(positions: readonly PolarPosition[], wrapLengthM: number): Sector {
  const angleRange = getRange([
    -MIN_HALF_ANGLE_DEG,
    MIN_HALF_ANGLE_DEG,
    ...positions.map(({ angleDeg }) => angleDeg),
  ]);
  const maxWraps =
    positions.length > 0 ? Math.max(...positions.map(({ wraps }) => wraps)) : EMPTY_SWIM_WRAPS;
  return {
    minAngleDeg: angleRange.min,
    maxAngleDeg: angleRange.max,
    radiusM: maxWraps * wrapLengthM + RADIAL_MARGIN_M,
  };
}

export function listArcPoints({ minAngleDeg, maxAngleDeg, radiusM }: Sector): Point[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleDeg = minAngleDeg + ((maxAngleDeg - minAngleDeg) * index) / ARC_SEGMENT_COUNT;
    return convertToPoint({ angleDeg, wraps: 1 }, radiusM);
  });
}

/** The arc of a ring, which extends past `sector` so that its label is clear of the relief. */
export function getRingSector(sector: Sector, radiusM: number): Sector {
  const overhangDeg = Math.min(25, (5 * sector.radiusM) / radiusM);
  return {
    minAngleDeg: Math.max(-90, sector.minAngleDeg - overhangDeg),
    maxAngleDeg: Math.min(90, sector.maxAngleDeg + overhangDeg),
    radiusM,
  };
}

/** Rings at round distances, in wraps or in `lengthUnit` according to `swim.distanceMode`. */
export function listDistanceRings(
  sector: Sector,
  swim: Pick<Swim, 'wrapLengthM' | 'distanceMode'>,
  lengthUnit: LengthUnit,
): DistanceRing[] {
  const metresPerUnit =
    swim.distanceMode === 'wraps' ? swim.wrapLengthM : 1 / LENGTH_DISPLAY_UNITS[lengthUnit].factor;
  const maxDistance = sector.radiusM / metresPerUnit;
  const interval =
    RING_INTERVALS.find((candidate) => maxDistance / candidate < MAX_RING_COUNT) ?? maxDistance;
  return Array.from({ length: Math.floor(maxDistance / interval) }, (_, index) => {
    const distance = (index + 1) * interval;
    const radiusM = distance * metresPerUnit;
    return {
      label: String(distance),
      radiusM,
      points: listArcPoints(getRingSector(sector, radiusM)),
    };
  });
}
