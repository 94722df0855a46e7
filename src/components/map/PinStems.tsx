import { Fragment, useMemo } from 'react';

import { MAP_COLORS } from '../../constants/theme';
import { convertToPoint } from '../../domain/geometry/position';
import type { Pin } from '../../domain/map/pins';
import type { Projection } from '../../domain/map/viewport';
import { createDepthEstimator } from '../../domain/relief/createDepthEstimator';
import { useSetting } from '../../hooks/useSetting';
import { MapDot } from './MapDot';
import type { MapContent } from './MapViewProps';
import { ScreenLine } from './ScreenLine';

const BED_DOT_RADIUS = 5;

/** Joins each pin, which stands on the water surface, to its position on the bed. */
export function PinStems({
  swim: { wrapLengthM },
  readings,
  hotspots,
  pins,
  projection,
}: MapContent & { pins: readonly Pin[]; projection: Projection }) {
  const method = useSetting('interpolationMethod');
  const stems = useMemo(() => {
    const estimateDepthM = createDepthEstimator(readings, wrapLengthM, method);
    return hotspots.flatMap((hotspot) => {
      const point = convertToPoint(hotspot, wrapLengthM);
      const depthM = estimateDepthM(point);
      return depthM === null ? [] : { id: hotspot.id, point, depthM };
    });
  }, [readings, hotspots, wrapLengthM, method]);

  // A collapsed pin is a dot itself, so a second dot would look like another hotspot.
  const expandedPinIds = pins.filter((pin) => !pin.isCollapsed).map(({ hotspot }) => hotspot.id);

  return stems.map(({ id, point, depthM }) => (
    <Fragment key={id}>
      <ScreenLine
        start={projection(point)}
        end={projection(point, depthM)}
        color={MAP_COLORS.hotspot}
      />
      {expandedPinIds.includes(id) && (
        <MapDot
          centre={projection(point, depthM)}
          radius={BED_DOT_RADIUS}
          color={MAP_COLORS.hotspot}
        />
      )}
    </Fragment>
  ));
}
