import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The teal background of a screen's leading card. Make it the first child of a Card. */
export function HeroGradient() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryTint, colors.surface]}
      start={[0.1, 0]}
      end={[0.9, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
