import { RADIANS_PER_DEGREE } from '../../geometry/position';

// Diagram coordinates: +x points away from the rod, +y down, and a hooklink rests at y = 0.

export interface Vector {
  x: number;
  y: number;
}

// prettier-ignore
export type PaintName =
  | 'bed' | 'bedFar' | 'bedDetail' | 'weed' | 'fish' | 'shadow' | 'gloss' | 'callout'
  | 'mainLine' | 'leader' | 'hooklink' | 'stiffLink' | 'steel' | 'rubber' | 'plastic' | 'putty'
  | 'lead' | 'frame' | 'mesh' | 'feed' | 'feedDark' | 'pva'
  | 'boilie' | 'popUp' | 'wafter' | 'topper' | 'foam' | 'maggot' | 'redMaggot';

export interface Shape {
  /** SVG path data. */
  path: string;
  fill?: PaintName;
  stroke?: PaintName;
  strokeWidth?: number;
  dashArray?: number[];
  opacity?: number;
}

type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

export type Figure = Shape | { matrix: Matrix; children: Figure[] };

/** Applied in this order: mirror x, scale, rotate clockwise, translate. */
export interface Transform extends Vector {
  angleDeg?: number;
  scale?: number;
  isMirrored?: boolean;
}

export const ORIGIN: Vector = { x: 0, y: 0 };

function createMatrix({ x, y, angleDeg = 0, scale = 1, isMirrored }: Transform): Matrix {
  const cos = scale * Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = scale * Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const sign = isMirrored ? -1 : 1;
  return [sign * cos, sign * sin, -sin, cos, x, y];
}

export function transformFigures(children: Figure[], transform: Transform): Figure {
  return { matrix: createMatrix(transform), children };
}

export function transformVector(vector: Vector, transform: Transform): Vector {
  const [a, b, c, d, x, y] = createMatrix(transform);
  return { x: a * vector.x + c * vector.y + x, y: b * vector.x + d * vector.y + y };
}

export function offsetVector({ x, y }: Vector, deltaX: number, deltaY: number): Vector {
  return { x: x + deltaX, y: y + deltaY };
}

export function fillPath(path: string, fill: PaintName, opacity?: number): Shape {
  return { path, fill, opacity };
}

export function strokePath(
  path: string,
  stroke: PaintName,
  strokeWidth: number,
  options?: Pick<Shape, 'dashArray' | 'opacity'>,
): Shape {
  return { path, stroke, strokeWidth, ...options };
}
