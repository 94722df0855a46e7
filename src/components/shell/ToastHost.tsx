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
const HEADER_PADDING = (SIZES.header - SIZES.touchTarget) / 2;

export function ToastHost({ children }: { children: ReactNode }) {
  const pathname = usePathname();
  const isBoundToRouteRef = useRef(false);

  function showToast(options: ToastOptions) {
    isBoundToRouteRef.current = Boolean(options.onUndo || options.isOverTitle);
    showMessage(options);
    AccessibilityInfo.announceForAccessibility(options.message);
  }

  // onUndo and isOverTitle refer to the screen that showed the toast.
  useEffect(() => {
    if (isBoundToRouteRef.current) hideMessage();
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

/** Passes touches through, except on Undo. */
function Toast({ message: { message, isError, isOverTitle, onUndo } }: { message: ToastOptions }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.toast,
        isOverTitle && styles.betweenHeaderButtons,
        {
          marginTop: insets.top + (isOverTitle ? HEADER_PADDING : SIZES.header),
          backgroundColor: isError ? colors.danger : colors.primary,
        },
      ]}
    >
      <Row style={styles.message}>
        <Icon name={isError ? 'alert-circle-outline' : 'check-circle'} color="onPrimary" />
        <Text variant="secondaryStrong" color="onPrimary" style={layoutStyles.shrink}>
          {message}
        </Text>
      </Row>
      {onUndo && (
        <Button
          label="Undo"
          aria-label={`Undo: ${message}`}
          variant="onPrimary"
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
    pointerEvents: 'box-none',
  },
  betweenHeaderButtons: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginHorizontal: GUTTER + SIZES.touchTarget + SPACING.xs,
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
});
