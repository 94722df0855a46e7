import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, layoutStyles } from './layout';
import { StackScreen, type StackScreenProps } from './Screen';

const FIELD_COUNT = 4;

/** The loading state of a form. */
export function FormSkeleton(props: Pick<StackScreenProps, 'title' | 'subtitle'>) {
  const colorStyle = { backgroundColor: useTheme().colors.surfaceRaised };
  return (
    <StackScreen
      {...props}
      footer={<View style={[styles.control, layoutStyles.fill, colorStyle]} />}
    >
      <Column accessible role="progressbar" aria-label="Loading" style={layoutStyles.scrollContent}>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <Column key={index}>
            <View style={[styles.label, colorStyle]} />
            <View style={[styles.control, colorStyle]} />
          </Column>
        ))}
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  label: { width: '22%', height: SPACING.md, marginTop: SPACING.sm, borderRadius: RADII.pill },
  control: { height: SIZES.largeTouchTarget, borderRadius: RADII.control },
});
