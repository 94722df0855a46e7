import { Circle, G, Path } from 'react-native-svg';

import { BOTTOM_COLORS, DEPTH_RAMP, MAP_COLORS } from '../../constants/theme';

/** Each part is drawn about its origin and positioned by an SVG `transform`. */
interface PartProps {
  transform: string;
}

export function LakeBed({ outline = 'M0 128q34-4 60 10t62-4t58-2t60 8' }: { outline?: string }) {
  return <Path d={`${outline}V160H0z`} fill={DEPTH_RAMP[5]} />;
}

export function FishingLine({ path, isDashed }: { path: string; isDashed?: boolean }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={MAP_COLORS.light}
      strokeOpacity={0.85}
      strokeWidth={1.5}
      strokeDasharray={isDashed ? '2 5' : undefined}
    />
  );
}

export function MarkerFloat({ transform }: PartProps) {
  return (
    <G transform={transform}>
      <Path d="M0-44l8 6v12l-6 7v7h-4v-7l-6-7v-12z" fill={MAP_COLORS.hotspot} />
      <Path d="M0-14c12 4 9 24 0 40c-9-16-12-36 0-40z" fill={MAP_COLORS.light} />
      <Path d="M0-14c6 2 8 8 8 14H-8c0-6 2-12 8-14z" fill={MAP_COLORS.hotspot} />
    </G>
  );
}

export function Carp({ transform }: PartProps) {
  return (
    <G transform={transform}>
      <Path
        d="M-20 0l-16-12q4 12 0 24zM8-13l-5-9q-6 7-18 14zM2 13l-9 8v-10z"
        fill={BOTTOM_COLORS.clay}
      />
      <Path d="M30 1C20-18-8-19-24-3v6C-8 18 20 18 30 1z" fill={BOTTOM_COLORS.gravel} />
      <Path
        d="M15-8q-6 9 0 17M4-7q-4 3 0 7q-4 3 0 7M-5-5q-4 3 0 5q-4 3 0 5"
        fill="none"
        stroke={BOTTOM_COLORS.clay}
        strokeWidth={1.5}
      />
      <Circle cx={21} cy={-1} r={2} fill={MAP_COLORS.dark} />
    </G>
  );
}

export function Weed({ transform }: PartProps) {
  return (
    <Path
      transform={transform}
      d="M0 0q-7-12 0-22t-1-16M8 1q7-10 2-18t3-10M-8 0q-6-7-4-16"
      fill="none"
      stroke={DEPTH_RAMP[1]}
      strokeWidth={3}
    />
  );
}

export function Lead({ transform }: PartProps) {
  return (
    <Path
      transform={transform}
      d="M0 0c4 3 8 10 6 14s-10 4-12 0s2-11 6-14z"
      fill={BOTTOM_COLORS.rock}
    />
  );
}

export function Bank() {
  return (
    <>
      <LakeBed outline="M0 58h62q16 2 24 34t58 40t96 8" />
      <Path d="M0 54h58q12 0 16 11H0z" fill={DEPTH_RAMP[1]} />
    </>
  );
}
