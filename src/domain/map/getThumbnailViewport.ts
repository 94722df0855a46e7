import { polygonCentroid } from 'd3-polygon';

import { clampToRange } from '../numbers/range';
import type { Relief } from '../relief/computeRelief';
import type { GridLayout } from '../relief/grid';
import type { Size, Viewport } from './viewport';

/** The share of the grid's width that is shown; the rest is mostly outside the surveyed fan. */
const VISIBLE_WIDTH_FRACTION = 0.66;
const MAX_VISIBLE_HEIGHT_FRACTION = 0.9;
const MIN_VISIBLE_HEIGHT_M = 20;

/** Divides the vertical scale, so that the crop of a narrow survey shows several depth bands. */
export function getThumbnailCompression(grid: GridLayout, { width, height }: Size): number {
  const visibleHeightM = ((grid.maxXM - grid.minXM) * VISIBLE_WIDTH_FRACTION * height) / width;
  const maxVisibleHeightM = (grid.maxYM - grid.minYM) * MAX_VISIBLE_HEIGHT_FRACTION;
  return Math.max(1, Math.min(MIN_VISIBLE_HEIGHT_M, maxVisibleHeightM) / visibleHeightM);
}

/** A crop about the middle of the surveyed area that lies wholly on the grid. */
export function getThumbnailViewport(
  { grid, surveyOutline }: Relief,
  { width, height }: Size,
): Viewport {
  const scale = Math.max(
    width / ((grid.maxXM - grid.minXM) * VISIBLE_WIDTH_FRACTION),
    height / ((grid.maxYM - grid.minYM) * MAX_VISIBLE_HEIGHT_FRACTION),
  );
  const [centreXM, centreYM] = polygonCentroid(surveyOutline);
  return {
    scale,
    x: clampToRange(width / 2 - centreXM * scale, {
      min: width - grid.maxXM * scale,
      max: -grid.minXM * scale,
    }),
    y: clampToRange(height / 2 + centreYM * scale, {
      min: height + grid.minYM * scale,
      max: grid.maxYM * scale,
    }),
  };
}
