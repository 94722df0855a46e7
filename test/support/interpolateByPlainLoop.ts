import { listCellCentres, type DepthSample, type GridLayout } from '../../src/domain/relief/grid';

/** The reference IDW: a plain loop over every cell and sample, with power 2 and a 30 m radius. */
export function interpolateByPlainLoop(samples: readonly DepthSample[], layout: GridLayout) {
  return listCellCentres(layout).map(({ xM, yM }) => {
    let weightSum = 0;
    let weightedDepthSum = 0;
    for (const sample of samples) {
      const offsetXM = sample.xM - xM;
      const offsetYM = sample.yM - yM;
      const squaredDistance = offsetXM * offsetXM + offsetYM * offsetYM;
      if (squaredDistance > 30 * 30) continue;
      const weight = 1 / Math.max(squaredDistance, 1e-18);
      weightSum += weight;
      weightedDepthSum += weight * sample.depthM;
    }
    return weightSum > 0 ? weightedDepthSum / weightSum : null;
  });
}
