import type { LeadType } from '../tackle';
import { drawMaggot } from './baits';
import { fillPath, strokePath, type Figure, type Vector } from './figure';
import { createEllipsePath, repeatPath, scatterPoints } from './paths';

/** A lead or feeder that is attached at the origin and extends `length` along +x. */
interface LeadBody {
  length: number;
  topY: number;
  bottomY: number;
  figures: Figure[];
}

function drawLead(outlinePath: string, shadePath: string, glossPath: string): Figure[] {
  const speckles = scatterPoints({ x: 17, y: -5, width: 22, height: 11 }, 12);
  return [
    fillPath(outlinePath, 'lead'),
    fillPath(shadePath, 'shadow', 0.24),
    strokePath(repeatPath('h0.4', speckles), 'shadow', 1.2, { opacity: 0.22 }),
    strokePath(glossPath, 'gloss', 2, { opacity: 0.35 }),
  ];
}

function drawPellets(points: Vector[]): Figure[] {
  const darkPoints = points.filter((_, index) => Math.sin(index ** 2) < 0.4);
  const lightPoints = points.filter((point) => !darkPoints.includes(point));
  return [
    strokePath(repeatPath('l1 0.6', darkPoints), 'feedDark', 1.9, { opacity: 0.8 }),
    strokePath(repeatPath('l0.9 -0.7', lightPoints), 'gloss', 1.9, { opacity: 0.35 }),
  ];
}

/** The pellets inside the half ellipse that a method or hybrid feeder carries. */
const MOUND_PELLETS = scatterPoints({ x: 8, y: -19, width: 54, height: 21 }, 72).filter(
  ({ x, y }) => Math.hypot((x - 35) / 26, (y - 2) / 21) < 1,
);
const MOUND_FIGURES = [
  fillPath('M5 3C7 -12 20 -21 36 -21C53 -21 63 -11 64 3Z', 'feed'),
  ...drawPellets(MOUND_PELLETS),
];

const MAGGOT_FEEDER_HOLES = [16, 25, 34, 43].flatMap((x) => [
  { x, y: -6.5 },
  { x: x - 2, y: 2 },
]);

export const LEAD_BODIES: Record<LeadType, LeadBody> = {
  pear: {
    length: 46,
    topY: -13,
    bottomY: 13,
    figures: drawLead(
      'M0 -2.5C10 -4 20 -13 32 -13C41 -13 46 -7 46 0C46 7 41 13 32 13C20 13 10 4 0 2.5Z',
      'M0 1C14 2 34 14 46 0C46 7 41 13 32 13C20 13 10 4 0 2.5Z',
      'M20 -6.5Q31 -12 39 -7',
    ),
  },
  flat_pear: {
    length: 52,
    topY: -10,
    bottomY: 9,
    figures: drawLead(
      'M0 -3C12 -5 22 -10 38 -10C48 -10 52 -6 52 0C52 6 48 9 40 9H26C16 9 8 4 0 3Z',
      'M0 1L22 3.5H42Q50 3.5 52 0C52 6 48 9 40 9H26C16 9 8 4 0 3Z',
      'M20 -4.8Q34 -8.4 45 -6.2',
    ),
  },
  distance: {
    length: 58,
    topY: -10,
    bottomY: 10,
    figures: drawLead(
      'M0 -2.5L32 -9.6C44 -11.6 54 -6 58 0C54 6 44 11.6 32 9.6L0 2.5Z',
      'M0 1C20 3 42 7 58 0C54 6 44 11.6 32 9.6L0 2.5Z',
      'M18 -3.8L34 -6.6Q42 -7.4 48 -4.6',
    ),
  },
  gripper: {
    length: 46,
    topY: -14,
    bottomY: 14,
    figures: [
      fillPath(
        'M0 -3C8 -5 13 -14 28 -14C40 -14 46 -8 46 0C46 8 40 14 28 14C13 14 8 5 0 3Z' +
          createEllipsePath({ x: 28, y: 0 }, 7, 4.5),
        'lead',
      ),
      strokePath(createEllipsePath({ x: 28, y: 0 }, 7, 4.5), 'shadow', 1.4, { opacity: 0.3 }),
      strokePath(
        'M15 0h.1M19 -7h.1M28 -9.5h.1M37 -7h.1M41 0h.1M37 7h.1M28 9.5h.1M19 7h.1',
        'gloss',
        3.2,
        { opacity: 0.4 },
      ),
    ],
  },
  method_feeder: {
    length: 66,
    topY: -21,
    bottomY: 9,
    figures: [
      ...MOUND_FIGURES,
      strokePath('M15 4Q14 -7 19 -12M33 4Q32 -9 36 -17M51 4Q50 -7 53 -12', 'frame', 2.6),
      fillPath('M0 -2.5H4V2.5H62V-2.5H66V5Q66 9 61 9H6Q0 9 0 4Z', 'frame'),
      strokePath('M8 8H59', 'lead', 3),
    ],
  },
  hybrid_feeder: {
    length: 66,
    topY: -21,
    bottomY: 9,
    figures: [
      ...MOUND_FIGURES,
      fillPath('M0 -3Q30 -3 62 -9Q66 -9 66 -4C66 5 62 9 54 9H14C6 9 0 5 0 -3Z', 'frame'),
      strokePath('M4 -1.6Q30 -2 62 -7', 'gloss', 1, { opacity: 0.35 }),
      strokePath('M18 2.4h5M31 1.8h5M44 1h5', 'feedDark', 2.8),
      strokePath('M14 8.4H54', 'lead', 3),
    ],
  },
  cage_feeder: {
    length: 54,
    topY: -13,
    bottomY: 16,
    figures: [
      strokePath('M0 0L8 13', 'frame', 1.8),
      fillPath('M9 -13H47Q55 -10 53 -3Q57 4 52 9Q51 13 47 13H9Q3 7 5 0Q3 -8 9 -13Z', 'feed'),
      ...drawPellets(scatterPoints({ x: 7, y: -10, width: 44, height: 20 }, 36)),
      strokePath(
        'M9 -13H47V13H9ZM9 -4.4H47M9 4.4H47M16.6 -13V13M24.2 -13V13M31.8 -13V13M39.4 -13V13',
        'mesh',
        1.8,
      ),
      strokePath('M9 14H47', 'lead', 5),
    ],
  },
  maggot_feeder: {
    length: 56,
    topY: -12,
    bottomY: 15,
    figures: [
      fillPath('M0 -2Q3 -12 11 -12H47Q56 -12 56 0Q56 12 47 12H11Q3 12 0 2Z', 'plastic'),
      strokePath('M9 -11.4V11.4M49 -11.4V11.4', 'shadow', 1.2, { opacity: 0.35 }),
      strokePath(repeatPath('h.1', MAGGOT_FEEDER_HOLES), 'shadow', 5, { opacity: 0.65 }),
      strokePath('M13 12H45', 'lead', 5),
      drawMaggot('redMaggot', { x: 25, y: -6.5, angleDeg: -70, scale: 0.6 }),
      drawMaggot('maggot', { x: 43, y: -6.5, angleDeg: -40, scale: 0.6 }),
      drawMaggot('maggot', { x: 23, y: 2, angleDeg: 50, scale: 0.5 }),
    ],
  },
};
