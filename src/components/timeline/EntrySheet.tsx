import { StyleSheet } from 'react-native';

import { RADII } from '../../constants/theme';
import type { EntryItem } from '../../domain/session/buildTimelineItems';
import { joinParts } from '../../domain/text/joinParts';
import { openEntryForm } from '../../hooks/openEntryForm';
import { openPhotoViewer } from '../../hooks/openPhotoViewer';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useUnitSettings } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { deleteEntry } from '../../services/database/entryRepository';
import { CatchPhoto } from '../catches/CatchPhoto';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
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

  function deleteEntryAndPhoto() {
    const isDeleted = tryWriteDiary((database) => deleteEntry(database, entry.kind, entry.id));
    if (isDeleted && entry.kind === 'catch') void photoStore.deleteUnreferencedPhotos();
  }

  function confirmDelete() {
    requestConfirmation({
      title: 'Delete this entry?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: deleteEntryAndPhoto,
    });
  }

  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={entry.kind === 'idea' ? 'Idea' : title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Delete"
            aria-label="Delete entry"
            icon="trash-can-outline"
            variant="danger"
            onPress={closeAndRun(confirmDelete)}
            style={layoutStyles.fill}
          />
          <Button
            label="Edit"
            aria-label="Edit entry"
            icon="pencil-outline"
            onPress={closeAndRun(() => openEntryForm(entry.kind, { entryId: entry.id }))}
            style={layoutStyles.fill}
          />
        </>
      }
    >
      {entry.kind === 'catch' && entry.photoPath !== null && (
        <Touchable aria-label="View photo" onPress={closeAndRun(() => openPhotoViewer(entry))}>
          <CatchPhoto
            photoPath={entry.photoPath}
            label={title}
            hasMissingCaption
            style={styles.photo}
          />
        </Touchable>
      )}
      <Text color="textMuted">{joinParts([subtitle, catchSetup], '\n')}</Text>
      {text !== null && <Text selectable>{text}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9, borderRadius: RADII.control } });
