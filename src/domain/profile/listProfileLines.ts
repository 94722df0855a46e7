import type { Hotspot } from '../hotspots/hotspot';
import type { Reading } from '../readings/reading';

/** Under half of the 5° step between cast lines, so that two of them never share a reading. */
const LINE_TOLERANCE_DEG = 2;

/** A direction from the swim, and what lies on it, nearest first. */
export interface ProfileLine {
  angleDeg: number;
  readings: Reading[];
  hotspots: Hotspot[];
}

/** One line per direction that has a reading or a hotspot, from left to right. */
export function listProfileLines(
  readings: readonly Reading[],
  hotspots: readonly Hotspot[],
): ProfileLine[] {
  const anglesDeg = new Set([...readings, ...hotspots].map(({ angleDeg }) => angleDeg));
  return [...anglesDeg]
    .sort((first, second) => first - second)
    .map((angleDeg) => ({
      angleDeg,
      readings: listOnLine(readings, angleDeg),
      hotspots: listOnLine(hotspots, angleDeg),
    }));
}

function listOnLine<Item extends Reading | Hotspot>(items: readonly Item[], angleDeg: number) {
  return items
    .filter((item) => Math.abs(item.angleDeg - angleDeg) <= LINE_TOLERANCE_DEG)
    .sort((first, second) => first.wraps - second.wraps);
}

function countCasts({ angleDeg, readings }: ProfileLine): number {
  return readings.filter((reading) => reading.angleDeg === angleDeg).length;
}

/** The line with the most readings; of several, the one nearest the landmark. */
export function findDefaultProfileLine(lines: readonly ProfileLine[]): ProfileLine | undefined {
  return [...lines]
    .sort((a, b) => countCasts(b) - countCasts(a) || Math.abs(a.angleDeg) - Math.abs(b.angleDeg))
    .at(0);
}
