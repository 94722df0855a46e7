import type { EntryDraft } from '../domain/entries/EntryDraft';
import { getCurrentEntryTime } from '../domain/entries/entryTime';
import type { TimelineEntry } from '../domain/entries/timeline';
import type { Session } from '../domain/session/session';
import { deleteEntry, saveEntry } from '../services/database/entryRepository';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useTryWriteDiary } from './useTryWriteDiary';

/**
 * Returns `logEntries`, which saves `drafts` at the current time in one transaction and returns
 * the saved entries. With `toastMessage` it also shows a toast whose Undo deletes them.
 */
export function useLogEntries() {
  const { clock, createId } = useServices();
  const tryWriteDiary = useTryWriteDiary();
  const showToast = useToast();

  return function logEntries(
    session: Session,
    drafts: readonly EntryDraft[],
    toastMessage?: string,
  ): TimelineEntry[] {
    const at = getCurrentEntryTime(session, clock.getTimestamp());
    const entries: TimelineEntry[] = [];

    function deleteEntries() {
      tryWriteDiary((database) => {
        for (const { kind, id } of entries) deleteEntry(database, kind, id);
      });
    }

    const isSaved = tryWriteDiary((database) => {
      for (const { kind, ...values } of drafts) {
        const row = saveEntry(database, kind, {
          ...values,
          id: createId(),
          sessionId: session.id,
          at,
          sequence: 0,
        });
        entries.push({ ...row, kind } as TimelineEntry);
      }
    });
    if (!isSaved) return [];
    if (toastMessage) showToast({ message: toastMessage, onUndo: deleteEntries });
    return entries;
  };
}
