import type { Computation } from '../computation/Computation';
import type { Relief } from './computeRelief';
import { getAdjacentIndices, type ReliefGrid } from './grid';
import { computeSurveyDistancesM } from './surveyArea';

/** Vertex buffers with one vertex per cell centre. */
export interface ReliefMesh {
  relief: Relief;
  /** xM, yM and −depthM. */
  positions: Float32Array;
  /** The change of depth per metre along x and y. */
  slopes: Float32Array;
  /** Metres inside the covered area and inside the surveyed area. */
  edgeDistances: Float32Array;
  indices: Uint16Array;
}

/** Two triangles for each quad that has a covered corner. */
function buildIndices({ columnCount, rowCount, depthsM }: ReliefGrid): Uint16Array {
  const indices: number[] = [];
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const lower = row * columnCount + column;
      const upper = lower + columnCount;
      if ((depthsM[lower] ?? depthsM[lower + 1] ?? depthsM[upper] ?? depthsM[upper + 1]) === null)
        continue;
      indices.push(lower, lower + 1, upper, upper, lower + 1, upper + 1);
    }
  }
  return new Uint16Array(indices);
}

export function* computeReliefMesh(relief: Relief): Computation<ReliefMesh> {
  const { grid, cellCentres, filledDepthsM, coverageDistancesM } = relief;
  const surveyDistancesM = yield* computeSurveyDistancesM(relief.surveyOutline, cellCentres);
  const positions: number[] = [];
  const slopes: number[] = [];
  const edgeDistances: number[] = [];

  cellCentres.forEach(({ xM, yM }, index) => {
    const { left, right, below, above } = getAdjacentIndices(grid, index);
    positions.push(xM, yM, -filledDepthsM[index]);
    slopes.push(
      (filledDepthsM[right] - filledDepthsM[left]) / (cellCentres[right].xM - cellCentres[left].xM),
      (filledDepthsM[above] - filledDepthsM[below]) /
        (cellCentres[above].yM - cellCentres[below].yM),
    );
    edgeDistances.push(coverageDistancesM[index], surveyDistancesM[index]);
  });

  return {
    relief,
    positions: new Float32Array(positions),
    slopes: new Float32Array(slopes),
    edgeDistances: new Float32Array(edgeDistances),
    indices: buildIndices(grid),
  };
}
