import { convertToPoint } from '../../src/domain/geometry/position';
import { BOTTOM_TYPES } from '../../src/domain/readings/reading';
import { DEFAULT_WRAP_LENGTH_M } from '../../src/domain/venues/swim';

const READINGS_PER_LINE = 20;

/** Readings over an undulating bed, one wrap apart on lines 5° apart; 500 span −60° to 60°. */
export function createDenseSurvey(readingCount: number) {
  return Array.from({ length: readingCount }, (_, index) => {
    const position = {
      angleDeg: -60 + 5 * Math.floor(index / READINGS_PER_LINE),
      wraps: 5 + (index % READINGS_PER_LINE),
    };
    const { xM, yM } = convertToPoint(position, DEFAULT_WRAP_LENGTH_M);
    const depthM = 1.6 + yM / 40 + Math.sin(xM / 17) * Math.cos(yM / 11);
    return {
      ...position,
      depthM: Number(depthM.toFixed(1)),
      bottom: BOTTOM_TYPES[Math.max(0, 4 - Math.floor(depthM))],
    };
  });
}
