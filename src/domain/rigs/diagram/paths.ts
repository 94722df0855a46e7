import type { Vector } from './figure';

export interface Rectangle extends Vector {
  width: number;
  height: number;
}

/** A cubic Bézier curve. */
export type Curve = [start: Vector, startControl: Vector, endControl: Vector, end: Vector];

/** The increments of the R2 low-discrepancy sequence. */
const SCATTER_STEP: Vector = { x: 0.7548776662, y: 0.569840291 };
const SCATTER_JITTER = 0.06;

function formatVectors(vectors: Vector[]): string {
  return vectors.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

export function createLinePath(start: Vector, ...points: Vector[]): string {
  return `M${formatVectors([start])}L${formatVectors(points)}`;
}

export function createCurvePath([start, ...points]: Curve): string {
  return `M${formatVectors([start])}C${formatVectors(points)}`;
}

export function getCurveMidpoint([start, startControl, endControl, end]: Curve): Vector {
  return {
    x: (start.x + 3 * startControl.x + 3 * endControl.x + end.x) / 8,
    y: (start.y + 3 * startControl.y + 3 * endControl.y + end.y) / 8,
  };
}

/** Repeats `relativePath`, which has only relative commands, from each of `points`. */
export function repeatPath(relativePath: string, points: Vector[]): string {
  return points.map((point) => `M${formatVectors([point])}${relativePath}`).join('');
}

export function createEllipsePath(centre: Vector, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return repeatPath(`m${-radiusX} 0${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`, [centre]);
}

/** `count` deterministic points that cover `area` evenly without forming a visible grid. */
export function scatterPoints(area: Rectangle, count: number, firstIndex = 1): Vector[] {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const jitter = SCATTER_JITTER * Math.sin(index * index);
    return {
      x: area.x + area.width * ((index * SCATTER_STEP.x + jitter / 4) % 1),
      y: area.y + area.height * ((index * SCATTER_STEP.y + jitter) % 1),
    };
  });
}
