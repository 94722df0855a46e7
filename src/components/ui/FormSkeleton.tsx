import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, layoutStyles } from './layout';
import { StackScreen } from './Screen';

const FIELD_COUNT = 4;

/** The loading state of a form. */
export function FormSkeleton() {
  const { colors } = useTheme();
  return (
    <StackScreen title="">
      <Column accessible role="progressbar" aria-label="Loading" style={layoutStyles.scrollContent}>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <View key={index} style={[styles.field, { backgroundColor: colors.surface }]} />
        ))}
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  field: { height: SIZES.largeTouchTarget, marginTop: SPACING.xl, borderRadius: RADII.control },
});
