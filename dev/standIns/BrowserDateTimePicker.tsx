import { FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import { getLocalDate } from '../../src/domain/time/timestamp';
import { useTheme } from '../../src/hooks/useTheme';
import type { DateTimePickerProps } from '../../src/services/Services';

export function BrowserDateTimePicker({
  accessibilityLabel,
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const editedText = mode === 'date' ? getLocalDate(value) : value;
  return (
    <input
      aria-label={accessibilityLabel}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={editedText}
      onChange={({ target }) => {
        if (target.value.length === editedText.length)
          onChange(value.replace(editedText, target.value));
      }}
      style={{
        colorScheme,
        height: SIZES.touchTarget,
        margin: SPACING.md,
        marginTop: 0,
        paddingInline: SPACING.md,
        border: 'none',
        borderRadius: RADII.tile,
        background: colors.surfaceRaised,
        color: colors.text,
        fontFamily: FONTS.regular,
        fontSize: TYPOGRAPHY.heading.fontSize,
      }}
    />
  );
}
