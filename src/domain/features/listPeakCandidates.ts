import { createProminenceMeasure, type ProminenceMeasure } from './createProminenceMeasure';
import type { Sample } from './createSamples';
import type { BedTrend } from './fitBedTrend';
import { MIN_FEATURE_HEIGHT_M } from './reliefFeature';

/** A depression is a peak of the inverted bed. */
export type PeakType = 'ridge' | 'depression';

const PEAK_TYPES: readonly PeakType[] = ['ridge', 'depression'];
/** elevation = sign × depth */
const ELEVATION_SIGNS: Record<PeakType, number> = { ridge: -1, depression: 1 };

export interface PeakCandidate {
  type: PeakType;
  sampleIndex: number;
  heightM: number;
  /** Per sample: the surface that has this peak. */
  elevationsM: readonly number[];
  /** Per sample: how far it stands out from the bed in the direction of `type`. */
  reliefsM: readonly number[];
  measureProminenceM: ProminenceMeasure;
}

/** Peaks relative to the trend. On a steep slope a bar need not be shallower than both sides. */
function listDetrendedCandidates(samples: readonly Sample[], trend: BedTrend, type: PeakType) {
  const reliefsM = trend.residualsM.map((residualM) => ELEVATION_SIGNS[type] * residualM);
  const measureProminenceM = createProminenceMeasure(samples, reliefsM);
  return [...samples.keys()]
    .filter((sampleIndex) => reliefsM[sampleIndex] >= MIN_FEATURE_HEIGHT_M)
    .map((sampleIndex): PeakCandidate => {
      const heightM = Math.min(reliefsM[sampleIndex], measureProminenceM(sampleIndex));
      return { type, sampleIndex, heightM, elevationsM: reliefsM, reliefsM, measureProminenceM };
    });
}

/** Peaks of the measured depths, which need no trend. */
function listMeasuredCandidates(samples: readonly Sample[], type: PeakType) {
  const elevationsM = samples.map(({ depthM }) => ELEVATION_SIGNS[type] * depthM);
  const measureProminenceM = createProminenceMeasure(samples, elevationsM);
  const reliefsM = samples.map((_, sampleIndex) => measureProminenceM(sampleIndex));
  return reliefsM.map((heightM, sampleIndex): PeakCandidate => ({
    type,
    sampleIndex,
    heightM,
    elevationsM,
    reliefsM,
    measureProminenceM,
  }));
}

/** Every sample that could be the top of a ridge or the bottom of a depression, likeliest first. */
export function listPeakCandidates(samples: readonly Sample[], trend: BedTrend): PeakCandidate[] {
  // A bar and the flat bed between it and the margin are equally prominent; the residual decides.
  function getPriority({ type, sampleIndex, heightM }: PeakCandidate) {
    return heightM + ELEVATION_SIGNS[type] * trend.residualsM[sampleIndex];
  }

  function rankCandidates(listCandidates: (type: PeakType) => PeakCandidate[]) {
    return PEAK_TYPES.flatMap(listCandidates)
      .filter(({ heightM }) => heightM >= MIN_FEATURE_HEIGHT_M)
      .sort((first, second) => getPriority(second) - getPriority(first));
  }

  return [
    ...(trend.isGoodFit
      ? rankCandidates((type) => listDetrendedCandidates(samples, trend, type))
      : []),
    ...rankCandidates((type) => listMeasuredCandidates(samples, type)),
  ];
}
