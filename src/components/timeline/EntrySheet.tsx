import { ENTRY_TABLE_NAMES } from '../../domain/entries/timeline';
import type { EntryItem } from '../../domain/session/buildTimelineItems';
import { joinParts } from '../../domain/text/joinParts';
import { openEntryForm } from '../../hooks/openEntryForm';
import { openPhotoViewer } from '../../hooks/openPhotoViewer';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useUnitSettings } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { deleteRow } from '../../services/database/rows';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Text } from '../ui/Text';
import { describeEntryItem } from './describeEntryItem';

/** An entry in full, with its edit and delete actions. */
export function EntrySheet({ item, onClose }: { item: EntryItem; onClose: () => void }) {
  const { photoStore } = useStores();
  const requestConfirmation = useConfirmation();
  const tryWriteDiary = useTryWriteDiary();
  const { entry, hotspotLabel } = item;
  const { title, subtitle, note } = describeEntryItem(item, useUnitSettings());
  const catchSetup = entry.kind === 'catch' && joinParts([hotspotLabel, entry.bait, entry.rig]);
  const text = entry.kind === 'idea' ? entry.text : note;

  function deleteEntry() {
    const tableName = ENTRY_TABLE_NAMES[entry.kind];
    const isDeleted = tryWriteDiary((database) => deleteRow(database, tableName, entry.id));
    if (isDeleted && entry.kind === 'catch') void photoStore.deleteUnreferencedPhotos();
  }

  function confirmDelete() {
    requestConfirmation({
      title: 'Delete this entry?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: deleteEntry,
    });
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit entry',
      icon: 'pencil-outline',
      onPress: () => openEntryForm(entry.kind, { entryId: entry.id }),
    },
    { label: 'Delete entry', icon: 'trash-can-outline', accent: 'danger', onPress: confirmDelete },
  ];
  if (entry.kind === 'catch' && entry.photoPath !== null) {
    actions.unshift({
      label: 'View photo',
      icon: 'image-outline',
      accent: 'highlight',
      onPress: () => openPhotoViewer(entry),
    });
  }

  return (
    <ActionSheet title={entry.kind === 'idea' ? 'Idea' : title} actions={actions} onClose={onClose}>
      <Text color="textMuted">{joinParts([subtitle, catchSetup], '\n')}</Text>
      {text !== null && <Text selectable>{text}</Text>}
    </ActionSheet>
  );
}
