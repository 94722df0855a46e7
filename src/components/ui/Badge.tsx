import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A read-only pill. */
export function Badge({ label, icon, color }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
      {icon && <Icon name={icon} size={SIZES.iconSmall} color={color} />}
      <Text variant="secondaryStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: SPACING.xxl, paddingHorizontal: SPACING.md, borderRadius: RADII.pill },
});
