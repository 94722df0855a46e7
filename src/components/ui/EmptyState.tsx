import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  /** A main empty state has an `illustration`; a minor one has an `icon`. */
  illustration?: ReactNode;
  icon?: IconName;
  title: string;
  hint: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ illustration, icon, title, hint, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Column gap="lg" style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconDisc, { backgroundColor: colors.primaryTint }]}>
          <Icon name={icon} size={SIZES.tile} color="primary" />
        </View>
      )}
      <Column style={styles.texts}>
        <Text role="heading" variant="stat" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {hint}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  iconDisc: { padding: SPACING.xl, borderRadius: RADII.pill },
  texts: { alignSelf: 'stretch' },
  button: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
