import { isTallyWithoutDetails } from '../catches/catch';
import type { Timeline, TimelineEntry } from '../entries/timeline';
import { applyRodEntry, createRodState, type RodState } from '../rods/getRodState';
import { getLocalDate, type LocalDate } from '../time/timestamp';

interface TimelineDay {
  /** The recorded date, which does not depend on the device's time zone. */
  date: LocalDate;
  /** Each group is one entry, or a run of consecutive tallied fish and recasts. Oldest first. */
  groups: TimelineEntry[][];
}

/** The ids of the casts that put a fishing rod back on the hotspot of its previous cast. */
export function findRecastIds(timeline: Timeline): Set<string> {
  const statesByRodNo = new Map<number, RodState>();
  const recastIds = new Set<string>();
  for (const entry of timeline) {
    if (entry.kind !== 'rod') continue;
    const state = statesByRodNo.get(entry.rodNo) ?? createRodState(entry.rodNo);
    if (entry.type === 'cast' && state.castAtMs !== null && state.hotspotId === entry.hotspotId) {
      recastIds.add(entry.id);
    }
    statesByRodNo.set(entry.rodNo, applyRodEntry(state, entry));
  }
  return recastIds;
}

/** An entry with a weight, a photo or a note is not foldable, because a run would hide it. */
function isFoldable(entry: TimelineEntry, recastIds: ReadonlySet<string>): boolean {
  if (entry.kind === 'rod') return recastIds.has(entry.id) && entry.note === null;
  return entry.kind === 'catch' && isTallyWithoutDetails(entry);
}

function groupAdjacent(
  entries: Timeline,
  areInSameGroup: (previous: TimelineEntry, next: TimelineEntry) => boolean,
): TimelineEntry[][] {
  const groups: TimelineEntry[][] = [];
  entries.forEach((entry, index) => {
    if (index > 0 && areInSameGroup(entries[index - 1], entry))
      groups[groups.length - 1].push(entry);
    else groups.push([entry]);
  });
  return groups;
}

/** Oldest day first. A run does not continue past midnight. */
export function groupTimeline(timeline: Timeline, recastIds: ReadonlySet<string>): TimelineDay[] {
  return groupAdjacent(timeline, (a, b) => getLocalDate(a.at) === getLocalDate(b.at)).map(
    (entries) => ({
      date: getLocalDate(entries[0].at),
      groups: groupAdjacent(
        entries,
        (a, b) => isFoldable(a, recastIds) && isFoldable(b, recastIds),
      ),
    }),
  );
}
