import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SAVE_ERROR_MESSAGE } from '../../constants/messages';
import { GUTTER, SIZES, SPACING } from '../../constants/theme';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './layout';
import { Notice } from './Notice';
import { StackScreen, type StackScreenProps } from './Screen';

/** Keeps the focused input, and the chips or error below it, clear of the pinned Save button. */
const FOCUSED_INPUT_CLEARANCE = 2 * SIZES.largeTouchTarget + SIZES.touchTarget;

interface FormScreenProps<Values extends FieldValues> extends Omit<StackScreenProps, 'footer'> {
  form: DiaryForm<Values>;
  saveLabel?: string;
  /** Pinned above the scrolling fields while the keyboard is closed. */
  preview?: ReactNode;
}

/** A keyboard-aware form with a pinned Save button and the form's errors above it. */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel = 'Save',
  preview,
  children,
  ...props
}: FormScreenProps<Values>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { errors } = useFormState({ control: form.control });
  return (
    <StackScreen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={preview && !isKeyboardVisible ? [0] : []}
        style={layoutStyles.fill}
      >
        {preview && (
          <Column style={[styles.preview, { backgroundColor: colors.background }]}>
            {preview}
          </Column>
        )}
        <Column gap="lg" style={styles.fields}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Column
          style={[
            styles.footer,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          {form.hasSaveError && <Notice accent="danger" message={SAVE_ERROR_MESSAGE} />}
          {Object.keys(errors).length > 0 && (
            <Notice accent="danger" message="Check the fields marked in red" />
          )}
          <Row>
            <Button label={saveLabel} onPress={form.submitForm} style={layoutStyles.fill} />
            {/* The iOS decimal pad has no Done key. */}
            {isKeyboardVisible && (
              <IconButton icon="keyboard-close" label="Hide keyboard" onPress={Keyboard.dismiss} />
            )}
          </Row>
        </Column>
      </KeyboardStickyView>
      <DoubleTapBlocker />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  fields: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, borderTopWidth: SIZES.border },
});
