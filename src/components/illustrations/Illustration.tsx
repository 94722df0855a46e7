import { useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { DEPTH_RAMP } from '../../constants/theme';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useTheme } from '../../hooks/useTheme';
import { SCENES } from './scenes';

const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 160;
const COMPACT_SCALE = 0.8;

/** A lake in side section, with the named scene drawn over it. */
export function Illustration({ name }: { name: keyof typeof SCENES }) {
  const { colors } = useTheme();
  const id = useId();
  const scale = useIsCompactWindow() ? COMPACT_SCALE : 1;
  const Scene = SCENES[name];
  return (
    <Svg
      aria-hidden
      width={VIEW_WIDTH * scale}
      height={VIEW_HEIGHT * scale}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Defs>
        <ClipPath id={`${id}frame`}>
          <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} rx={36} />
        </ClipPath>
        <LinearGradient id={`${id}water`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={DEPTH_RAMP[2]} />
          <Stop offset="0.35" stopColor={DEPTH_RAMP[3]} />
          <Stop offset="1" stopColor={DEPTH_RAMP[4]} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${id}frame)`} strokeLinecap="round" strokeLinejoin="round">
        <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={colors.surfaceRaised} />
        <Path
          d="M0 70V50q12-16 24-3q14-18 30 0q12-6 20 6q40 4 84 3q10-16 22-7q12-20 28-3q16-12 32 2V70z"
          fill={colors.primary}
          fillOpacity={0.18}
        />
        <Path
          d="M0 64q15-5 30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0V160H0z"
          fill={`url(#${id}water)`}
        />
        <Scene />
      </G>
    </Svg>
  );
}
