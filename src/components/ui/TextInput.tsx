import { useState, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<NativeTextInput>;
  'aria-label': string;
  icon?: IconName;
  /** A unit symbol shown after the text. */
  suffix?: string;
  hasError?: boolean;
  /** For the main figure of a form. */
  isLarge?: boolean;
  /** For a multiline text that is the main content of a form. */
  isTall?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextInput({
  icon,
  suffix,
  hasError,
  isLarge,
  isTall,
  style,
  onBlur,
  ...props
}: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <Row
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : validBorderColor,
        },
        style,
      ]}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <NativeTextInput
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isLarge && styles.large,
          props.multiline && styles.multiline,
          isTall && styles.tall,
          { color: colors.text },
        ]}
      />
      {suffix ? <Text color="textMuted">{suffix}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.lg, borderRadius: RADII.control, borderWidth: SIZES.border },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.heading.fontSize,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: {
    paddingVertical: SPACING.xs,
    fontFamily: FONTS.bold,
    fontSize: TYPOGRAPHY.value.fontSize,
  },
  tall: { minHeight: 4 * SIZES.touchTarget },
  multiline: { minHeight: 2 * SIZES.touchTarget, textAlignVertical: 'top' },
});
