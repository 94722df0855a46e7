import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The background of a primary action. Make it the first child of a control that hides overflow. */
export function PrimaryGradient() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryGradientStart, colors.primaryGradientEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
