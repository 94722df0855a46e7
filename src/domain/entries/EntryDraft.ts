import type { EntryKind, EntryOfKind } from './timeline';

/** The values of a new entry, which receives its id, session and time when it is saved. */
export type EntryDraft = {
  [Kind in EntryKind]: Partial<EntryOfKind<Kind>> & { kind: Kind };
}[EntryKind];
