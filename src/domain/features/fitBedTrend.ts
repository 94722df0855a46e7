import { getMedian } from '../numbers/getMedian';
import type { Sample } from './createSamples';

/** The largest error of a reading with ±0.1 m of noise that is rounded to 0.1 m. */
const INLIER_TOLERANCE_M = 0.15;
/** A plane passes through any three samples, so those are no evidence of a good fit. */
const COEFFICIENT_COUNT = 3;
/** The fraction of the samples that each successive refit keeps. */
const RETAINED_FRACTIONS = [0.5, 0.4, 0.3, 0.3, 0.3];
/** Keeps the normal equations solvable for one cast line, whose two predictors are collinear. */
const REGULARIZATION_M2 = 1;

export interface BedTrend {
  /** Per sample: its depth minus the trend's depth. */
  residualsM: number[];
  /** True when more than half of the samples lie on the trend. */
  isGoodFit: boolean;
}

interface Observation {
  acrossM: number;
  outwardM: number;
  depthM: number;
}

/** Fits a least-squares plane to `subset`, and returns the residuals of all `observations`. */
function getResidualsM(observations: Observation[], subset: Observation[]): number[] {
  const mean = { acrossM: 0, outwardM: 0, depthM: 0 };
  for (const { acrossM, outwardM, depthM } of subset) {
    mean.acrossM += acrossM / subset.length;
    mean.outwardM += outwardM / subset.length;
    mean.depthM += depthM / subset.length;
  }
  const sums = { xx: REGULARIZATION_M2, yy: REGULARIZATION_M2, xy: 0, xz: 0, yz: 0 };
  for (const { acrossM, outwardM, depthM } of subset) {
    const x = acrossM - mean.acrossM;
    const y = outwardM - mean.outwardM;
    sums.xx += x * x;
    sums.yy += y * y;
    sums.xy += x * y;
    sums.xz += x * depthM;
    sums.yz += y * depthM;
  }
  const determinant = sums.xx * sums.yy - sums.xy ** 2;
  const acrossGradient = (sums.xz * sums.yy - sums.yz * sums.xy) / determinant;
  const outwardGradient = (sums.yz * sums.xx - sums.xz * sums.xy) / determinant;
  const interceptM = mean.depthM - acrossGradient * mean.acrossM - outwardGradient * mean.outwardM;
  return observations.map(
    ({ acrossM, outwardM, depthM }) =>
      depthM - (interceptM + acrossGradient * acrossM + outwardGradient * outwardM),
  );
}

/** Least trimmed squares: refits to the closest `observations`, so features do not bias it. */
function fitTrimmedPlane(observations: Observation[], initialSubset: Observation[]) {
  let residualsM = getResidualsM(observations, initialSubset);
  for (const fraction of RETAINED_FRACTIONS) {
    const errorsM = residualsM.map(Math.abs);
    const quantileM = new Float64Array(errorsM).sort()[Math.floor(fraction * errorsM.length)];
    const maxErrorM = Math.max(INLIER_TOLERANCE_M, quantileM);
    const subset = observations.filter((_, index) => errorsM[index] <= maxErrorM);
    residualsM = getResidualsM(observations, subset);
  }
  const inliers = residualsM.filter((residualM) => Math.abs(residualM) <= INLIER_TOLERANCE_M);
  return { residualsM, inlierCount: inliers.length };
}

/** The trimmed fit finds a local optimum, so it starts from each half that could be featureless. */
function listInitialSubsets(observations: Observation[]): Observation[][] {
  const medianDepthM = getMedian(observations.map(({ depthM }) => depthM));
  const middleM = getMedian(observations.map(({ outwardM }) => outwardM));
  const offsetsM = observations.map(({ outwardM }) => Math.abs(outwardM - middleM));
  const medianOffsetM = getMedian(offsetsM);
  return [
    observations,
    observations.filter(({ depthM }) => depthM <= medianDepthM),
    observations.filter(({ depthM }) => depthM >= medianDepthM),
    observations.filter((_, index) => offsetsM[index] >= medianOffsetM),
  ];
}

/** Fits the even slope that most `samples` follow: a plane, or a cone around the swim. */
export function fitBedTrend(samples: readonly Sample[]): BedTrend {
  const planar = samples.map(({ xM, yM, depthM }) => ({ acrossM: xM, outwardM: yM, depthM }));
  const conical = samples.map(({ xM, yM, depthM }) => ({
    acrossM: xM,
    outwardM: Math.hypot(xM, yM),
    depthM,
  }));
  const fits = [planar, conical].flatMap((observations) =>
    listInitialSubsets(observations).map((subset) => fitTrimmedPlane(observations, subset)),
  );
  const [{ residualsM, inlierCount }] = fits.sort((a, b) => b.inlierCount - a.inlierCount);
  return { residualsM, isGoodFit: inlierCount - COEFFICIENT_COUNT > samples.length - inlierCount };
}
