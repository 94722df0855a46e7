import { groupBy } from '../collections/groupBy';
import { convertToPoint, type Point } from '../geometry/position';
import { getMedian } from '../numbers/getMedian';
import { BOTTOM_TYPES, type BottomType, type Reading } from '../readings/reading';

export type SurveyReading = Pick<Reading, 'angleDeg' | 'wraps' | 'depthM' | 'bottom'>;

/** All readings at one position. */
export interface Sample extends SurveyReading, Point {}

function getMostFrequentBottom(readings: readonly SurveyReading[]): BottomType {
  const counts = BOTTOM_TYPES.map(
    (bottom) => readings.filter((reading) => reading.bottom === bottom).length,
  );
  return BOTTOM_TYPES[counts.indexOf(Math.max(...counts))];
}

/** Merges repeated casts, and sorts by angle and wraps so that input order has no effect. */
export function createSamples(readings: readonly SurveyReading[], wrapLengthM: number): Sample[] {
  const readingsByPosition = groupBy(readings, ({ angleDeg, wraps }) => `${angleDeg} ${wraps}`);
  return [...readingsByPosition.values()]
    .map((repeatedReadings) => {
      const { angleDeg, wraps } = repeatedReadings[0];
      const { xM, yM } = convertToPoint({ angleDeg, wraps }, wrapLengthM);
      const depthM = getMedian(repeatedReadings.map((reading) => reading.depthM));
      return { angleDeg, wraps, xM, yM, depthM, bottom: getMostFrequentBottom(repeatedReadings) };
    })
    .sort((first, second) => first.angleDeg - second.angleDeg || first.wraps - second.wraps);
}
