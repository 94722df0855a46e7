import type { Presentation } from '../tackle';
import {
  fillPath,
  strokePath,
  transformFigures,
  type Figure,
  type PaintName,
  type Transform,
  type Vector,
} from './figure';
import { createEllipsePath } from './paths';

export type BaitName = Presentation | 'pellet' | 'maggots' | 'foam';

/** A hookbait that is attached at the origin, extends along +x and fits in the given circle. */
interface Bait {
  centre: Vector;
  radius: number;
  figures: Figure[];
}

function drawBoilie(paint: PaintName, transform: Transform): Figure {
  return transformFigures(
    [
      fillPath(createEllipsePath({ x: 0, y: 0 }, 14), paint),
      fillPath('M-9.9 -9.9A14 14 0 0 0 9.9 9.9A19 19 0 0 1 -9.9 -9.9Z', 'shadow', 0.16),
      fillPath(createEllipsePath({ x: 5, y: -5 }, 3.4), 'gloss', 0.45),
    ],
    transform,
  );
}

const MAGGOT_PATH =
  'M-1 -3C5 -6.4 14 -5.4 19.4 0.6Q20.4 3 17.6 2.8C12 1.2 7 2 2 4C-3 5.4 -5 -0.6 -1 -3Z';

export function drawMaggot(paint: PaintName, transform: Transform): Figure {
  return transformFigures(
    [
      strokePath(MAGGOT_PATH, 'shadow', 1, { opacity: 0.3 }),
      fillPath(MAGGOT_PATH, paint),
      strokePath(
        'M1.4 -4l1.8 7.4M5 -4.8l1 7.2M8.6 -4.8v6.6M12.2 -4l-.8 5.8M15.6 -2.4l-1.2 4.4',
        'shadow',
        0.6,
        { opacity: 0.25 },
      ),
    ],
    transform,
  );
}

export const BAITS: Record<BaitName, Bait> = {
  bottom_bait: {
    centre: { x: 14, y: 0 },
    radius: 14,
    figures: [drawBoilie('boilie', { x: 14, y: 0 }), strokePath('M29 -3.5V3.5', 'topper', 2)],
  },
  pop_up: {
    centre: { x: 14, y: 0 },
    radius: 14,
    figures: [drawBoilie('popUp', { x: 14, y: 0 })],
  },
  snowman: {
    centre: { x: 19, y: -8 },
    radius: 23,
    figures: [
      drawBoilie('boilie', { x: 14, y: 0 }),
      drawBoilie('topper', { x: 26, y: -19.5, scale: 0.74 }),
    ],
  },
  wafter: {
    centre: { x: 14, y: 0 },
    radius: 14,
    figures: [
      fillPath(
        'M9 -10Q14 -8.4 19 -10C31 -11 31 11 19 10Q14 8.4 9 10C-3 11 -3 -11 9 -10Z',
        'wafter',
      ),
      fillPath('M.6 4Q14 7 27.4 4Q25.6 10.6 19 10Q14 8.4 9 10Q2.4 10.6 .6 4Z', 'shadow', 0.16),
      strokePath('M7 -6Q14 -4.4 21 -6', 'gloss', 2.2, { opacity: 0.45 }),
    ],
  },
  pellet: {
    centre: { x: 9, y: 0 },
    radius: 14,
    figures: [
      fillPath('M4 -14H14Q18 -14 18 -10V10Q18 14 14 14H4Q0 14 0 10V-10Q0 -14 4 -14Z', 'boilie'),
      strokePath('M13.5 -10V10', 'gloss', 2.2, { opacity: 0.3 }),
      strokePath('M0 0H18', 'maggot', 4),
    ],
  },
  maggots: {
    centre: { x: 11, y: 0 },
    radius: 13,
    figures: [
      drawMaggot('redMaggot', { x: 1, y: -3, angleDeg: -24 }),
      drawMaggot('maggot', { x: 1, y: 4.5, angleDeg: 22 }),
    ],
  },
  foam: {
    centre: { x: 8, y: -7 },
    radius: 17,
    figures: [
      fillPath('M-6 -14H13V0H-6Q-9 0 -9 -3V-11Q-9 -14 -6 -14Z', 'foam'),
      fillPath('M13 -14H23Q26 -14 26 -11V-3Q26 0 23 0H13Z', 'topper'),
      strokePath('M-5 -10.6H22', 'gloss', 1.6, { opacity: 0.3 }),
      strokePath('M3 -14V1', 'redMaggot', 3),
    ],
  },
};
