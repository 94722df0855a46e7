import type { FieldValues } from 'react-hook-form';

import { useConfirmation } from '../../hooks/useConfirmation';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { IconButton } from '../ui/IconButton';

interface ClearFieldsButtonProps {
  form: Pick<DiaryForm<FieldValues>, 'commitAndLeave'>;
  /** What the angler calls the fields: "weigh-in". */
  noun: string;
  /** Commits the empty values. */
  onClear: () => void;
}

/** The header action of a form that edits part of a session: confirms, clears it and leaves. */
export function ClearFieldsButton({ form, noun, onClear }: ClearFieldsButtonProps) {
  const requestConfirmation = useConfirmation();
  return (
    <IconButton
      icon="trash-can-outline"
      label={`Remove ${noun}`}
      color="danger"
      onPress={() =>
        requestConfirmation({
          title: `Remove the ${noun}?`,
          message: 'The session and all its fish stay in your diary.',
          confirmLabel: 'Remove',
          isDestructive: true,
          onConfirm: () => form.commitAndLeave('deleting', onClear),
        })
      }
    />
  );
}
