import type { BottomType } from '../readings/reading';
import { createProminenceMeasure } from './createProminenceMeasure';
import type { Sample } from './createSamples';
import { findCentralIndex, growRegion } from './regions';
import type { Detection } from './reliefFeature';

const SOFT_BOTTOMS: readonly BottomType[] = ['silt', 'weed'];
/** A hard region at the edge of the survey is a patch up to this size, relative to the soft bed. */
const MAX_EDGE_PATCH_FRACTION = 0.25;

/**
 * Finds hard regions among silt or weed, largest first.
 * One that belongs to another detection, as the gravel of a gravel bar does, is not reported again.
 */
export function findHardPatches(
  samples: readonly Sample[],
  otherDetections: readonly Detection[],
  peakFootprintIndices: ReadonlySet<number>,
): Detection[] {
  const isHard = (index: number) => !SOFT_BOTTOMS.includes(samples[index].bottom);
  const pendingIndices = new Set([...samples.keys()].filter(isHard));
  const softCount = samples.length - pendingIndices.size;
  if (softCount === 0) return [];
  // With an elevation of 1 for hard and 0 for soft, a prominent sample is enclosed by soft ones.
  const measureProminence = createProminenceMeasure(
    samples,
    samples.map((_, index) => Number(isHard(index))),
  );

  function isPatch(region: number[]): boolean {
    if (region.length <= MAX_EDGE_PATCH_FRACTION * softCount) return true;
    return region.length <= softCount && region.some((index) => measureProminence(index) > 0);
  }

  function isReported(index: number): boolean {
    return otherDetections.some(
      ({ sampleIndex }) =>
        sampleIndex === index ||
        (peakFootprintIndices.has(index) && samples[sampleIndex].bottom === samples[index].bottom),
    );
  }

  const regions: number[][] = [];
  while (pendingIndices.size > 0) {
    const [seedIndex] = pendingIndices;
    const region = growRegion(samples, seedIndex, isHard);
    if (region.every((index) => pendingIndices.has(index))) regions.push(region);
    for (const index of region) pendingIndices.delete(index);
  }

  return regions
    .filter(isPatch)
    .filter((region) => !region.some(isReported))
    .sort((first, second) => second.length - first.length)
    .map((region) => ({
      type: 'hard_substrate',
      sampleIndex: findCentralIndex(samples, region),
      heightM: 0,
    }));
}
