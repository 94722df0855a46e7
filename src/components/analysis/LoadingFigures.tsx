import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

export function LoadingFigures() {
  const { colors } = useTheme();
  return (
    <Column accessible aria-busy gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="secondary" color="textMuted">
        Reading your diary…
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
});
