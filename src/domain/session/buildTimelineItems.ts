import type { Timeline, TimelineEntry } from '../entries/timeline';
import type { Hotspot } from '../hotspots/hotspot';
import type { RigEntry } from '../rigs/rigEntry';
import type { LocalDate, Timestamp } from '../time/timestamp';
import { getPressureTrendsByEntryId, type PressureTrend } from '../weather/pressureTrend';
import { countSpecies, type SpeciesCount } from './countSpecies';
import { findRecastIds, groupTimeline } from './groupTimeline';

// An item holds everything that its row shows, so that an equal item needs no render.
// Day and run keys come from their oldest entry, and therefore survive a new entry.

interface DayItem {
  type: 'day';
  key: string;
  date: LocalDate;
}

export interface RunItem {
  type: 'run';
  key: string;
  startAt: Timestamp;
  endAt: Timestamp;
  fishCount: number;
  recastCount: number;
  speciesCounts: SpeciesCount[];
  isExpanded: boolean;
}

export interface EntryItem {
  type: 'entry';
  key: string;
  entry: TimelineEntry;
  hotspotLabel: string | null;
  /** For a rig entry, the preceding rig entry of the same rod. */
  previousRigEntry: RigEntry | null;
  pressureTrend: PressureTrend | null;
  isPersonalBest: boolean;
  isRecast: boolean;
  isInRun: boolean;
}

export type TimelineItem = DayItem | RunItem | EntryItem;

interface TimelineContext {
  hotspots: readonly Pick<Hotspot, 'id' | 'label'>[];
  personalBestCatchIds: readonly string[];
  expandedRunKeys: readonly string[];
}

function getPreviousRigEntriesById(timeline: Timeline): Map<string, RigEntry | undefined> {
  const latestEntriesByRodNo = new Map<number, RigEntry>();
  const previousEntriesById = new Map<string, RigEntry | undefined>();
  for (const entry of timeline) {
    if (entry.kind !== 'rig') continue;
    previousEntriesById.set(entry.id, latestEntriesByRodNo.get(entry.rodNo));
    latestEntriesByRodNo.set(entry.rodNo, entry);
  }
  return previousEntriesById;
}

function createRunItem(entries: Timeline, expandedRunKeys: readonly string[]): RunItem {
  const key = `run-${entries[0].id}`;
  const fishCount = entries.filter(({ kind }) => kind === 'catch').length;
  return {
    type: 'run',
    key,
    startAt: entries[0].at,
    endAt: entries[entries.length - 1].at,
    fishCount,
    recastCount: entries.length - fishCount,
    speciesCounts: countSpecies(entries),
    isExpanded: expandedRunKeys.includes(key),
  };
}

/** The rows of the timeline list: newest first, each day and each run before its entries. */
export function buildTimelineItems(
  timeline: Timeline,
  { hotspots, personalBestCatchIds, expandedRunKeys }: TimelineContext,
): TimelineItem[] {
  const recastIds = findRecastIds(timeline);
  const previousRigEntriesById = getPreviousRigEntriesById(timeline);
  const pressureTrendsById = getPressureTrendsByEntryId(timeline);

  function createEntryItem(entry: TimelineEntry, isInRun: boolean): EntryItem {
    const hotspotId = 'hotspotId' in entry ? entry.hotspotId : null;
    return {
      type: 'entry',
      key: `${entry.kind}-${entry.id}`,
      entry,
      hotspotLabel: hotspots.find(({ id }) => id === hotspotId)?.label ?? null,
      previousRigEntry: previousRigEntriesById.get(entry.id) ?? null,
      pressureTrend: pressureTrendsById.get(entry.id) ?? null,
      isPersonalBest: personalBestCatchIds.includes(entry.id),
      isRecast: recastIds.has(entry.id),
      isInRun,
    };
  }

  function createGroupItems(entries: Timeline): TimelineItem[] {
    if (entries.length === 1) return [createEntryItem(entries[0], false)];
    const runItem = createRunItem(entries, expandedRunKeys);
    const shownEntries = runItem.isExpanded ? entries : [];
    return [...shownEntries.map((entry) => createEntryItem(entry, true)), runItem];
  }

  return groupTimeline(timeline, recastIds)
    .flatMap(({ date, groups }): TimelineItem[] => [
      ...groups.flatMap(createGroupItems),
      { type: 'day', key: `day-${groups[0][0].id}`, date },
    ])
    .reverse();
}
