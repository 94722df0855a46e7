import Svg, { Path } from 'react-native-svg';

import { BOTTOM_COLORS, MAP_COLORS, SIZES } from '../../constants/theme';
import { getBottomSymbolPath } from '../../domain/map/bottomSymbols';
import type { BottomType } from '../../domain/readings/reading';

/** The map marker of a bottom type, for chips, rows and legends. */
export function BottomSymbol({ bottom, size = SIZES.icon }: { bottom: BottomType; size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Path
        d={getBottomSymbolPath(bottom, 0, 0, 7)}
        fill={BOTTOM_COLORS[bottom]}
        stroke={MAP_COLORS.dark}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
