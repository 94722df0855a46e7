import type { Computation } from '../computation/Computation';
import type { PolarPosition } from '../geometry/position';
import type { BedSampler } from '../hotspots/createBedSampler';
import { getRange, type Range } from '../numbers/range';
import type { BottomType } from '../readings/reading';
import type { ProfileLine } from './listProfileLines';

const INTERVAL_COUNT = 80;
const MARGIN_FRACTION = 0.06;
const MIN_MARGIN_WRAPS = 1;

export interface ProfilePoint {
  wraps: number;
  depthM: number;
  bottom: BottomType | null;
}

export interface Profile extends ProfileLine {
  wrapsRange: Range;
  /** The bed, nearest first, split where no reading is in range. */
  sections: ProfilePoint[][];
}

/** Spans `positions`, which must not be empty, with a margin at each end. */
export function getProfileWrapsRange(positions: readonly PolarPosition[]): Range {
  const { min, max } = getRange(positions.map(({ wraps }) => wraps));
  const marginWraps = Math.max(MIN_MARGIN_WRAPS, MARGIN_FRACTION * (max - min));
  return { min: Math.max(0, min - marginWraps), max: max + marginWraps };
}

/** Samples the bed at even intervals along `line`, and at each of its readings and hotspots. */
export function* computeProfile(
  line: ProfileLine,
  wrapsRange: Range,
  sampleBed: BedSampler,
): Computation<Profile> {
  const stepWraps = (wrapsRange.max - wrapsRange.min) / INTERVAL_COUNT;
  const wrapCounts = new Set([
    ...Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => wrapsRange.min + index * stepWraps),
    ...[...line.readings, ...line.hotspots].map(({ wraps }) => wraps),
  ]);

  const sections: ProfilePoint[][] = [[]];
  for (const wraps of [...wrapCounts].sort((first, second) => first - second)) {
    const { surfaceDepthM: depthM, bottom } = sampleBed({ angleDeg: line.angleDeg, wraps });
    if (depthM === null) sections.push([]);
    else sections[sections.length - 1].push({ wraps, depthM, bottom });
    yield;
  }
  return { ...line, wrapsRange, sections: sections.filter((section) => section.length > 0) };
}

/** Splits `section` into runs of one bottom type. Each run ends on the first point of the next. */
export function splitByBottom(section: readonly ProfilePoint[]): ProfilePoint[][] {
  const runs: ProfilePoint[][] = [];
  for (const point of section) {
    const currentRun = runs.at(-1);
    currentRun?.push(point);
    if (currentRun?.[0].bottom !== point.bottom) runs.push([point]);
  }
  return runs;
}

/** The ranges of wraps before, between and after the sections. A range may have zero length. */
export function listProfileGaps({ sections, wrapsRange }: Profile): Range[] {
  return Array.from({ length: sections.length + 1 }, (_, index) => ({
    min: sections[index - 1]?.at(-1)?.wraps ?? wrapsRange.min,
    max: sections[index]?.[0].wraps ?? wrapsRange.max,
  }));
}
