import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './layout';
import { PrimaryGradient } from './PrimaryGradient';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'onPrimary';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary' },
  onPrimary: { foreground: 'onPrimary' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A 48 dp pill, for headers and cards. */
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isPrimary && <PrimaryGradient />}
      <Row style={styles.content}>
        {icon && (
          <Icon name={icon} color={foreground} size={isCompact ? SIZES.iconSmall : SIZES.icon} />
        )}
        <Text
          variant={isPrimary && !isCompact ? 'heading' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.largeTouchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  content: { justifyContent: 'center' },
});
