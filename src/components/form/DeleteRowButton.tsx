import type { FieldValues } from 'react-hook-form';

import type { TableName } from '../../domain/diary/diary';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { Database } from '../../services/database/Database';
import { deleteRow } from '../../services/database/rows';
import { IconButton } from '../ui/IconButton';

interface DeleteRowButtonProps {
  form: Pick<DiaryForm<FieldValues>, 'commitAndLeave'>;
  tableName: TableName;
  id: string;
  /** What the angler calls the row: "catch". */
  noun: string;
  /** The confirmation text, computed on the press so that it can count dependent rows. */
  getMessage?: (database: Database) => string;
  /** Leaves the form after the delete; the default navigates back. */
  onDeleted?: () => void;
}

/** A form's header action: confirms, deletes the row and any orphaned photos, and leaves. */
export function DeleteRowButton({
  form,
  tableName,
  id,
  noun,
  getMessage,
  onDeleted,
}: DeleteRowButtonProps) {
  const services = useServices();
  const { writeDiary, photoStore } = useStores();
  const requestConfirmation = useConfirmation();

  function deleteRowAndPhotos() {
    writeDiary((database) => deleteRow(database, tableName, id));
    void photoStore.deleteUnreferencedPhotos();
  }

  function confirmDelete() {
    requestConfirmation({
      title: `Delete this ${noun}?`,
      message: getMessage?.(services.database) ?? 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => form.commitAndLeave('deleting', deleteRowAndPhotos, onDeleted),
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${noun}`}
      color="danger"
      onPress={confirmDelete}
    />
  );
}
