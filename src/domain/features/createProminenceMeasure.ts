import type { Sample } from './createSamples';
import { NEIGHBOURHOOD_RADIUS_M, NOISE_TOLERANCE_M } from './reliefFeature';

/** Slightly under π, so that two samples on one cast line enclose those between them. */
const ENCLOSING_SPAN_RAD = Math.PI - 1e-6;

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
  const maxSquaredDistanceM2 = NEIGHBOURHOOD_RADIUS_M ** 2;

  /** Adds `otherIndices`, lowest first, until their bearings from `index` span half a turn. */
  function measureInPlane(index: number, otherIndices: number[], xs: number[], ys: number[]) {
    const maxElevationM = elevationsM[index] - NOISE_TOLERANCE_M;
    let firstBearingRad: number | null = null;
    let minOffsetRad = 0;
    let maxOffsetRad = 0;
    for (const otherIndex of otherIndices) {
      if (elevationsM[otherIndex] > maxElevationM) break;
      const deltaXM = xsM[otherIndex] - xsM[index];
      const deltaYM = ysM[otherIndex] - ysM[index];
      if (deltaXM * deltaXM + deltaYM * deltaYM > maxSquaredDistanceM2) continue;

      const bearingRad = Math.atan2(ys[otherIndex] - ys[index], xs[otherIndex] - xs[index]);
      firstBearingRad ??= bearingRad;
      let offsetRad = bearingRad - firstBearingRad;
      if (offsetRad > Math.PI) offsetRad -= 2 * Math.PI;
      else if (offsetRad < -Math.PI) offsetRad += 2 * Math.PI;
      if (offsetRad < minOffsetRad) minOffsetRad = offsetRad;
      else if (offsetRad > maxOffsetRad) maxOffsetRad = offsetRad;
      if (maxOffsetRad - minOffsetRad >= ENCLOSING_SPAN_RAD) {
        return elevationsM[index] - elevationsM[otherIndex];
      }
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
