import type { Size } from '../map/viewport';
import type { Range } from '../numbers/range';
import { getDistanceStepScale, type SwimMeasurement } from '../readings/stepScales';
import { LENGTH_DISPLAY_UNITS, type LengthUnit } from '../units/units';

/** Room for the depth axis, a pin with its label above the water, and the distance axis. */
const PLOT_MARGINS = { left: 56, right: 16, top: 64, bottom: 22 };
/** Room for a depth label below the deepest reading. */
const GROUND_HEIGHT = 30;
const MIN_PLOT_HEIGHT = 60;
const TICK_INTERVALS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MIN_TICK_SPACING = { distance: 48, depth: 28 };

interface AxisTick {
  /** In the displayed unit. */
  value: number;
  /** In dp, along the axis. */
  offset: number;
}

/** Ticks at round displayed values. `range` and the argument of `getOffset` are stored values. */
function listTicks(
  range: Range,
  displayFactor: number,
  getOffset: (storedValue: number) => number,
  minSpacing: number,
): AxisTick[] {
  const dpPerUnit = getOffset(1 / displayFactor) - getOffset(0);
  const interval = TICK_INTERVALS.find((candidate) => candidate * dpPerUnit >= minSpacing);
  if (!interval) return [];
  const firstIndex = Math.ceil((range.min * displayFactor) / interval);
  const lastIndex = Math.floor((range.max * displayFactor) / interval);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => {
    const value = (firstIndex + index) * interval;
    return { value, offset: getOffset(value / displayFactor) };
  });
}

/** Maps `wrapsRange` and the depths down to `maxDepthM` to a view of `size`. */
export function createProfileScale(
  wrapsRange: Range,
  maxDepthM: number,
  size: Size,
  swim: SwimMeasurement,
  lengthUnit: LengthUnit,
) {
  const { left, top } = PLOT_MARGINS;
  const right = size.width - PLOT_MARGINS.right;
  const bottom = Math.max(top + MIN_PLOT_HEIGHT, size.height - PLOT_MARGINS.bottom);
  const getX = (wraps: number) =>
    left + ((right - left) * (wraps - wrapsRange.min)) / (wrapsRange.max - wrapsRange.min);
  const getY = (depthM: number) => top + ((bottom - GROUND_HEIGHT - top) * depthM) / maxDepthM;
  const distanceFactor = getDistanceStepScale(swim, lengthUnit, 1).displayFactor;
  const depthFactor = LENGTH_DISPLAY_UNITS[lengthUnit].factor;
  return {
    plot: { left, top, right, bottom },
    getX,
    getY,
    distanceTicks: listTicks(wrapsRange, distanceFactor, getX, MIN_TICK_SPACING.distance),
    depthTicks: listTicks({ min: 0, max: maxDepthM }, depthFactor, getY, MIN_TICK_SPACING.depth),
  };
}

export type ProfileScale = ReturnType<typeof createProfileScale>;
