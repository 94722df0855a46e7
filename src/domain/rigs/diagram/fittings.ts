import {
  fillPath,
  offsetVector,
  strokePath,
  transformFigures,
  type Figure,
  type Transform,
  type Vector,
} from './figure';
import { createEllipsePath } from './paths';

export const SWIVEL_LENGTH = 17;

export function drawRing(centre: Vector, radius: number): Figure {
  return strokePath(createEllipsePath(centre, radius), 'steel', 1.1);
}

/** A barrel swivel that extends SWIVEL_LENGTH along +x. */
export function drawSwivel(transform: Transform): Figure {
  const eyes = createEllipsePath({ x: 2, y: 0 }, 2.5) + createEllipsePath({ x: 15, y: 0 }, 2.5);
  return transformFigures(
    [strokePath(eyes, 'steel', 1.1), strokePath('M7 0H10', 'steel', 4.8)],
    transform,
  );
}

export function drawBead(centre: Vector, radius = 4.4): Figure[] {
  const glossCentre = offsetVector(centre, -radius / 4, -radius / 3);
  return [
    fillPath(createEllipsePath(centre, radius), 'rubber'),
    fillPath(createEllipsePath(glossCentre, radius / 3), 'gloss', 0.4),
  ];
}

export function drawPutty(transform: Transform): Figure {
  return transformFigures(
    [
      fillPath('M-8 0C-4 -5.4 4 -5.4 8 0C4 5.4 -4 5.4 -8 0Z', 'putty'),
      strokePath('M-3 -1.8Q0 -2.8 3 -1.8', 'gloss', 1, { opacity: 0.4 }),
    ],
    transform,
  );
}

/** A ribbed rubber cone that widens over 28 units along +x. */
export function drawSleeve(transform: Transform): Figure {
  return transformFigures(
    [
      fillPath('M0 -1.5L26 -4.4Q28 -4.4 28 -3V3Q28 4.4 26 4.4L0 1.5Z', 'rubber'),
      strokePath('M17 -3V3M20.5 -3.4V3.4M24 -3.8V3.8', 'shadow', 0.8, { opacity: 0.3 }),
    ],
    transform,
  );
}

export function drawShadow(centre: Vector, radiusX: number): Figure {
  return fillPath(createEllipsePath(centre, radiusX, 3.5), 'shadow', 0.2);
}
