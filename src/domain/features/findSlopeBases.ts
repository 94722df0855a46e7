import { getDistanceM } from '../geometry/position';
import type { Sample } from './createSamples';
import type { BedTrend } from './fitBedTrend';
import { findCentralIndex, getSquaredDistanceM2, growRegion, isBetween } from './regions';
import { MIN_FEATURE_HEIGHT_M, NOISE_TOLERANCE_M, type Detection } from './reliefFeature';

const MIN_DROP_M = 0.65;
const MIN_GRADIENT = 0.06;
const MAX_RUN_M = 30;
/** Beyond the base, the bed falls at no more than this fraction of the slope's gradient. */
const MAX_RUNOUT_GRADIENT_FRACTION = 0.3;
/** The runout continues the slope's direction to within 30°. */
const MAX_RUNOUT_COSINE = -Math.sqrt(3) / 2;
/** Samples with at least this fraction of a base's gradient belong to the same slope. */
const SAME_SLOPE_GRADIENT_FRACTION = 0.35;
/** The drop is measured as far up as the mean gradient keeps this fraction of the steepest. */
const SLOPE_TOP_GRADIENT_FRACTION = 0.6;
/** Bases with at least this fraction of the steepest one's gradient are equally good positions. */
const EQUIVALENT_GRADIENT_FRACTION = 0.85;

interface Ascent {
  upperIndex: number;
  /** 0 when no sample within MAX_RUN_M is at least MIN_DROP_M shallower. */
  gradient: number;
  /** The offset of the upper sample. */
  runXM: number;
  runYM: number;
}

function areOpposed(first: Ascent, second: Ascent): boolean {
  return first.runXM * second.runXM + first.runYM * second.runYM < 0;
}

function listSteepestAscents(samples: readonly Sample[]): Ascent[] {
  const shallowestFirst = [...samples.keys()].sort((a, b) => samples[a].depthM - samples[b].depthM);
  return samples.map(({ xM, yM, depthM }, index) => {
    let steepest = { upperIndex: index, gradient: 0, runXM: 0, runYM: 0 };
    for (const upperIndex of shallowestFirst) {
      const upper = samples[upperIndex];
      const dropM = depthM - upper.depthM;
      if (dropM < MIN_DROP_M) break;
      const runXM = upper.xM - xM;
      const runYM = upper.yM - yM;
      const squaredRunM2 = runXM * runXM + runYM * runYM;
      if (squaredRunM2 > MAX_RUN_M * MAX_RUN_M) continue;
      const gradient = dropM / Math.sqrt(squaredRunM2);
      if (gradient > steepest.gradient) steepest = { upperIndex, gradient, runXM, runYM };
    }
    return steepest;
  });
}

/** The sample nearest to the reflection of `upper` in `base`; null at the edge of the survey. */
function findRunoutIndex(samples: readonly Sample[], upper: Sample, base: Sample): number | null {
  const target = { xM: 2 * base.xM - upper.xM, yM: 2 * base.yM - upper.yM };
  let runoutIndex = null;
  let minSquaredDistanceM2 = MAX_RUN_M * MAX_RUN_M;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const squaredDistanceM2 = getSquaredDistanceM2(sample, target);
    if (squaredDistanceM2 >= minSquaredDistanceM2 || sample === base) continue;
    if (!isBetween(upper, base, sample, MAX_RUNOUT_COSINE)) continue;
    runoutIndex = index;
    minSquaredDistanceM2 = squaredDistanceM2;
  }
  return runoutIndex;
}

function hasDescent(samples: readonly Sample[], origin: Sample, minGradient: number): boolean {
  return samples.some((sample) => {
    const dropM = sample.depthM - origin.depthM;
    return dropM >= MIN_FEATURE_HEIGHT_M && dropM >= minGradient * getDistanceM(origin, sample);
  });
}

/** True when the slope that descends to `samples[index]` levels out there by more than the noise. */
function isSlopeBase(
  samples: readonly Sample[],
  trend: BedTrend,
  index: number,
  ascent: Ascent,
  excludedIndices: ReadonlySet<number>,
) {
  if (excludedIndices.has(index) || excludedIndices.has(ascent.upperIndex)) return false;
  const base = samples[index];
  const runoutIndex = findRunoutIndex(samples, samples[ascent.upperIndex], base);
  if (runoutIndex === null || excludedIndices.has(runoutIndex)) return false;
  const isOnEvenSlope = [ascent.upperIndex, index, runoutIndex].every(
    (sampleIndex) => Math.abs(trend.residualsM[sampleIndex]) < NOISE_TOLERANCE_M,
  );
  if (trend.isGoodFit && isOnEvenSlope) return false;

  const extrapolatedDropM = ascent.gradient * getDistanceM(base, samples[runoutIndex]);
  const measuredDropM = samples[runoutIndex].depthM - base.depthM;
  return (
    measuredDropM <= MAX_RUNOUT_GRADIENT_FRACTION * extrapolatedDropM &&
    extrapolatedDropM - measuredDropM >= MIN_FEATURE_HEIGHT_M &&
    !hasDescent(samples, base, MAX_RUNOUT_GRADIENT_FRACTION * ascent.gradient)
  );
}

/** The depth difference between `base` and the top of its slope. */
function measureDropM(samples: readonly Sample[], base: Sample, { gradient }: Ascent): number {
  const dropsM = samples.map((sample) => {
    const runM = getDistanceM(base, sample);
    const dropM = base.depthM - sample.depthM;
    return runM <= MAX_RUN_M && dropM >= SLOPE_TOP_GRADIENT_FRACTION * gradient * runM ? dropM : 0;
  });
  return Math.max(...dropsM);
}

/** Finds the foot of each drop-off. A slope that touches `excludedIndices` is a peak's flank. */
export function findSlopeBases(
  samples: readonly Sample[],
  trend: BedTrend,
  excludedIndices: ReadonlySet<number>,
): Detection[] {
  const ascents = listSteepestAscents(samples);
  const getGradient = (index: number) => ascents[index].gradient;
  const baseIndices = [...samples.keys()]
    .filter((index) => getGradient(index) >= MIN_GRADIENT)
    .filter((index) => isSlopeBase(samples, trend, index, ascents[index], excludedIndices))
    .sort((first, second) => getGradient(second) - getGradient(first));

  const detections: Detection[] = [];
  const visitedIndices = new Set<number>();
  for (const seedIndex of baseIndices) {
    if (visitedIndices.has(seedIndex)) continue;
    const getGradientFraction = (index: number) => getGradient(index) / getGradient(seedIndex);
    const region = growRegion(
      samples,
      seedIndex,
      (index) =>
        getGradientFraction(index) >= SAME_SLOPE_GRADIENT_FRACTION &&
        !areOpposed(ascents[index], ascents[seedIndex]),
    );
    const isPartOfEarlierSlope = region.some((index) => visitedIndices.has(index));
    for (const index of region) visitedIndices.add(index);
    if (isPartOfEarlierSlope) continue;

    const steepestIndices = baseIndices.filter(
      (index) =>
        region.includes(index) && getGradientFraction(index) >= EQUIVALENT_GRADIENT_FRACTION,
    );
    const sampleIndex = findCentralIndex(samples, region, steepestIndices);
    const heightM = measureDropM(samples, samples[sampleIndex], ascents[sampleIndex]);
    detections.push({ type: 'slope_base', sampleIndex, heightM });
  }
  return detections;
}
