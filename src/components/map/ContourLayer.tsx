import { memo, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { MAP_COLORS, OPACITIES } from '../../constants/theme';
import type { Viewport } from '../../domain/map/viewport';
import { PATH_UNITS_PER_METRE, type ContourMap } from '../../domain/relief/computeContourMap';
import { getBandColor } from './depthColors';

const CONTOUR_WIDTH = 0.8;

interface ContourLayerProps {
  contourMap: ContourMap;
  viewport: Viewport;
  showContours: boolean;
  /** The colour into which the unsurveyed area fades; omit it for no fading. */
  fadeColor?: string;
}

/** The filled depth bands, for use inside an Svg. */
export const ContourLayer = memo(function ContourLayer({
  contourMap,
  viewport,
  showContours,
  fadeColor,
}: ContourLayerProps) {
  const clipId = useId();
  const { bands, coveragePath, unsurveyedPath } = contourMap;
  const scale = viewport.scale / PATH_UNITS_PER_METRE;
  return (
    <G transform={`translate(${viewport.x} ${viewport.y}) scale(${scale} ${-scale})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={coveragePath} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {bands.map(({ depthM, path }, index) => (
          <Path
            key={depthM}
            testID="depth-band"
            d={path}
            fill={getBandColor(index, bands.length)}
            fillRule="evenodd"
            stroke={showContours ? MAP_COLORS.dark : 'none'}
            strokeOpacity={OPACITIES.contour}
            strokeWidth={CONTOUR_WIDTH / scale}
          />
        ))}
      </G>
      {/* Unclipped, so that it also covers the anti-aliased edge of the clip path. */}
      {fadeColor !== undefined && (
        <Path
          d={unsurveyedPath}
          fill={fadeColor}
          fillOpacity={1 - OPACITIES.unsurveyed}
          fillRule="evenodd"
        />
      )}
    </G>
  );
});
