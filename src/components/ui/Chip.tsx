import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

/** A 40 dp pill inside a 48 dp touch target. */
export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  trailingIcon,
  style,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.touchTarget, style]}
    >
      <Row
        gap="xs"
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
        ]}
      >
        {leading}
        {icon && <Icon name={icon} size={SIZES.iconSmall} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} numberOfLines={1} style={layoutStyles.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={SIZES.iconSmall} color={foreground} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: SIZES.touchTarget, maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
