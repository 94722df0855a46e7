import {
  fillPath,
  strokePath,
  transformFigures,
  transformVector,
  type Transform,
  type Vector,
} from './figure';
import { repeatPath, scatterPoints, type Rectangle } from './paths';

/** The bag is tied at the origin and extends along +x. */
export const PVA_BAG_LENGTH = 108;
const BAG_CORNERS: Vector[] = [
  { x: -12, y: -56 },
  { x: PVA_BAG_LENGTH, y: 28 },
];
const BAG_PATH =
  'M0 -3C10 -12 12 -52 42 -54L92 -55Q106 -56 107 -42Q111 -14 107 14Q106 27 92 26L40 25C16 24 10 9 0 3Z';
const NECK_PATH = 'M0 -3L-11 -12L-9 -4L-13 1L-9 5L-10 12L0 3Z';
const PELLET_AREA: Rectangle = { x: 28, y: -46, width: 72, height: 64 };
const PELLET_COUNT = 46;
const NECK_PELLETS = [
  { x: 19, y: -22 },
  { x: 13, y: -10 },
  { x: 21, y: -33 },
  { x: 20, y: 11 },
];

/** The `contents` go behind the tackle in the bag, and the `film` in front of it. */
export function drawPvaBag(transform: Transform) {
  const lightPellets = [...scatterPoints(PELLET_AREA, PELLET_COUNT), ...NECK_PELLETS];
  const darkPellets = scatterPoints(PELLET_AREA, PELLET_COUNT, PELLET_COUNT + 1);
  const contents = [
    fillPath(BAG_PATH, 'feedDark', 0.3),
    strokePath(repeatPath('l2.4 1.2', lightPellets), 'feed', 4.2, { opacity: 0.4 }),
    strokePath(repeatPath('l1.8 -1.8', darkPellets), 'feedDark', 4.2, { opacity: 0.6 }),
  ];
  const film = [
    fillPath(BAG_PATH + NECK_PATH, 'pva', 0.12),
    strokePath(`${BAG_PATH}${NECK_PATH}M3 -4L15 -17M3 4L14 11`, 'pva', 1, { opacity: 0.75 }),
    strokePath('M84 -50Q101 -52 102 -38', 'gloss', 2, { opacity: 0.45 }),
    strokePath('M-1 -4V4M2 -4V4', 'pva', 2),
  ];
  return {
    contents: transformFigures(contents, transform),
    film: transformFigures(film, transform),
    extent: BAG_CORNERS.map((corner) => transformVector(corner, transform)),
  };
}
