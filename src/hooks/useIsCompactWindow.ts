import { useWindowDimensions } from 'react-native';

import { SIZES } from '../constants/theme';

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < SIZES.compactWindowHeight;
}
