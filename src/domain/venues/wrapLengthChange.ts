import { formatWraps } from '../geometry/formatPosition';
import { WRAPS_RANGE } from '../geometry/position';
import { CLIP_WRAPS_RANGE, type Hotspot } from '../hotspots/hotspot';
import { isInRange } from '../numbers/range';
import { removeRoundingError } from '../numbers/removeRoundingError';
import type { Reading } from '../readings/reading';

/** The rows of one swim that store wrap counts. */
export interface SwimPositions {
  readings: readonly Reading[];
  hotspots: readonly Hotspot[];
}

export interface WrapLengthChange {
  oldWrapLengthM: number;
  newWrapLengthM: number;
}

/** The wrap count that gives the same distance after `change`. */
export function convertWraps(wraps: number, change: WrapLengthChange): number {
  // A rounding error could move a result that is on a range limit out of the range.
  return removeRoundingError((wraps * change.oldWrapLengthM) / change.newWrapLengthM);
}

/** Recalculates every wrap count, so that distances stay the same. The results are not clamped. */
export function convertPositions(
  { readings, hotspots }: SwimPositions,
  change: WrapLengthChange,
): SwimPositions {
  const convertClip = (wraps: number | null) =>
    wraps === null ? null : convertWraps(wraps, change);
  return {
    readings: readings.map((reading) => ({
      ...reading,
      wraps: convertWraps(reading.wraps, change),
    })),
    hotspots: hotspots.map((hotspot) => ({
      ...hotspot,
      wraps: convertWraps(hotspot.wraps, change),
      rodClipWraps: convertClip(hotspot.rodClipWraps),
      spodClipWraps: convertClip(hotspot.spodClipWraps),
    })),
  };
}

/** Returns the reason why `positions` cannot keep their distances after `change`, or null. */
export function getConversionError(
  positions: SwimPositions,
  change: WrapLengthChange,
): string | null {
  const { readings, hotspots } = convertPositions(positions, change);
  // Descending, so that the message names the largest excess.
  const readingWraps = readings.map(({ wraps }) => wraps).sort((first, second) => second - first);
  const wrapCounts = [
    ...readingWraps.map((wraps) => ({ subject: 'A reading', wraps, range: WRAPS_RANGE })),
    ...hotspots.flatMap(({ label, wraps, rodClipWraps, spodClipWraps }) => [
      { subject: `“${label}”`, wraps, range: WRAPS_RANGE },
      { subject: `The rod clip for “${label}”`, wraps: rodClipWraps, range: CLIP_WRAPS_RANGE },
      { subject: `The spod clip for “${label}”`, wraps: spodClipWraps, range: CLIP_WRAPS_RANGE },
    ]),
  ];
  for (const { subject, wraps, range } of wrapCounts) {
    if (wraps === null || isInRange(wraps, range)) continue;
    const limit =
      wraps > range.max ? `over the maximum of ${range.max}` : `under the minimum of ${range.min}`;
    return `${subject} would be at ${formatWraps(wraps)}, ${limit}.`;
  }
  return null;
}

/** The wrap count of the furthest reading or hotspot, or null when there is neither. */
export function getFurthestWraps({ readings, hotspots }: SwimPositions): number | null {
  const wrapCounts = [...readings, ...hotspots].map(({ wraps }) => wraps);
  return wrapCounts.length === 0 ? null : Math.max(...wrapCounts);
}
