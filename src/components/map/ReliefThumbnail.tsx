import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { convertToPoint } from '../../domain/geometry/position';
import { getThumbnailViewport } from '../../domain/map/getThumbnailViewport';
import { PIN_SIZE } from '../../domain/map/layOutAnnotations';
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

  const viewport = getThumbnailViewport(contourMap.relief, size);
  return (
    <>
      <Svg {...size}>
        <ContourLayer contourMap={contourMap} viewport={viewport} showContours />
      </Svg>
      {hotspots.map((hotspot) => {
        const tip = projectPoint(convertToPoint(hotspot, swim.wrapLengthM), viewport);
        const isWhole =
          isInRange(tip.x, { min: PIN_SIZE.width, max: size.width - PIN_SIZE.width }) &&
          isInRange(tip.y, { min: PIN_SIZE.height, max: size.height });
        return isWhole && <HotspotPin key={hotspot.id} tip={tip} type={hotspot.type} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { overflow: 'hidden', pointerEvents: 'none' } });
