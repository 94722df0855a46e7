import type { Computation } from '../computation/Computation';
import { getDistanceM } from '../geometry/position';
import type { Sample } from './createSamples';
import type { BedTrend } from './fitBedTrend';
import { listPeakCandidates, type PeakCandidate, type PeakType } from './listPeakCandidates';
import { findCentralIndex, getSquaredDistanceM2, growRegion } from './regions';
import { MIN_FEATURE_HEIGHT_M, type Detection } from './reliefFeature';

/** Two peaks are separate when the bed between them falls by this fraction of the lower one. */
const SEPARATION_HEIGHT_FRACTION = 0.6;
/** Samples within this fraction of a peak's height count as its top. */
const TOP_HEIGHT_FRACTION = 0.15;
const MAX_FLANK_WIDTH_M = 20;
const MIN_FLANK_HEIGHT_M = 0.15;
const MIN_BASIN_WIDTH_M = 25;
const ADJACENT_SAMPLE_COUNT = 8;

type IndicesByPeakType = Record<PeakType, Set<number>>;

/** True when none of the ADJACENT_SAMPLE_COUNT samples nearest to `sample` is shallower. */
function isLocallyShallowest(samples: readonly Sample[], sample: Sample): boolean {
  const isolationM2 = Math.min(
    ...samples
      .filter(({ depthM }) => depthM < sample.depthM)
      .map((other) => getSquaredDistanceM2(sample, other)),
  );
  const nearerSamples = samples.filter(
    (other) => getSquaredDistanceM2(sample, other) < isolationM2,
  );
  return nearerSamples.length > ADJACENT_SAMPLE_COUNT;
}

/** False when `candidate` stands out only against an opposite feature, as the bed beside a bar does. */
function isIndependent(
  samples: readonly Sample[],
  { type, sampleIndex, measureProminenceM }: PeakCandidate,
  regions: IndicesByPeakType,
  footprints: IndicesByPeakType,
): boolean {
  const oppositeType = type === 'ridge' ? 'depression' : 'ridge';
  if (regions[oppositeType].has(sampleIndex)) {
    // A basin can contain a bar, but a dip in a bar's crest is part of the bar.
    return type === 'ridge' && isLocallyShallowest(samples, samples[sampleIndex]);
  }
  return measureProminenceM(sampleIndex, footprints[oppositeType]) >= MIN_FEATURE_HEIGHT_M;
}

function growPeakRegion(samples: readonly Sample[], peak: PeakCandidate): number[] {
  const minReliefM = peak.reliefsM[peak.sampleIndex] - SEPARATION_HEIGHT_FRACTION * peak.heightM;
  return growRegion(samples, peak.sampleIndex, (index) => peak.reliefsM[index] >= minReliefM);
}

/** `region` and its flanks: the nearby samples that are above the bed it stands on. */
function listFootprint(
  samples: readonly Sample[],
  peak: PeakCandidate,
  region: number[],
): number[] {
  const { elevationsM, reliefsM, heightM } = peak;
  const bases = region.map((index) => ({
    sample: samples[index],
    minElevationM: elevationsM[index] - Math.min(reliefsM[index], heightM) + MIN_FLANK_HEIGHT_M,
  }));
  return [...samples.keys()].filter((index) =>
    bases.some(
      ({ sample, minElevationM }) =>
        elevationsM[index] >= minElevationM &&
        getSquaredDistanceM2(sample, samples[index]) <= MAX_FLANK_WIDTH_M * MAX_FLANK_WIDTH_M,
    ),
  );
}

/** Positions the feature in the middle of its top, since noise decides a plateau's highest sample. */
function createDetection(
  samples: readonly Sample[],
  peak: PeakCandidate,
  region: number[],
): Detection {
  const getDescentM = (index: number) => peak.reliefsM[peak.sampleIndex] - peak.reliefsM[index];
  const topIndices = region.filter(
    (index) => Math.abs(getDescentM(index)) <= TOP_HEIGHT_FRACTION * peak.heightM,
  );
  const sampleIndex = findCentralIndex(samples, region, topIndices);
  return { type: peak.type, sampleIndex, heightM: peak.heightM - getDescentM(sampleIndex) };
}

/** A basin is a depression that shapes the whole swim; its sides are drop-offs of their own. */
function isBasin(
  samples: readonly Sample[],
  trend: BedTrend,
  peak: PeakCandidate,
  region: number[],
) {
  if (peak.type !== 'depression' || trend.isGoodFit) return false;
  const lineIndices = region.filter(
    (index) => samples[index].angleDeg === samples[peak.sampleIndex].angleDeg,
  );
  const widthM = getDistanceM(samples[Math.min(...lineIndices)], samples[Math.max(...lineIndices)]);
  return widthM >= MIN_BASIN_WIDTH_M;
}

/** Finds ridges and depressions. `footprintIndices` are the samples on all but the basins. */
export function* findPeaks(
  samples: readonly Sample[],
  trend: BedTrend,
): Computation<{ detections: Detection[]; footprintIndices: Set<number> }> {
  const detections: Detection[] = [];
  const footprintIndices = new Set<number>();
  const visited: IndicesByPeakType = { ridge: new Set(), depression: new Set() };
  const regions: IndicesByPeakType = { ridge: new Set(), depression: new Set() };
  const footprints: IndicesByPeakType = { ridge: new Set(), depression: new Set() };

  const candidates = listPeakCandidates(samples, trend);
  for (const candidate of candidates) {
    yield;
    const { type, sampleIndex } = candidate;
    if (visited[type].has(sampleIndex) || !isIndependent(samples, candidate, regions, footprints))
      continue;

    const region = growPeakRegion(samples, candidate);
    const newIndices = region.filter((index) => !visited[type].has(index));
    for (const index of newIndices) visited[type].add(index);
    const hasFlanks = !isBasin(samples, trend, candidate, region);
    for (const index of listFootprint(samples, candidate, newIndices)) {
      footprints[type].add(index);
      if (hasFlanks) footprintIndices.add(index);
    }
    const isPartOfEarlierPeak = newIndices.length < region.length;
    if (isPartOfEarlierPeak) continue;

    // Next to an opposite feature, a flank can pass isIndependent where the summit has not.
    const summit = candidates.find(
      (other) => other.reliefsM === candidate.reliefsM && region.includes(other.sampleIndex),
    );
    detections.push(createDetection(samples, summit ?? candidate, region));
    for (const index of region) regions[type].add(index);
  }
  return { detections, footprintIndices };
}
