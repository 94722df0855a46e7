import { router } from 'expo-router';

import type { EntryKind } from '../domain/entries/timeline';

type EntryFormParameters =
  { entryId: string } | { sessionId?: string; rodNo?: number; rigTemplateId?: string };

/** Opens the form of an existing entry, or of a new one with optional prefilled fields. */
export function openEntryForm(kind: EntryKind, params: EntryFormParameters): void {
  router.navigate({ pathname: `/entries/${kind}`, params });
}
