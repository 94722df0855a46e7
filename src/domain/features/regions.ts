import { getDistanceM } from '../geometry/position';
import type { Sample } from './createSamples';
import { NEIGHBOURHOOD_RADIUS_M } from './reliefFeature';

/** A sample lies between two others when they subtend more than 127° at it. */
const MAX_BETWEEN_COSINE = -0.6;
/** Up to this length a blocked edge is ignored, so that one noisy sample cannot split a region. */
const MAX_REPLACEABLE_EDGE_M = 12;
/** Favours edges along a cast line, where the samples between the ends are conclusive. */
const SAME_LINE_COST_FACTOR = 0.5;

/** The cosine of the angle at `vertex`: −1 when it lies on the segment from `start` to `end`. */
export function getVertexCosine(start: Sample, vertex: Sample, end: Sample): number {
  const dotProduct =
    (start.xM - vertex.xM) * (end.xM - vertex.xM) + (start.yM - vertex.yM) * (end.yM - vertex.yM);
  return dotProduct / (getDistanceM(start, vertex) * getDistanceM(end, vertex));
}

function areConnected(start: Sample, end: Sample, nonMembers: readonly Sample[]): boolean {
  const distanceM = getDistanceM(start, end);
  if (distanceM > NEIGHBOURHOOD_RADIUS_M) return false;
  return !nonMembers.some(
    (sample) =>
      Math.abs(sample.xM - start.xM) < distanceM &&
      Math.abs(sample.yM - start.yM) < distanceM &&
      getVertexCosine(start, sample, end) < MAX_BETWEEN_COSINE,
  );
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
    for (const edge of pendingEdges) {
      const sample = samples[edge.index];
      const deltaXM = sample.xM - parent.xM;
      const deltaYM = sample.yM - parent.yM;
      const squaredLengthM2 = deltaXM * deltaXM + deltaYM * deltaYM;
      const cost =
        squaredLengthM2 * (sample.angleDeg === parent.angleDeg ? SAME_LINE_COST_FACTOR : 1);
      if (cost >= edge.cost) continue;
      const isReplaceable = squaredLengthM2 <= MAX_REPLACEABLE_EDGE_M ** 2;
      if (isReplaceable && !areConnected(parent, sample, nonMembers)) continue;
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
    xM: region.reduce((sum, index) => sum + samples[index].xM, 0) / region.length,
    yM: region.reduce((sum, index) => sum + samples[index].yM, 0) / region.length,
  };
  return candidateIndices.reduce((bestIndex, index) =>
    getDistanceM(samples[index], centroid) < getDistanceM(samples[bestIndex], centroid)
      ? index
      : bestIndex,
  );
}
