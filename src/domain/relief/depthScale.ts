import type { Range } from '../numbers/range';
import { LENGTH_DISPLAY_UNITS, type LengthUnit } from '../units/units';

const MAX_BAND_COUNT = 14;
/** Ascending, in the display unit. The last one divides the maximum depth range finely enough. */
const CONTOUR_INTERVALS: Record<LengthUnit, number[]> = {
  m: [0.1, 0.2, 0.5, 1, 2, 5],
  ft: [1, 2, 5, 10],
};
/** In intervals: a depth this close to a level counts as that level. */
const LEVEL_TOLERANCE = 1e-4;

/**
 * Contours are drawn this much shallower than their level, so that rounding error cannot speckle
 * a flat area that lies exactly on the level.
 */
export const CONTOUR_BIAS_M = 0.002;

/** At least two evenly spaced depths, round in `lengthUnit`, that enclose `depthRange`. */
export function getDepthLevelsM(depthRange: Range, lengthUnit: LengthUnit): number[] {
  const intervalsM = CONTOUR_INTERVALS[lengthUnit].map(
    (interval) => interval / LENGTH_DISPLAY_UNITS[lengthUnit].factor,
  );
  const minIntervalM = (depthRange.max - depthRange.min) / MAX_BAND_COUNT;
  const intervalM = intervalsM.find((candidate) => candidate >= minIntervalM) ?? minIntervalM;
  const firstIndex = Math.floor(depthRange.min / intervalM + LEVEL_TOLERANCE);
  const lastIndex = Math.max(
    firstIndex + 1,
    Math.ceil(depthRange.max / intervalM - LEVEL_TOLERANCE),
  );
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * intervalM,
  );
}
