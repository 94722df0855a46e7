import type { BottomType } from '../../readings/reading';
import { fillPath, strokePath, type Figure } from './figure';
import { repeatPath, scatterPoints, type Rectangle } from './paths';

/** The bed is seen from slightly above, so it extends behind the tackle up to this line. */
const HORIZON_Y = -32;
const WEED_HEIGHT = 36;

const STONE_PATH = 'c0 -4 5 -6 9 -4.6c4 1 5 5 1 6c-4 1 -10 1.4 -10 -1.4z';
const PEBBLE_PATH = 'c0 -2.6 5 -3 5.6 -.6c.4 2.4 -5.6 3 -5.6 .6z';
const LEAF_PATH = 'q6 -6 15 -2q-6 6 -15 2z';
const RIPPLE_PATH = 'q7 -2.6 14 0t14 0';
const WEED_PATH =
  'c-9 -12 -1 -20 -9 -34c12 12 5 22 11 32c-2 -16 7 -28 2 -46c9 18 0 30 1 46c3 -9 11 -13 11 -26c3 14 -6 19 -8 28z';

function drawTexture(bottom: BottomType, area: Rectangle): Figure[] {
  /** One copy of `path` for each `spacing` of the area's width. */
  function scatterPath(path: string, spacing: number, firstIndex: number, height = area.height) {
    const count = Math.round(area.width / spacing);
    return repeatPath(path, scatterPoints({ ...area, height }, count, firstIndex));
  }

  const grains = strokePath(scatterPath('h.5', 7, 100), 'bedDetail', 1.4);
  switch (bottom) {
    case 'gravel':
    case 'rock':
      return [
        grains,
        fillPath(scatterPath(STONE_PATH, 20, 1) + scatterPath(PEBBLE_PATH, 9, 40), 'bedDetail'),
      ];
    case 'sand':
      return [grains, strokePath(scatterPath(RIPPLE_PATH, 24, 1), 'bedDetail', 1.2)];
    case 'clay':
      return [
        strokePath(scatterPath('h16m5 0h4', 26, 1), 'bedDetail', 1.8),
        fillPath(scatterPath(PEBBLE_PATH, 50, 40), 'bedDetail'),
      ];
    case 'silt':
      return [grains, fillPath(scatterPath(LEAF_PATH, 30, 1), 'bedDetail')];
    case 'weed':
      return [
        fillPath(scatterPath(LEAF_PATH, 24, 40), 'bedDetail'),
        fillPath(scatterPath(WEED_PATH, 22, 1, 30), 'weed'),
      ];
  }
}

/** The highest point of the bed's picture, which the view must not cut off. */
export function getBedTopY(bottom: BottomType): number {
  return HORIZON_Y - (bottom === 'weed' ? WEED_HEIGHT : 0);
}

/** Fills `viewBox` from the horizon down. */
export function drawBed(bottom: BottomType, viewBox: Rectangle): Figure[] {
  const { x, width } = viewBox;
  const height = viewBox.y + viewBox.height - HORIZON_Y;

  // The layer overhangs the view, so that no seam shows at a fractional pixel.
  function createLayerPath(y: number, amplitude: number) {
    const wave = `q${width / 4} ${amplitude} ${width / 2} 0t${width / 2 + 4} 0`;
    return repeatPath(`${wave}v${height + 4}h${-width - 4}z`, [{ x: x - 2, y }]);
  }

  return [
    fillPath(createLayerPath(HORIZON_Y - 6, 7), 'bedFar'),
    fillPath(createLayerPath(HORIZON_Y, -5), 'bed'),
    ...drawTexture(bottom, { x: x - 8, y: HORIZON_Y + 9, width, height: height - 12 }),
  ];
}
