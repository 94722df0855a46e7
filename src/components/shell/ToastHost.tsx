import { usePathname } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ToastContext, type ToastOptions } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 3500;

export function ToastHost({ children }: { children: ReactNode }) {
  const pathname = usePathname();
  const hasUndoRef = useRef(false);

  function showToast(options: ToastOptions) {
    hasUndoRef.current = options.onUndo !== undefined;
    showMessage(options);
    AccessibilityInfo.announceForAccessibility(options.message);
  }

  // onUndo belongs to the screen that showed the toast.
  useEffect(() => {
    if (hasUndoRef.current) hideMessage();
  }, [pathname]);

  return (
    <ToastContext value={showToast}>
      {children}
      <FlashMessage
        position="top"
        animated={false}
        duration={TOAST_DURATION_MS}
        MessageComponent={MemoizedToast}
      />
    </ToastContext>
  );
}

/** Sits below the header and passes touches through, except on Undo. */
function Toast({ message: { message, isError, onUndo } }: { message: ToastOptions }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const accent = isError ? 'danger' : 'primary';
  return (
    <View
      style={[
        styles.toast,
        {
          marginTop: insets.top + SIZES.header,
          backgroundColor: colors[`${accent}Tint`],
          borderColor: colors[accent],
        },
      ]}
    >
      <Row style={styles.message}>
        <Icon name={isError ? 'alert-circle-outline' : 'check-circle'} color={accent} />
        <Text variant="secondaryStrong" style={layoutStyles.shrink}>
          {message}
        </Text>
      </Row>
      {onUndo && (
        <Button
          label="Undo"
          aria-label={`Undo: ${message}`}
          variant="text"
          isCompact
          onPress={() => {
            hideMessage();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

// FlashMessage renders twice for each message, with new values for props that Toast ignores.
const MemoizedToast = memo(Toast, (previous, next) => previous.message === next.message);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginHorizontal: GUTTER,
    borderRadius: RADII.sheet,
    borderWidth: SIZES.border,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
});
