import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  /** One line that scrolls through the gutter to the screen edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable, ...props }: ChipRowProps) {
  if (!isScrollable) return <View {...props} style={styles.wrapping} />;
  return (
    <ScrollView
      {...props}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { columnGap: SPACING.sm, paddingHorizontal: GUTTER },
});
