import type { Sample } from './createSamples';
import type { BedTrend } from './fitBedTrend';
import { findCentralIndex, growRegion } from './regions';
import { MIN_FEATURE_HEIGHT_M, NOISE_TOLERANCE_M, type Detection } from './reliefFeature';

/** Only one side of an edge ridge is measured, so it needs twice the usual height. */
const MIN_EDGE_HEIGHT_M = 2 * MIN_FEATURE_HEIGHT_M;

/**
 * The rise from the deepest sample of a cast line to its last one. It is 0 unless the line first
 * descends, which an even slope does not, and ends shallower than all of that descent, which a line
 * through a hole does not.
 */
function measureFinalRiseM(depthsM: readonly number[]): number {
  const maxDepthM = Math.max(...depthsM);
  const descentTopM = Math.min(...depthsM.slice(0, depthsM.indexOf(maxDepthM) + 1));
  const endDepthM = depthsM[depthsM.length - 1];
  const isRidge =
    maxDepthM - descentTopM >= MIN_FEATURE_HEIGHT_M && descentTopM - endDepthM >= MIN_EDGE_HEIGHT_M;
  return isRidge ? maxDepthM - endDepthM : 0;
}

/** Finds the ridges beyond deeper water on which cast lines end, except those among `peaks`. */
export function findEdgeRidges(
  samples: readonly Sample[],
  trend: BedTrend,
  peaks: readonly Detection[],
): Detection[] {
  const detections: Detection[] = [];
  const claimedIndices = new Set(peaks.map(({ sampleIndex }) => sampleIndex));
  const endIndices = [...samples.keys()]
    .filter((index) => samples.at(index + 1)?.angleDeg !== samples[index].angleDeg)
    .filter((index) => !trend.isGoodFit || trend.residualsM[index] <= -MIN_EDGE_HEIGHT_M)
    .sort((first, second) => samples[first].depthM - samples[second].depthM);

  for (const endIndex of endIndices) {
    const end = samples[endIndex];
    const line = samples.filter(({ angleDeg }) => angleDeg === end.angleDeg);
    const heightM = measureFinalRiseM(line.map(({ depthM }) => depthM));
    if (heightM === 0 || claimedIndices.has(endIndex)) continue;

    const getDescentM = (index: number) => samples[index].depthM - end.depthM;
    const region = growRegion(
      samples,
      endIndex,
      (index) => getDescentM(index) <= MIN_EDGE_HEIGHT_M,
    );
    const isClaimed = region.some((index) => claimedIndices.has(index));
    for (const index of region) claimedIndices.add(index);
    if (isClaimed) continue;

    const topIndices = region.filter((index) => getDescentM(index) <= NOISE_TOLERANCE_M);
    const sampleIndex = findCentralIndex(samples, region, topIndices);
    detections.push({ type: 'ridge', sampleIndex, heightM: heightM - getDescentM(sampleIndex) });
  }
  return detections;
}
