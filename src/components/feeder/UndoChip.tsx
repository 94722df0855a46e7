import { SPECIES_LABELS } from '../../data/species';
import type { Timeline } from '../../domain/entries/timeline';
import { findUndoableEntry } from '../../domain/feeder/tally';
import { useToast } from '../../hooks/useToast';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { deleteEntry } from '../../services/database/entryRepository';
import { Chip } from '../ui/Chip';

/** Deletes the latest tallied catch or cast. Unlike the Undo of a toast, it has no timeout. */
export function UndoChip({ timeline }: { timeline: Timeline }) {
  const tryWriteDiary = useTryWriteDiary();
  const showToast = useToast();
  const entry = findUndoableEntry(timeline);

  function undoEntry() {
    if (!entry) return;
    if (!tryWriteDiary((database) => deleteEntry(database, entry.kind, entry.id))) return;
    const label = entry.kind === 'catch' ? SPECIES_LABELS[entry.species] : 'Cast';
    showToast({ message: `${label} removed` });
  }

  return <Chip label="Undo" icon="undo" disabled={entry === null} onPress={undoEntry} />;
}
