import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SIZES, SPACING } from '../../constants/theme';
import type { DiaryForm } from '../../hooks/useDiaryForm';
import { useTheme } from '../../hooks/useTheme';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { FormFooter } from './FormFooter';
import { Column, layoutStyles } from './layout';
import { StackScreen, type StackScreenProps } from './Screen';

/** Keeps the focused input, and the chips or error below it, clear of the pinned Save button. */
const FOCUSED_INPUT_CLEARANCE = 2 * SIZES.largeTouchTarget + SIZES.touchTarget;

interface FormScreenProps<Values extends FieldValues> extends Omit<StackScreenProps, 'footer'> {
  form: DiaryForm<Values>;
  /** Pinned above the scrolling fields while the keyboard is closed. */
  preview?: ReactNode;
}

/** A keyboard-aware form with a pinned Save button. */
export function FormScreen<Values extends FieldValues>({
  form,
  preview,
  children,
  ...props
}: FormScreenProps<Values>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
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
        <FormFooter form={form} />
      </KeyboardStickyView>
      <DoubleTapBlocker />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  fields: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
