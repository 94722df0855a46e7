import type { RowByTable, TableName } from '../diary/diary';
import { getInstantMs, type Timestamp } from '../time/timestamp';

export const ENTRY_TABLE_NAMES = {
  feeding: 'feedingEntries',
  rig: 'rigEntries',
  bait: 'baitEntries',
  catch: 'catches',
  weather: 'weatherEntries',
  idea: 'ideaEntries',
  rod: 'rodEvents',
} as const satisfies Record<string, TableName>;

export type EntryKind = keyof typeof ENTRY_TABLE_NAMES;
export const ENTRY_KINDS = Object.keys(ENTRY_TABLE_NAMES) as EntryKind[];

export type EntryOfKind<Kind extends EntryKind> = RowByTable[(typeof ENTRY_TABLE_NAMES)[Kind]];

/** An entry of any table, discriminated by `kind`. */
export type TimelineEntry = { [Kind in EntryKind]: EntryOfKind<Kind> & { kind: Kind } }[EntryKind];

/** The entries of one session, oldest first, as `sortChronologically` orders them. */
export type Timeline = readonly TimelineEntry[];

/** Returns a copy ordered by instant and then by insertion order. */
export function sortChronologically<Entry extends { at: Timestamp; sequence: number }>(
  entries: readonly Entry[],
): Entry[] {
  return entries
    .map((entry) => ({ entry, instantMs: getInstantMs(entry.at) }))
    .sort((a, b) => a.instantMs - b.instantMs || a.entry.sequence - b.entry.sequence)
    .map(({ entry }) => entry);
}
