import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { BOTTOM_COLORS, DEPTH_RAMP, MAP_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Bank, Carp, FishingLine, LakeBed, Lead, MarkerFloat, Weed } from './parts';

function VenuesScene() {
  return (
    <>
      <LakeBed />
      <Weed transform="translate(34 130)" />
      <Carp transform="translate(176 104) scale(-0.75 0.75)" />
      <Ellipse
        cx={120}
        cy={78}
        rx={26}
        ry={6}
        fill="none"
        stroke={MAP_COLORS.light}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      <Path
        d="M120 78c-12-16-22-27-22-40a22 22 0 0 1 44 0c0 13-10 24-22 40z"
        fill={MAP_COLORS.hotspot}
      />
      <Circle cx={120} cy={38} r={8} fill={MAP_COLORS.dark} />
    </>
  );
}

function SwimsScene() {
  return (
    <>
      <Path d="M88 56v60M116 56v76" stroke={BOTTOM_COLORS.clay} strokeWidth={5} />
      <Bank />
      <Path d="M54 53h70M34 54V22" stroke={BOTTOM_COLORS.clay} strokeWidth={5} />
      <Path d="M36 20l26 9l-26 9z" fill={MAP_COLORS.hotspot} />
      <Carp transform="translate(178 100) scale(-0.8 0.8)" />
    </>
  );
}

function ReadingsScene() {
  return (
    <>
      <LakeBed outline="M0 140q50 6 80-8t80-2t80 12" />
      <Weed transform="translate(204 142)" />
      <FishingLine path="M0 76q50 36 120 36V84" />
      <FishingLine path="M150 72v50" isDashed />
      <FishingLine path="M145 72h10M145 122h10" />
      <Lead transform="translate(120 111)" />
      <MarkerFloat transform="translate(120 60)" />
    </>
  );
}

function SessionScene() {
  const { colors } = useTheme();
  return (
    <>
      <Bank />
      <Circle cx={196} cy={26} r={11} fill={BOTTOM_COLORS.gravel} />
      <Path d="M8 54a26 28 0 0 1 48 0z" fill={colors.primary} />
      <Path d="M25 54l8-12l8 12z" fill={MAP_COLORS.dark} />
      <Path d="M56 48l76-20M66 46v10" stroke={colors.text} strokeWidth={2.5} />
      <Path d="M132 28l9 36" stroke={colors.textMuted} />
      <FishingLine path="M141 64q12 46 23 62" />
      <Circle cx={166} cy={129} r={4} fill={MAP_COLORS.hotspot} />
      <Carp transform="translate(196 110) rotate(-28) scale(-0.75 0.75)" />
    </>
  );
}

function RigsScene() {
  return (
    <>
      <LakeBed outline="M0 138q60-6 120 0t120-2" />
      <Weed transform="translate(212 140)" />
      <FishingLine path="M0 112l62 14q50 14 92 4" />
      <Lead transform="translate(62 126) rotate(70) scale(1.6)" />
      <Path
        d="M154 130l12-24c5-14-14-19-17-6l1 8"
        fill="none"
        stroke={MAP_COLORS.light}
        strokeWidth={3}
      />
      <FishingLine path="M166 104l7-8" />
      <Circle cx={179} cy={88} r={11} fill={MAP_COLORS.hotspot} />
    </>
  );
}

function IdeasScene() {
  return (
    <>
      <LakeBed />
      <Weed transform="translate(204 142)" />
      <Carp transform="translate(88 106) rotate(-10)" />
      <Circle cx={128} cy={92} r={3} fill={MAP_COLORS.light} fillOpacity={0.7} />
      <Circle cx={139} cy={78} r={5} fill={MAP_COLORS.light} fillOpacity={0.7} />
      <Path d="M143 47c0-7-8-9-8-19a15 15 0 0 1 30 0c0 10-8 12-8 19z" fill={BOTTOM_COLORS.gravel} />
      <Path
        d="M145 52h10M126 28h-6M174 28h6M130 13l-4-3M170 13l4-3"
        stroke={MAP_COLORS.hotspot}
        strokeWidth={3}
      />
    </>
  );
}

function AnalysisScene() {
  return (
    <>
      {[34, 54, 44, 74].map((height, index) => (
        <Rect
          key={height}
          x={58 + index * 33}
          y={156 - height}
          width={24}
          height={height}
          rx={6}
          fill={DEPTH_RAMP[index === 3 ? 0 : 1]}
        />
      ))}
      <LakeBed outline="M0 142q60-6 120 0t120-2" />
      <Carp transform="translate(122 38) rotate(-22)" />
    </>
  );
}

function FlatBedScene() {
  return (
    <>
      <LakeBed outline="M0 132H240" />
      <FishingLine path="M60 70v60M180 70v60" isDashed />
      <FishingLine path="M120 84v34" />
      <Lead transform="translate(120 117)" />
      <MarkerFloat transform="translate(120 60)" />
    </>
  );
}

export const SCENES = {
  venues: VenuesScene,
  swims: SwimsScene,
  readings: ReadingsScene,
  session: SessionScene,
  rigs: RigsScene,
  ideas: IdeasScene,
  analysis: AnalysisScene,
  flatBed: FlatBedScene,
};
