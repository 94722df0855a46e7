import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The pad is pinned, so larger text would leave no room for the timeline. */
export const PAD_MAX_FONT_SCALE = 1.3;

interface TallyButtonProps {
  'aria-label': string;
  label: string;
  /** Null shows an ellipsis instead. */
  count: number | null;
  onPress: () => void;
}

export function TallyButton({ label, count, ...props }: TallyButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: colors.surfaceRaised }]}>
      {count === null ? (
        <Icon name="dots-horizontal" color="textMuted" />
      ) : (
        <Text
          variant="heading"
          color={count > 0 ? 'highlight' : 'textMuted'}
          maxFontSizeMultiplier={PAD_MAX_FONT_SCALE}
        >
          {count}
        </Text>
      )}
      <Text
        variant="secondaryStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={PAD_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // Three columns in a wrapping row.
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: SIZES.touchTarget + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
