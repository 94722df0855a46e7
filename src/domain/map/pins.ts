import type { Hotspot } from '../hotspots/hotspot';
import { containsPoint, type Box } from './labelLayout';
import { getScreenDistance, type ScreenPoint, type Size } from './viewport';

export const PIN_SIZE: Size = { width: 28, height: 36 };
export const COLLAPSED_PIN_RADIUS = 5;

const TOUCH_TARGET_SIZE: Size = { width: 48, height: 48 };
/** In dp between two tips. */
const NEIGHBOUR_DISTANCE = 40;
const MAX_NEIGHBOUR_COUNT = 2;

export interface Pin {
  hotspot: Hotspot;
  tip: ScreenPoint;
  isSelected: boolean;
  rodNumbers: number[];
  /** Drawn as an unlabelled dot at `tip`. */
  isCollapsed?: boolean;
}

export function getPinBox({ tip, isCollapsed }: Pick<Pin, 'tip' | 'isCollapsed'>): Box {
  return isCollapsed
    ? { ...tip, width: 2 * COLLAPSED_PIN_RADIUS, height: 2 * COLLAPSED_PIN_RADIUS }
    : { x: tip.x, y: tip.y - PIN_SIZE.height / 2, ...PIN_SIZE };
}

/** Collapses the pins of a cluster that would hide the relief, unless selected or with a rod. */
export function collapseClusteredPins(pins: readonly Pin[]): Pin[] {
  return pins.map((pin) => {
    if (pin.isSelected || pin.rodNumbers.length > 0) return pin;
    const neighbours = pins.filter(
      (other) => other !== pin && getScreenDistance(other.tip, pin.tip) < NEIGHBOUR_DISTANCE,
    );
    return { ...pin, isCollapsed: neighbours.length > MAX_NEIGHBOUR_COUNT };
  });
}

/** The pin whose centre is nearest to `touch`; of coincident pins, the last drawn. */
export function findTouchedPin(pins: readonly Pin[], touch: ScreenPoint): Pin | undefined {
  const getTouchDistance = (pin: Pin) => getScreenDistance(getPinBox(pin), touch);
  return pins
    .filter((pin) => containsPoint({ ...getPinBox(pin), ...TOUCH_TARGET_SIZE }, touch))
    .sort((first, second) => getTouchDistance(second) - getTouchDistance(first))
    .at(-1);
}
