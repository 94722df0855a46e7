import type { BaitEntry } from '../entries/baitEntry';
import { ROD_NUMBERS } from '../entries/entryFields';
import type { Timeline, TimelineEntry } from '../entries/timeline';
import type { RigEntry } from '../rigs/rigEntry';
import { getSessionEndMs, type Session } from '../session/session';
import { getInstantMs } from '../time/timestamp';

export interface RodState {
  rodNo: number;
  rig: RigEntry | null;
  bait: BaitEntry | null;
  /** The hotspot of the latest cast. It is kept after a retrieve, as the target of a recast. */
  hotspotId: string | null;
  /** The instant of the latest cast; null before the first cast and after a retrieve. */
  castAtMs: number | null;
  /** True from a catch or a lost fish until the next cast or retrieve. */
  isAwaitingRecast: boolean;
}

export function createRodState(rodNo: number): RodState {
  return { rodNo, rig: null, bait: null, hotspotId: null, castAtMs: null, isAwaitingRecast: false };
}

/** Returns null for an entry that belongs to no rod. */
export function getRodNumber(entry: TimelineEntry): number | null {
  return 'rodNo' in entry ? entry.rodNo : null;
}

/** The state transition for one `entry` of the rod that `state` describes. */
export function applyRodEntry(state: RodState, entry: TimelineEntry): RodState {
  if (entry.kind === 'rig') return { ...state, rig: entry };
  if (entry.kind === 'bait') return { ...state, bait: entry };
  if (entry.kind === 'catch') return { ...state, isAwaitingRecast: true };
  if (entry.kind !== 'rod') return state;
  switch (entry.type) {
    case 'cast':
      return {
        ...state,
        hotspotId: entry.hotspotId,
        castAtMs: getInstantMs(entry.at),
        isAwaitingRecast: false,
      };
    case 'retrieve':
      return { ...state, castAtMs: null, isAwaitingRecast: false };
    case 'lost_fish':
      return { ...state, isAwaitingRecast: true };
  }
}

/** Derives the state of rod `rodNo` from the entries at or before `instantMs` (default: all). */
export function getRodState(timeline: Timeline, rodNo: number, instantMs = Infinity): RodState {
  return timeline
    .filter((entry) => getRodNumber(entry) === rodNo && getInstantMs(entry.at) <= instantMs)
    .reduce(applyRodEntry, createRodState(rodNo));
}

/** The rod numbers that any entry names, ascending. */
export function listRodNumbersInUse(timeline: Timeline): number[] {
  const rodNumbers = new Set(timeline.map(getRodNumber));
  return ROD_NUMBERS.filter((rodNo) => rodNumbers.has(rodNo));
}

/** The latest state of each rod in use, by ascending rod number. */
export function listRodStates(timeline: Timeline): RodState[] {
  return listRodNumbersInUse(timeline).map((rodNo) => getRodState(timeline, rodNo));
}

/** Returns the lowest rod number that is not in `rods`, or null when all are in use. */
export function findUnusedRodNumber(rods: readonly RodState[]): number | null {
  return ROD_NUMBERS.find((rodNo) => rods.every((rod) => rod.rodNo !== rodNo)) ?? null;
}

/**
 * The time from the latest cast to `instantMs`, given the rod's state at that instant.
 * Returns null unless the rod is fishing: from a cast until its retrieve or the end of `session`.
 */
export function getTimeInWaterMs(
  { castAtMs }: RodState,
  session: Pick<Session, 'endAt'>,
  instantMs: number,
): number | null {
  if (castAtMs === null || instantMs >= getSessionEndMs(session, Infinity)) return null;
  return Math.max(0, instantMs - castAtMs);
}
