import { SPECIES_LABELS } from '../../data/species';
import { ENTRY_TABLE_NAMES, type Timeline } from '../../domain/entries/timeline';
import { findUndoableEntry } from '../../domain/feeder/tally';
import { useToast } from '../../hooks/useToast';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { deleteRow } from '../../services/database/rows';
import { Chip } from '../ui/Chip';

/** Deletes the latest tallied catch or cast. Unlike the Undo of a toast, it has no timeout. */
export function UndoChip({ timeline }: { timeline: Timeline }) {
  const tryWriteDiary = useTryWriteDiary();
  const showToast = useToast();
  const entry = findUndoableEntry(timeline);

  function deleteEntry() {
    if (!entry) return;
    const tableName = ENTRY_TABLE_NAMES[entry.kind];
    if (!tryWriteDiary((database) => deleteRow(database, tableName, entry.id))) return;
    const label = entry.kind === 'catch' ? SPECIES_LABELS[entry.species] : 'Cast';
    showToast({ message: `${label} removed` });
  }

  return <Chip label="Undo" icon="undo" disabled={entry === null} onPress={deleteEntry} />;
}
