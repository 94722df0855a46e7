import { useWindowDimensions } from 'react-native';

import { GUTTER, SIZES, SPACING } from '../../constants/theme';

/** The fixed space around the plot of a chart-kit BarChart whose axis labels are empty. */
export const BAR_CHART_PADDING = { top: 18, right: 14, bottom: 12, left: 10 };

export function formatEmptyLabel(): string {
  return '';
}

/** The content width of a full-width Card. Unlike onLayout, it is known in the first render. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (GUTTER + SIZES.border + SPACING.lg);
}
