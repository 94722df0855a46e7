import type { Computation } from '../computation/Computation';
import { getDistanceM, type Point } from '../geometry/position';
import { clampToRange, getRange } from '../numbers/range';
import { findNearestSamples } from './findNearestSamples';
import { listCellCentres, SEARCH_RADIUS_M, type DepthSample, type GridLayout } from './grid';

const NEIGHBOUR_COUNT = 12;
/** Models casting error, and keeps the system positive definite for nearly coincident samples. */
const NUGGET_M = 0.5;
const RADIUS_TOLERANCE_M = 1e-6;

/** Averages casts at one position, which would otherwise fill a neighbourhood by themselves. */
function mergeCoincidentSamples(samples: readonly DepthSample[]): DepthSample[] {
  const groups = new Map<string, DepthSample & { count: number }>();
  for (const { xM, yM, depthM } of samples) {
    const key = `${Math.round(xM * 100)},${Math.round(yM * 100)}`;
    const group = groups.get(key) ?? { xM, yM, depthM, count: 0 };
    group.count++;
    group.depthM += (depthM - group.depthM) / group.count;
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** The linear variogram for two distinct observations. */
function getSemivariance(first: Point, second: Point): number {
  return NUGGET_M + getDistanceM(first, second);
}

/**
 * Ordinary kriging, solved for the depth increments from `neighbours[0]`, which removes the
 * Lagrange multiplier. With γ the variogram, the increments have the positive definite covariance
 * C(i, j) = γ(i, 0) + γ(j, 0) − γ(i, j). With its Cholesky factor L, the target's covariances c
 * and the observed increments z, the estimated increment is (L⁻¹c) · (L⁻¹z).
 */
function estimateDepthM(neighbours: readonly DepthSample[], target: Point): number {
  const origin = neighbours[0];
  const samples = neighbours.slice(1);
  const originSemivariances = samples.map((sample) => getSemivariance(sample, origin));
  const targetSemivariance = getSemivariance(target, origin);
  const factorRows: number[][] = [];
  const solvedCovariances: number[] = [];
  const solvedIncrements: number[] = [];
  let depthM = origin.depthM;

  for (let row = 0; row < samples.length; row++) {
    const sample = samples[row];
    const semivariance = originSemivariances[row];
    const factorRow = new Array<number>(row + 1);
    let variance = 2 * semivariance;
    let covariance = semivariance + targetSemivariance - getSemivariance(sample, target);
    let increment = sample.depthM - origin.depthM;

    for (let column = 0; column < row; column++) {
      const earlierRow = factorRows[column];
      let factor =
        semivariance + originSemivariances[column] - getSemivariance(sample, samples[column]);
      for (let index = 0; index < column; index++) factor -= factorRow[index] * earlierRow[index];
      factor /= earlierRow[column];
      factorRow[column] = factor;
      variance -= factor * factor;
      covariance -= factor * solvedCovariances[column];
      increment -= factor * solvedIncrements[column];
    }

    factorRow[row] = Math.sqrt(variance);
    factorRows[row] = factorRow;
    solvedCovariances[row] = covariance / factorRow[row];
    solvedIncrements[row] = increment / factorRow[row];
    depthM += solvedCovariances[row] * solvedIncrements[row];
  }
  return depthM;
}

/** Ordinary kriging over the nearest samples, limited to the depth range of `samples`. */
export function* interpolateKriging(
  samples: readonly DepthSample[],
  layout: GridLayout,
): Computation<(number | null)[]> {
  const depthRange = getRange(samples.map(({ depthM }) => depthM));
  const samplesByX = mergeCoincidentSamples(samples).sort((a, b) => a.xM - b.xM || a.yM - b.yM);
  const centres = listCellCentres(layout);
  const depthsM: (number | null)[] = [];
  let previousCentre = centres[0];
  let previousRadiusM = Infinity;

  for (const centre of centres) {
    // By the triangle inequality this radius contains the previous cell's neighbours.
    const radiusM = previousRadiusM + getDistanceM(centre, previousCentre) + RADIUS_TOLERANCE_M;
    const neighbours = findNearestSamples(samplesByX, centre, NEIGHBOUR_COUNT, radiusM);
    const isCovered = getDistanceM(centre, neighbours[0]) <= SEARCH_RADIUS_M;
    depthsM.push(isCovered ? clampToRange(estimateDepthM(neighbours, centre), depthRange) : null);
    previousCentre = centre;
    previousRadiusM = getDistanceM(centre, neighbours[neighbours.length - 1]);
    yield;
  }
  return depthsM;
}
