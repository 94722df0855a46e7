import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII, SPACING, TRANSITION_DURATION_MS } from '../../constants/theme';
import { useHardwareBackPress } from '../../hooks/useHardwareBackPress';
import { useTheme } from '../../hooks/useTheme';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './layout';
import { Overlay } from './OverlayHost';
import { Text } from './Text';

const SLIDE_DISTANCE = 48;

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Buttons, pinned in a row below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A bottom sheet, open while it is mounted. It does not avoid the keyboard: type in a FormScreen. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, children, footer, onClose }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);

  useEffect(() => {
    Keyboard.dismiss();
    // withTiming skips the animation when the system's Reduce Motion setting is on.
    progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  }, [progress]);

  useHardwareBackPress(onClose);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable tabIndex={-1} onPress={onClose} style={layoutStyles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="stat" style={layoutStyles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={layoutStyles.scrollContent}>
          {children}
        </ScrollView>
        {footer && <Row style={styles.footer}>{footer}</Row>}
      </Animated.View>
      <DoubleTapBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md, paddingTop: SPACING.xs },
});
