import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { BOTTOM_COLORS, DEPTH_RAMP, MAP_COLORS, RADII } from '../../constants/theme';
import { getBottomSymbolPath } from '../../domain/map/bottomSymbols';
import type { Size } from '../../domain/map/viewport';
import {
  splitByBottom,
  type Profile,
  type ProfilePoint,
} from '../../domain/profile/computeProfile';
import type { ProfileScale } from '../../domain/profile/createProfileScale';
import { PROFILE_MARKER_RADIUS } from '../../domain/profile/layOutProfileLabels';
import type { Swim } from '../../domain/venues/swim';
import { useTheme } from '../../hooks/useTheme';
import { ProfileCaptions } from './ProfileCaptions';

const WATER_COLORS = DEPTH_RAMP.slice(2);
const BED_STROKE_WIDTH = 5;

interface ProfileDrawingProps {
  profile: Profile;
  scale: ProfileScale;
  size: Size;
  swim: Swim;
  showMarkers: boolean;
}

export function ProfileDrawing({ profile, scale, size, swim, showMarkers }: ProfileDrawingProps) {
  const { colors } = useTheme();
  const id = useId();
  const { sections, readings, hotspots } = profile;
  const {
    plot: { left, top, right, bottom },
    getX,
    getY,
  } = scale;
  const hotspotBedPoints = sections
    .flat()
    .filter((point) => hotspots.some(({ wraps }) => wraps === point.wraps));

  function getBedPath(points: readonly ProfilePoint[]): string {
    return `M${points.map(({ wraps, depthM }) => `${getX(wraps).toFixed(1)} ${getY(depthM).toFixed(1)}`).join('L')}`;
  }

  /** The area between the bed and the horizontal line at `y`. */
  function getAreaPath(y: number): string {
    return sections
      .map((section) => `${getBedPath(section)}V${y}H${getX(section[0].wraps)}Z`)
      .join('');
  }

  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient
          id={`${id}water`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={top}
          x2={0}
          y2={bottom}
        >
          {WATER_COLORS.map((color, index) => (
            <Stop key={color} offset={index / (WATER_COLORS.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
        {/* Starts above the water, so that only the lower corners are rounded. */}
        <ClipPath id={`${id}plot`}>
          <Rect x={left} width={right - left} height={bottom} rx={RADII.tile} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}plot)`} strokeLinejoin="round">
        <Rect
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          fill={`url(#${id}water)`}
          opacity={0.16}
        />
        <Path d={getAreaPath(top)} fill={`url(#${id}water)`} />
        {scale.depthTicks.map(({ value, offset }) => (
          <Line
            key={value}
            x1={left}
            x2={right}
            y1={offset}
            y2={offset}
            stroke={MAP_COLORS.light}
            strokeOpacity={0.18}
          />
        ))}
        <Path d={getAreaPath(bottom)} fill={colors.surfaceRaised} />
        <Line x1={left} x2={right} y1={top} y2={top} stroke={colors.primary} strokeWidth={2} />
        {hotspotBedPoints.map(({ wraps, depthM }) => (
          <Path
            key={wraps}
            d={`M${getX(wraps)} ${top}V${getY(depthM)}`}
            stroke={MAP_COLORS.hotspot}
            strokeWidth={2}
          />
        ))}
        {sections.flatMap(splitByBottom).map((run) => {
          const [{ wraps, bottom: bottomType }] = run;
          const stroke = bottomType
            ? { stroke: BOTTOM_COLORS[bottomType], strokeWidth: BED_STROKE_WIDTH }
            : { stroke: colors.textMuted, strokeWidth: 2, strokeDasharray: '4 4' };
          return <Path key={wraps} d={getBedPath(run)} fill="none" {...stroke} />;
        })}
        {showMarkers &&
          readings.map((reading) => (
            <Path
              key={reading.id}
              d={getBottomSymbolPath(
                reading.bottom,
                getX(reading.wraps),
                getY(reading.depthM),
                PROFILE_MARKER_RADIUS,
              )}
              fill={BOTTOM_COLORS[reading.bottom]}
              stroke={MAP_COLORS.dark}
              strokeWidth={1.5}
            />
          ))}
      </G>
      <ProfileCaptions profile={profile} scale={scale} swim={swim} />
    </Svg>
  );
}
