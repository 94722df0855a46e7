import { getDistanceM, type Point } from '../geometry/position';
import { getMean } from '../numbers/getMean';
import type { Sample } from './createSamples';
import { NEIGHBOURHOOD_RADIUS_M } from './reliefFeature';

/** A sample lies squarely between two others when they subtend more than 127° at it. */
const MAX_BETWEEN_COSINE = -0.6;
/** Up to this length a blocked edge is ignored, so that one noisy sample cannot split a region. */
const MAX_SHORT_EDGE_M = 12;
/** Favours edges along a cast line, where the samples between the ends are conclusive. */
const SAME_LINE_COST_FACTOR = 0.5;

export function getSquaredDistanceM2(first: Point, second: Point): number {
  const deltaXM = first.xM - second.xM;
  const deltaYM = first.yM - second.yM;
  return deltaXM * deltaXM + deltaYM * deltaYM;
}

/** True when the cosine of the angle at `vertex` is below `maxCosine`, which must not be positive. */
export function isBetween(start: Point, vertex: Point, end: Point, maxCosine: number): boolean {
  const dotProduct =
    (start.xM - vertex.xM) * (end.xM - vertex.xM) + (start.yM - vertex.yM) * (end.yM - vertex.yM);
  return (
    dotProduct < 0 &&
    dotProduct < maxCosine * getDistanceM(start, vertex) * getDistanceM(end, vertex)
  );
}

function isShortEdge(start: Sample, end: Sample): boolean {
  return getSquaredDistanceM2(start, end) <= MAX_SHORT_EDGE_M * MAX_SHORT_EDGE_M;
}

function areConnected(start: Sample, end: Sample, nonMembers: readonly Sample[]): boolean {
  if (getDistanceM(start, end) > NEIGHBOURHOOD_RADIUS_M) return false;
  const isShort = isShortEdge(start, end);
  return !nonMembers.some((sample) => {
    if (!isBetween(start, sample, end, 0)) return false;
    // An oblique bar passes close to the non-members on the cast lines that it connects.
    const isOnEndLine = sample.angleDeg === start.angleDeg || sample.angleDeg === end.angleDeg;
    return isShort || isOnEndLine ? isBetween(start, sample, end, MAX_BETWEEN_COSINE) : true;
  });
}

/**
 * Returns `seedIndex` and the indices of the members that are connected to it.
 *
 * Cast lines are much further apart than the casts along them, so no fixed radius separates
 * regions. As in Prim's algorithm, the member nearest to the region comes next; it joins unless a
 * non-member lies between the two.
 */
export function growRegion(
  samples: readonly Sample[],
  seedIndex: number,
  isMember: (index: number) => boolean,
): number[] {
  const nonMembers = samples.filter((_, index) => index !== seedIndex && !isMember(index));
  const pendingEdges = [...samples.keys()]
    .filter((index) => index !== seedIndex && isMember(index))
    .map((index) => ({ index, parent: samples[seedIndex], cost: Infinity }));
  const region: number[] = [];

  function addToRegion(index: number) {
    region.push(index);
    const parent = samples[index];
    const nearNonMembers = nonMembers.filter((sample) => isShortEdge(parent, sample));
    for (const edge of pendingEdges) {
      const sample = samples[edge.index];
      const costFactor = sample.angleDeg === parent.angleDeg ? SAME_LINE_COST_FACTOR : 1;
      const cost = costFactor * getSquaredDistanceM2(parent, sample);
      if (cost >= edge.cost) continue;
      if (isShortEdge(parent, sample) && !areConnected(parent, sample, nearNonMembers)) continue;
      edge.cost = cost;
      edge.parent = parent;
    }
  }

  addToRegion(seedIndex);
  while (pendingEdges.length > 0) {
    let nextEdge = pendingEdges[0];
    for (const edge of pendingEdges) if (edge.cost < nextEdge.cost) nextEdge = edge;
    pendingEdges.splice(pendingEdges.indexOf(nextEdge), 1);
    if (areConnected(nextEdge.parent, samples[nextEdge.index], nonMembers))
      addToRegion(nextEdge.index);
  }
  return region;
}

/** Returns the one of `candidateIndices` that is nearest to the centroid of `region`. */
export function findCentralIndex(
  samples: readonly Sample[],
  region: readonly number[],
  candidateIndices = region,
): number {
  const centroid = {
    xM: getMean(region.map((index) => samples[index].xM)),
    yM: getMean(region.map((index) => samples[index].yM)),
  };
  return candidateIndices.reduce((bestIndex, index) =>
    getDistanceM(samples[index], centroid) < getDistanceM(samples[bestIndex], centroid)
      ? index
      : bestIndex,
  );
}
