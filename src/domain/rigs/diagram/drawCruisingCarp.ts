import { fillPath, strokePath, transformFigures, type Figure, type Transform } from './figure';

const BODY_PATH =
  'M0 0C-5 -11 -22 -24 -46 -27L-54 -39Q-60 -29 -92 -21L-93 -16Q-104 -10 -114 -9Q-124 -21 -141 -24Q-138 -8 -131 -1Q-138 7 -140 22Q-124 19 -114 7L-103 10Q-104 18 -109 24Q-96 23 -90 15Q-80 20 -68 22Q-69 29 -73 33Q-61 31 -56 23Q-47 23 -39 22Q-42 28 -47 31Q-33 29 -27 19C-14 15 -4 9 0 5L-3 2.5Z';

/** A silhouette with its mouth at the origin, facing +x. It marks mid-water in a zig's picture. */
export function drawCruisingCarp(transform: Transform): Figure {
  return transformFigures(
    [
      fillPath(BODY_PATH, 'fish'),
      strokePath('M-27 -12Q-35 2 -24 15', 'shadow', 1.4, { opacity: 0.14 }),
      strokePath('M-13 -4h.1', 'shadow', 4, { opacity: 0.25 }),
    ],
    transform,
  );
}
