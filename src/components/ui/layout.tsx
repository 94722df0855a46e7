import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, SIZES, SPACING, type SpacingName } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
}

export function Row({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[layoutStyles.row, { gap: SPACING[gap] }, style]} />;
}

export function Column({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The pinned buttons at the bottom of a screen. */
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, borderTopWidth: SIZES.border },
  /** The contentContainerStyle of a screen's ScrollView or list. */
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
