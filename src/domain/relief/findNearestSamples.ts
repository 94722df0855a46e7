import type { Point } from '../geometry/position';
import type { DepthSample } from './grid';

/** The index of the first of `samplesByX` whose xM is at least `xM`. */
function findLowerBound(samplesByX: readonly DepthSample[], xM: number): number {
  let low = 0;
  let high = samplesByX.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (samplesByX[middle].xM < xM) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns up to `count` samples within `radiusM` of `point`, nearest first.
 * `samplesByX` is sorted by xM, so that a small radius visits few samples.
 */
export function findNearestSamples(
  samplesByX: readonly DepthSample[],
  { xM, yM }: Point,
  count: number,
  radiusM: number,
): DepthSample[] {
  const nearestSamples: DepthSample[] = [];
  const squaredDistances: number[] = [];
  let squaredLimit = radiusM * radiusM;
  const endIndex = findLowerBound(samplesByX, xM + radiusM);

  for (let index = findLowerBound(samplesByX, xM - radiusM); index < endIndex; index++) {
    const sample = samplesByX[index];
    const offsetXM = sample.xM - xM;
    const offsetYM = sample.yM - yM;
    const squaredDistance = offsetXM * offsetXM + offsetYM * offsetYM;
    if (squaredDistance >= squaredLimit) continue;

    let rank = Math.min(nearestSamples.length, count - 1);
    for (; rank > 0 && squaredDistances[rank - 1] > squaredDistance; rank--) {
      nearestSamples[rank] = nearestSamples[rank - 1];
      squaredDistances[rank] = squaredDistances[rank - 1];
    }
    nearestSamples[rank] = sample;
    squaredDistances[rank] = squaredDistance;
    if (nearestSamples.length === count) squaredLimit = squaredDistances[count - 1];
  }
  return nearestSamples;
}
