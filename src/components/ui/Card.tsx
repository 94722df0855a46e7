import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  hasPadding?: boolean;
  onPress?: () => void;
}

export function Card({ hasPadding = true, onPress, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    hasPadding && styles.padded,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: SIZES.border, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
