import type { Computation } from '../computation/Computation';
import { getDistanceM, type Point } from '../geometry/position';
import { findNearestSamples } from './findNearestSamples';
import {
  getAdjacentIndices,
  getCellSize,
  SEARCH_RADIUS_M,
  type DepthSample,
  type ReliefGrid,
} from './grid';

/** Per-cell fields that let a renderer cut the relief along a smooth edge between cell centres. */
export interface Coverage {
  /** The grid's depths, continued into the cells that have no reading in range. */
  filledDepthsM: number[];
  /** The distance inside the edge of the covered area; negative outside, exact only near zero. */
  coverageDistancesM: number[];
}

/** Selects the cells that have an adjacent cell for which `isMatch` holds. */
function selectCells(
  grid: ReliefGrid,
  isMatch: (index: number, adjacentIndex: number) => boolean,
): boolean[] {
  return grid.depthsM.map((_, index) => {
    const { left, right, below, above } = getAdjacentIndices(grid, index);
    return (
      isMatch(index, left) ||
      isMatch(index, right) ||
      isMatch(index, below) ||
      isMatch(index, above)
    );
  });
}

/** Copies depths outwards from `edgeIndices` into the null cells, breadth first. */
function fillNullCells(grid: ReliefGrid, edgeIndices: number[]): number[] {
  const depthsM = grid.depthsM.map((depthM) => depthM ?? NaN);
  const queue = edgeIndices.filter((index) => grid.depthsM[index] !== null);
  for (const index of queue) {
    for (const adjacentIndex of Object.values(getAdjacentIndices(grid, index))) {
      if (!Number.isNaN(depthsM[adjacentIndex])) continue;
      depthsM[adjacentIndex] = depthsM[index];
      queue.push(adjacentIndex);
    }
  }
  return depthsM;
}

export function* computeCoverage(
  grid: ReliefGrid,
  cellCentres: readonly Point[],
  samples: readonly DepthSample[],
): Computation<Coverage> {
  const isCovered = grid.depthsM.map((depthM) => depthM !== null);
  const isOnEdge = selectCells(
    grid,
    (index, adjacentIndex) => isCovered[index] !== isCovered[adjacentIndex],
  );
  const isNearEdge = selectCells(grid, (_, adjacentIndex) => isOnEdge[adjacentIndex]);
  const edgeIndices = [...isNearEdge.keys()].filter((index) => isNearEdge[index]);

  const { cellWidthM, cellHeightM } = getCellSize(grid);
  const maxDistanceM = cellWidthM + cellHeightM;
  const coverageDistancesM = isCovered.map((isInside) => (isInside ? maxDistanceM : -maxDistanceM));
  const samplesByX = [...samples].sort((a, b) => a.xM - b.xM);
  for (const index of edgeIndices) {
    const [nearest] = findNearestSamples(
      samplesByX,
      cellCentres[index],
      1,
      SEARCH_RADIUS_M + maxDistanceM,
    );
    if (nearest)
      coverageDistancesM[index] = SEARCH_RADIUS_M - getDistanceM(nearest, cellCentres[index]);
    yield;
  }
  return { filledDepthsM: fillNullCells(grid, edgeIndices), coverageDistancesM };
}
