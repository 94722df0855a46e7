import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { SAVE_ERROR_MESSAGE } from '../../constants/messages';
import type { CommitStatus, DiaryForm } from '../../hooks/useDiaryForm';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './layout';
import { Notice } from './Notice';

const SAVE_LABELS: Record<CommitStatus, string> = {
  editing: 'Save',
  saving: 'Saving…',
  deleting: 'Deleting…',
  committed: 'Done',
  failed: 'Save',
};

/** The Save button, below the errors of `form`. */
export function FormFooter<Values extends FieldValues>({ form }: { form: DiaryForm<Values> }) {
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { errors } = useFormState({ control: form.control });
  const status = useStore(form.statusStore);
  return (
    <Column
      style={[
        layoutStyles.footer,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      {status === 'failed' && <Notice accent="danger" message={SAVE_ERROR_MESSAGE} />}
      {Object.keys(errors).length > 0 && (
        <Notice accent="danger" message="Check the fields marked in red" />
      )}
      <Row>
        <Button label={SAVE_LABELS[status]} onPress={form.submitForm} style={layoutStyles.fill} />
        {/* The iOS decimal pad has no Done key. */}
        {isKeyboardVisible && (
          <IconButton icon="keyboard-close" label="Hide keyboard" onPress={Keyboard.dismiss} />
        )}
      </Row>
    </Column>
  );
}
