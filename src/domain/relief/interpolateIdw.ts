import type { Computation } from '../computation/Computation';
import { getCellSize, SEARCH_RADIUS_M, type DepthSample, type GridLayout } from './grid';

/** Keeps the weight of a sample on a cell centre finite, yet large enough to decide the cell. */
const SQUARED_DISTANCE_EPSILON = 1e-18;

/** Adds `sample` to the sums of the cells within SEARCH_RADIUS_M, visiting no other cell. */
function accumulateSample(
  { xM, yM, depthM }: DepthSample,
  layout: GridLayout,
  weightSums: Float64Array,
  weightedDepthSums: Float64Array,
): void {
  const { minXM, minYM, columnCount, rowCount } = layout;
  const { cellWidthM, cellHeightM } = getCellSize(layout);
  const sampleColumn = (xM - minXM) / cellWidthM - 0.5;
  const sampleRow = (yM - minYM) / cellHeightM - 0.5;
  const rowRadius = SEARCH_RADIUS_M / cellHeightM;
  const lastRow = Math.min(rowCount - 1, sampleRow + rowRadius);

  for (let row = Math.ceil(Math.max(0, sampleRow - rowRadius)); row <= lastRow; row++) {
    const offsetYM = (row - sampleRow) * cellHeightM;
    const squaredOffsetY = offsetYM * offsetYM + SQUARED_DISTANCE_EPSILON;
    const columnRadius = Math.sqrt(SEARCH_RADIUS_M * SEARCH_RADIUS_M - squaredOffsetY) / cellWidthM;
    const firstColumn = Math.ceil(Math.max(0, sampleColumn - columnRadius));
    const lastIndex =
      row * columnCount + Math.floor(Math.min(columnCount - 1, sampleColumn + columnRadius));

    let offsetXM = (firstColumn - sampleColumn) * cellWidthM;
    for (let index = row * columnCount + firstColumn; index <= lastIndex; index++) {
      const weight = 1 / (offsetXM * offsetXM + squaredOffsetY);
      weightSums[index] += weight;
      weightedDepthSums[index] += weight * depthM;
      offsetXM += cellWidthM;
    }
  }
}

/** Inverse distance weighting with power 2. */
export function* interpolateIdw(
  samples: readonly DepthSample[],
  layout: GridLayout,
): Computation<(number | null)[]> {
  const weightSums = new Float64Array(layout.columnCount * layout.rowCount);
  const weightedDepthSums = new Float64Array(weightSums.length);
  for (const sample of samples) {
    accumulateSample(sample, layout, weightSums, weightedDepthSums);
    yield;
  }
  return Array.from(weightSums, (weightSum, index) =>
    weightSum > 0 ? weightedDepthSums[index] / weightSum : null,
  );
}
