import { RADIANS_PER_DEGREE } from '../../geometry/position';
import type { Transform, Vector } from './figure';

export interface Rectangle extends Vector {
  width: number;
  height: number;
}

/** A cubic Bézier curve. */
export type Curve = [start: Vector, startControl: Vector, endControl: Vector, end: Vector];

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function formatVectors(vectors: Vector[]): string {
  return vectors.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

export function createLinePath(start: Vector, ...points: Vector[]): string {
  return `M${formatVectors([start])}L${formatVectors(points)}`;
}

export function createCurvePath([start, ...points]: Curve): string {
  return `M${formatVectors([start])}C${formatVectors(points)}`;
}

/** The position and direction of `curve` at parameter `t`, by De Casteljau's algorithm. */
export function sampleCurve(curve: Curve, t: number): Transform {
  function interpolatePoints(points: Vector[]): Vector[] {
    return points.slice(1).map(({ x, y }, index) => ({
      x: (1 - t) * points[index].x + t * x,
      y: (1 - t) * points[index].y + t * y,
    }));
  }
  const [before, after] = interpolatePoints(interpolatePoints(curve));
  const [position] = interpolatePoints([before, after]);
  const angleDeg = Math.atan2(after.y - before.y, after.x - before.x) / RADIANS_PER_DEGREE;
  return { ...position, angleDeg };
}

/** Repeats `relativePath`, which has only relative commands, from each of `points`. */
export function repeatPath(relativePath: string, points: Vector[]): string {
  return points.map((point) => `M${formatVectors([point])}${relativePath}`).join('');
}

export function createEllipsePath(centre: Vector, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return repeatPath(`m${-radiusX} 0${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`, [centre]);
}

/** A jittered Fibonacci lattice: `count` deterministic points that cover `area` evenly. */
export function scatterPoints(area: Rectangle, count: number, seed = 0): Vector[] {
  return Array.from({ length: count }, (_, index) => {
    const jitter = Math.sin((index + seed) ** 2);
    return {
      x: area.x + (area.width * (index + (1 + jitter) / 2)) / count,
      y: area.y + area.height * (((index + seed) * GOLDEN_RATIO + jitter / 16) % 1),
    };
  });
}
