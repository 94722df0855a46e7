import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { convertToPoint } from '../../domain/geometry/position';
import {
  getThumbnailCompression,
  getThumbnailViewport,
} from '../../domain/map/getThumbnailViewport';
import { PIN_SIZE } from '../../domain/map/pins';
import { projectPoint, type Size } from '../../domain/map/viewport';
import { isInRange } from '../../domain/numbers/range';
import { computeContourMap } from '../../domain/relief/computeContourMap';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import type { Swim } from '../../domain/venues/swim';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRelief } from '../../hooks/useRelief';
import { useRow } from '../../hooks/useRow';
import { useTheme } from '../../hooks/useTheme';
import { listHotspots } from '../../services/database/hotspotRepository';
import { listReadings } from '../../services/database/readingRepository';
import { ContourLayer } from './ContourLayer';
import { HotspotPin } from './HotspotPin';
import { ReliefPlaceholder } from './ReliefPlaceholder';

/** The picture on a venue or swim card. Its readings are read only after the first layout. */
export const ReliefThumbnail = memo(function ReliefThumbnail({
  swimId,
  height,
}: {
  swimId: string | null;
  height: number;
}) {
  const { colors } = useTheme();
  const swim = useRow('swims', swimId);
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      aria-hidden
      testID="relief-thumbnail"
      onLayout={onLayout}
      style={[styles.thumbnail, { height, backgroundColor: colors.surfaceRaised }]}
    >
      {swim ? size && <SwimRelief swim={swim} size={size} /> : <ReliefPlaceholder />}
    </View>
  );
});

function SwimRelief({ swim, size }: { swim: Swim; size: Size }) {
  const readings = useDiaryQuery(listReadings, swim.id);
  const hotspots = useDiaryQuery(listHotspots, swim.id);
  const contourMap = useRelief(readings, swim.wrapLengthM, computeContourMap);
  if (readings.length < MIN_READINGS_FOR_RELIEF) return <ReliefPlaceholder />;
  if (!contourMap) return null;

  const { relief } = contourMap;
  const compression = getThumbnailCompression(relief.grid, size);
  const viewport = getThumbnailViewport(relief, { ...size, height: size.height * compression });
  return (
    <>
      <Svg {...size}>
        <G transform={`scale(1 ${1 / compression})`}>
          <ContourLayer contourMap={contourMap} viewport={viewport} showContours />
        </G>
      </Svg>
      {hotspots.map((hotspot) => {
        const { x, y } = projectPoint(convertToPoint(hotspot, swim.wrapLengthM), viewport);
        const tip = { x, y: y / compression };
        const isWhole =
          isInRange(tip.x, { min: PIN_SIZE.width, max: size.width - PIN_SIZE.width }) &&
          isInRange(tip.y, { min: PIN_SIZE.height, max: size.height });
        return isWhole && <HotspotPin key={hotspot.id} tip={tip} type={hotspot.type} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { overflow: 'hidden', pointerEvents: 'none' } });
