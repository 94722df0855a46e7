import type { EntryDraft } from '../domain/entries/EntryDraft';
import { getCurrentEntryTime } from '../domain/entries/entryTime';
import type { Session } from '../domain/session/session';
import { deleteEntry, saveEntry } from '../services/database/entryRepository';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useTryWriteDiary } from './useTryWriteDiary';

/**
 * Returns `logEntries`, which saves `drafts` at the current time in one transaction.
 * With `toastMessage` it also shows a toast whose Undo deletes them.
 */
export function useLogEntries() {
  const { clock, createId } = useServices();
  const tryWriteDiary = useTryWriteDiary();
  const showToast = useToast();

  return function logEntries(
    session: Session,
    drafts: readonly EntryDraft[],
    toastMessage?: string,
  ): void {
    const at = getCurrentEntryTime(session, clock.getTimestamp());
    const entries = drafts.map((draft) => ({
      ...draft,
      id: createId(),
      sessionId: session.id,
      at,
      sequence: 0,
    }));

    function deleteEntries() {
      tryWriteDiary((database) => {
        for (const { kind, id } of entries) deleteEntry(database, kind, id);
      });
    }

    const isSaved = tryWriteDiary((database) => {
      for (const entry of entries) saveEntry(database, entry.kind, entry);
    });
    if (isSaved && toastMessage) showToast({ message: toastMessage, onUndo: deleteEntries });
  };
}
