import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { FONTS, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.border,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: { fontFamily: FONTS.regular, axisLabelSize: TYPOGRAPHY.caption.fontSize },
  };
}
