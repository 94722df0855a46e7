import { contours } from 'd3-contour';

import type { Computation } from '../computation/Computation';
import type { Point } from '../geometry/position';
import type { Relief } from './computeRelief';
import { CONTOUR_BIAS_M } from './depthScale';
import { getCellSize, type GridLayout } from './grid';
import { computeSurveyDistancesM, type Ring } from './surveyArea';

/** Paths use whole centimetres, because integers convert to text fastest. */
export const PATH_UNITS_PER_METRE = 100;
const VERTICES_PER_LABEL_ANCHOR = 8;
const MIN_LABEL_INSET_M = 3;

export interface DepthBand {
  /** The band covers everything at this depth or deeper; deeper bands are drawn over it. */
  depthM: number;
  path: string;
  /** Points on the band's contour, inside the surveyed area, where a label may go. */
  labelAnchors: Point[];
}

/** SVG path data in PATH_UNITS_PER_METRE, with +y towards the landmark. */
export interface ContourMap {
  relief: Relief;
  bands: DepthBand[];
  coveragePath: string;
  /** With the even-odd fill rule, the area outside the surveyed area. */
  unsurveyedPath: string;
}

/** The outlines of the area where `values` is at least `threshold`. */
function traceRings(grid: GridLayout, values: number[], threshold: number): Point[][] {
  const { cellWidthM, cellHeightM } = getCellSize(grid);
  return contours()
    .size([grid.columnCount, grid.rowCount])
    .contour(values, threshold)
    .coordinates.flat()
    .map((ring) =>
      ring.slice(1).map((vertex) => ({
        xM: grid.minXM + vertex[0] * cellWidthM,
        yM: grid.minYM + vertex[1] * cellHeightM,
      })),
    );
}

function formatVertex(xM: number, yM: number): string {
  return `${Math.round(xM * PATH_UNITS_PER_METRE)} ${Math.round(yM * PATH_UNITS_PER_METRE)}`;
}

function formatPolygon(ring: Ring): string {
  return `M${ring.map(([xM, yM]) => formatVertex(xM, yM)).join('L')}Z`;
}

/** Rounds each corner with a quadratic curve between the midpoints of its edges. */
function formatSmoothRing(ring: readonly Point[]): string {
  const midpoints = ring.map(({ xM, yM }, index) => {
    const next = ring[(index + 1) % ring.length];
    return formatVertex((xM + next.xM) / 2, (yM + next.yM) / 2);
  });
  const curves = ring.map(({ xM, yM }, index) => `Q${formatVertex(xM, yM)} ${midpoints[index]}`);
  return `M${midpoints[ring.length - 1]}${curves.join('')}Z`;
}

/** False in uncovered cells, and in border cells, where rings follow the grid's edge. */
function isOnContour({ grid }: Relief, { xM, yM }: Point): boolean {
  const { cellWidthM, cellHeightM } = getCellSize(grid);
  const column = Math.floor((xM - grid.minXM) / cellWidthM);
  const row = Math.floor((yM - grid.minYM) / cellHeightM);
  const isInterior =
    column > 0 && row > 0 && column < grid.columnCount - 1 && row < grid.rowCount - 1;
  return isInterior && grid.depthsM[row * grid.columnCount + column] !== null;
}

export function* computeContourMap(relief: Relief): Computation<ContourMap> {
  const { grid, surveyOutline } = relief;
  const bands: DepthBand[] = [];
  for (const depthM of relief.levelsM.slice(0, -1)) {
    const rings = traceRings(grid, relief.filledDepthsM, depthM - CONTOUR_BIAS_M);
    const candidates = rings
      .flat()
      .filter(
        (point, index) => index % VERTICES_PER_LABEL_ANCHOR === 0 && isOnContour(relief, point),
      );
    const insetsM = yield* computeSurveyDistancesM(surveyOutline, candidates);
    bands.push({
      depthM,
      path: rings.map(formatSmoothRing).join(''),
      labelAnchors: candidates.filter((_, index) => insetsM[index] >= MIN_LABEL_INSET_M),
    });
  }

  // One metre beyond the grid, so that no band shows along the grid's anti-aliased edge.
  const [left, right, bottom, top] = [
    grid.minXM - 1,
    grid.maxXM + 1,
    grid.minYM - 1,
    grid.maxYM + 1,
  ];
  // prettier-ignore
  const outerRing: Ring = [[left, bottom], [right, bottom], [right, top], [left, top]];
  return {
    relief,
    bands,
    coveragePath: traceRings(grid, relief.coverageDistancesM, 0).map(formatSmoothRing).join(''),
    unsurveyedPath: formatPolygon(outerRing) + formatPolygon(surveyOutline),
  };
}
