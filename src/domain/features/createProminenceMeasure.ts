import type { Sample } from './createSamples';
import { NEIGHBOURHOOD_RADIUS_M, NOISE_TOLERANCE_M } from './reliefFeature';

/** A cross product within this of 0 is collinear, as those along one cast line are. */
const COLLINEARITY_TOLERANCE = 1e-6;
const MAX_SQUARED_DISTANCE_M2 = NEIGHBOURHOOD_RADIUS_M ** 2;

/** Returns the prominence of `samples[index]` in metres, or 0 when it is within the noise. */
export type ProminenceMeasure = (index: number, excludedIndices?: ReadonlySet<number>) => number;

/**
 * The prominence of a sample is the largest h for which it lies in the convex hull of the nearby
 * samples whose `elevationsM` are at least h lower.
 *
 * It must do so in Cartesian coordinates, which no straight slope or step allows, and in polar
 * coordinates, which no slope or step around the swim allows. This holds for any cast pattern.
 */
export function createProminenceMeasure(
  samples: readonly Sample[],
  elevationsM: readonly number[],
): ProminenceMeasure {
  const ascendingIndices = [...samples.keys()].sort((a, b) => elevationsM[a] - elevationsM[b]);
  const xsM = samples.map(({ xM }) => xM);
  const ysM = samples.map(({ yM }) => yM);
  const anglesDeg = samples.map(({ angleDeg }) => angleDeg);
  const wrapCounts = samples.map(({ wraps }) => wraps);

  /** Widens a cone from `index` to hold `otherIndices`, lowest first, until it spans half a turn. */
  function measureInPlane(index: number, otherIndices: number[], xs: number[], ys: number[]) {
    const maxElevationM = elevationsM[index] - NOISE_TOLERANCE_M;
    let left: { x: number; y: number } | undefined;
    let right: typeof left;
    for (const otherIndex of otherIndices) {
      if (elevationsM[otherIndex] > maxElevationM) break;
      const deltaXM = xsM[otherIndex] - xsM[index];
      const deltaYM = ysM[otherIndex] - ysM[index];
      if (deltaXM * deltaXM + deltaYM * deltaYM > MAX_SQUARED_DISTANCE_M2) continue;

      const x = xs[otherIndex] - xs[index];
      const y = ys[otherIndex] - ys[index];
      left ??= { x, y };
      right ??= left;
      const pastLeft = left.x * y - left.y * x;
      const pastRight = right.y * x - right.x * y;
      const isOppositeToCone =
        pastLeft >= -COLLINEARITY_TOLERANCE &&
        pastRight >= -COLLINEARITY_TOLERANCE &&
        (left.x * x + left.y * y < 0 || right.x * x + right.y * y < 0);
      if (isOppositeToCone) return elevationsM[index] - elevationsM[otherIndex];
      if (pastLeft > 0) left = { x, y };
      else if (pastRight > 0) right = { x, y };
    }
    return 0;
  }

  return (index, excludedIndices) => {
    const otherIndices = excludedIndices
      ? ascendingIndices.filter((otherIndex) => !excludedIndices.has(otherIndex))
      : ascendingIndices;
    const cartesianProminenceM = measureInPlane(index, otherIndices, xsM, ysM);
    if (cartesianProminenceM === 0) return 0;
    return Math.min(
      cartesianProminenceM,
      measureInPlane(index, otherIndices, anglesDeg, wrapCounts),
    );
  };
}
