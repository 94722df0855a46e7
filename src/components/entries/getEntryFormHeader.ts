import type { EntryKind } from '../../domain/entries/timeline';
import type { SessionWithLocation } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { ENTRY_KIND_APPEARANCES } from '../timeline/entryKinds';

export function getEntryFormHeader(
  kind: EntryKind,
  isNew: boolean,
  session: SessionWithLocation | null,
) {
  return {
    title: `${isNew ? 'New' : 'Edit'} ${ENTRY_KIND_APPEARANCES[kind].noun}`,
    subtitle: joinParts([session?.venueName, session?.swimName]),
  };
}
