import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BOTTOM_COLORS, MAP_COLORS, OPACITIES } from '../../constants/theme';
import { getBottomSymbolsPath } from '../../domain/map/bottomSymbols';
import { getMarkerRadius } from '../../domain/map/markers';
import { projectPoint, type Size, type Viewport } from '../../domain/map/viewport';
import { BOTTOM_TYPES } from '../../domain/readings/reading';
import type { ContourMap } from '../../domain/relief/computeContourMap';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { ContourLayer } from './ContourLayer';
import type { MapGeometry } from './useMapGeometry';

interface TopViewDrawingProps {
  geometry: MapGeometry;
  contourMap: ContourMap | null;
  viewport: Viewport;
  size: Size;
  showMarkers: boolean;
}

/** The bands, rings and markers from above. One path per bottom type keeps 500 markers cheap. */
export const TopViewDrawing = memo(function TopViewDrawing({
  geometry,
  contourMap,
  viewport,
  size,
  showMarkers,
}: TopViewDrawingProps) {
  const { colors } = useTheme();
  const showContours = useSetting('showContours');
  const markerRadius = getMarkerRadius(geometry.markerSpacingM * viewport.scale);
  const ringPaths = geometry.rings.map(({ points }) => {
    const vertices = points.map((point) => projectPoint(point, viewport));
    return `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  });

  return (
    <Svg aria-hidden {...size}>
      {contourMap && (
        <ContourLayer
          contourMap={contourMap}
          viewport={viewport}
          showContours={showContours}
          fadeColor={colors.background}
        />
      )}
      <Path
        d={ringPaths.join('')}
        fill="none"
        stroke={colors.text}
        strokeOpacity={OPACITIES.ring}
      />
      {showMarkers &&
        BOTTOM_TYPES.map((bottom) => {
          const centres = geometry.markers
            .filter(({ reading }) => reading.bottom === bottom)
            .map(({ point }) => projectPoint(point, viewport));
          return (
            <Path
              key={bottom}
              d={getBottomSymbolsPath(bottom, centres, markerRadius)}
              fill={BOTTOM_COLORS[bottom]}
              stroke={MAP_COLORS.dark}
              strokeWidth={markerRadius / 4.5}
              strokeLinejoin="round"
            />
          );
        })}
    </Svg>
  );
});
