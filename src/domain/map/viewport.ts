import type { Point } from '../geometry/position';
import { getRange } from '../numbers/range';

export interface Size {
  width: number;
  height: number;
}

/** In dp from the top left of the map view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Maps a plane with +y up to the screen: `x` and `y` locate its origin, `scale` is dp per metre. */
export interface Viewport extends ScreenPoint {
  scale: number;
}

/** Where a point `depthM` below the water surface appears on the screen. */
export type Projection = (point: Point, depthM?: number) => ScreenPoint;

/** Room for the landmark, the ring labels and the swim's name. */
export const LABELLED_FRAME_PADDING = 26;
const MIN_FRAME_LENGTH = 40;

/** The largest viewport that shows all `points`, centred in `size`. */
export function fitViewport(
  points: readonly Point[],
  size: Size,
  padding = LABELLED_FRAME_PADDING,
): Viewport {
  const xRange = getRange(points.map(({ xM }) => xM));
  const yRange = getRange(points.map(({ yM }) => yM));
  const width = Math.max(MIN_FRAME_LENGTH, size.width - 2 * padding);
  const height = Math.max(MIN_FRAME_LENGTH, size.height - 2 * padding);
  const scale = Math.min(width / (xRange.max - xRange.min), height / (yRange.max - yRange.min));
  return {
    scale,
    x: (size.width - scale * (xRange.min + xRange.max)) / 2,
    y: (size.height + scale * (yRange.min + yRange.max)) / 2,
  };
}

export function projectPoint({ xM, yM }: Point, viewport: Viewport): ScreenPoint {
  return { x: viewport.x + xM * viewport.scale, y: viewport.y - yM * viewport.scale };
}

export function unprojectPoint({ x, y }: ScreenPoint, viewport: Viewport): Point {
  return { xM: (x - viewport.x) / viewport.scale, yM: (viewport.y - y) / viewport.scale };
}

export function getScreenDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
