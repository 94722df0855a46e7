import { startTransition, useOptimistic } from 'react';

import { SPECIES_LABELS } from '../../data/species';
import type { EntryDraft } from '../../domain/entries/EntryDraft';
import type { Timeline, TimelineEntry } from '../../domain/entries/timeline';
import type { Session } from '../../domain/session/session';
import { useLogEntries } from '../../hooks/useLogEntries';
import { useToast } from '../../hooks/useToast';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { deleteEntry } from '../../services/database/entryRepository';

/**
 * The writes of the feeder pad. The returned `timeline` shows each one as soon as it is committed,
 * while `queriedTimeline` follows in a transition.
 */
export function usePadTimeline(session: Session, queriedTimeline: Timeline) {
  const logEntries = useLogEntries();
  const tryWriteDiary = useTryWriteDiary();
  const showToast = useToast();
  const [timeline, setTimeline] = useOptimistic(queriedTimeline);

  function logEntry(draft: EntryDraft) {
    const savedEntries = logEntries(session, [draft]);
    startTransition(() => setTimeline([...timeline, ...savedEntries]));
  }

  function undoEntry(entry: TimelineEntry) {
    if (!tryWriteDiary((database) => deleteEntry(database, entry.kind, entry.id))) return;
    startTransition(() => setTimeline(timeline.filter((candidate) => candidate !== entry)));
    const label = entry.kind === 'catch' ? SPECIES_LABELS[entry.species] : 'Cast';
    showToast({ message: `${label} removed` });
  }

  return { timeline, logEntry, undoEntry };
}
