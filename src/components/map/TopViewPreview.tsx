import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MAP_COLORS, SPACING } from '../../constants/theme';
import { convertToPoint, getDistanceM, type PolarPosition } from '../../domain/geometry/position';
import type { HotspotType } from '../../domain/hotspots/hotspot';
import { layOutAnnotations } from '../../domain/map/layOutAnnotations';
import {
  fitViewport,
  LABELLED_FRAME_PADDING,
  projectPoint,
  type Projection,
  type Size,
} from '../../domain/map/viewport';
import { computeContourMap } from '../../domain/relief/computeContourMap';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import { useRelief } from '../../hooks/useRelief';
import { HotspotPin } from './HotspotPin';
import { MapDot } from './MapDot';
import { MapOverlay } from './MapOverlay';
import type { MapContent } from './MapViewProps';
import { mapStyles, MeasuredMap } from './MeasuredMap';
import { ScreenLine } from './ScreenLine';
import { TopViewDrawing } from './TopViewDrawing';
import { useMapGeometry } from './useMapGeometry';

const FLOAT_RADIUS = 9;
const MIN_PADDING = SPACING.sm;
const MIN_LABELLED_HEIGHT = 230;
/** The frame follows the target in these increments, so that most steps redraw only the target. */
const FRAME_ANGLE_INCREMENT_DEG = 15;
const FRAME_WRAPS_INCREMENT = 5;
/** A pin moves in steps of about a metre, which only a close-up shows. */
const CLOSE_UP_RADIUS_M = 16;
const RECENTRE_FRACTION = 0.75;

interface TopViewPreviewProps extends MapContent {
  target: PolarPosition;
  /** Draws the target as a pin in close-up, instead of a marker float. */
  targetHotspotType?: HotspotType;
}

/** A non-interactive top view with a line to the position that is being entered. */
export function TopViewPreview(props: TopViewPreviewProps) {
  return (
    <MeasuredMap
      testID="top-view-preview"
      renderMap={(size) => <SizedTopViewPreview {...props} size={size} />}
    />
  );
}

function roundAwayFromZero(value: number, increment: number): number {
  return Math.sign(value) * Math.ceil(Math.abs(value) / increment) * increment;
}

function SizedTopViewPreview({
  swim,
  readings,
  hotspots,
  target,
  targetHotspotType,
  size,
}: TopViewPreviewProps & { size: Size }) {
  const angleDeg = roundAwayFromZero(target.angleDeg, FRAME_ANGLE_INCREMENT_DEG);
  const wraps = roundAwayFromZero(target.wraps, FRAME_WRAPS_INCREMENT);
  const framedPosition = useMemo(() => ({ angleDeg, wraps }), [angleDeg, wraps]);

  const geometry = useMapGeometry({ swim, readings, hotspots }, framedPosition);
  const { sector, rings, framePoints } = geometry;
  const contourMap = useRelief(readings, swim.wrapLengthM, computeContourMap);
  const targetPosition = convertToPoint(target, swim.wrapLengthM);
  const [closeUpCentre, setCloseUpCentre] = useState(targetPosition);
  const hasLabels = size.height >= MIN_LABELLED_HEIGHT;
  const isCloseUp = targetHotspotType !== undefined && readings.length >= MIN_READINGS_FOR_RELIEF;
  if (
    isCloseUp &&
    getDistanceM(targetPosition, closeUpCentre) > CLOSE_UP_RADIUS_M * RECENTRE_FRACTION
  ) {
    setCloseUpCentre(targetPosition);
  }
  const viewport = useMemo(() => {
    const closeUpCorners = [-CLOSE_UP_RADIUS_M, CLOSE_UP_RADIUS_M].map((offsetM) => ({
      xM: closeUpCentre.xM + offsetM,
      yM: closeUpCentre.yM + offsetM,
    }));
    const points = isCloseUp ? closeUpCorners : framePoints;
    if (!hasLabels) return fitViewport(points, size, MIN_PADDING);
    // The swim has no label, so all but MIN_PADDING of the bottom padding lies below the view.
    const height = size.height + LABELLED_FRAME_PADDING - MIN_PADDING;
    return fitViewport(points, { ...size, height });
  }, [hasLabels, isCloseUp, closeUpCentre, framePoints, size]);
  const annotations = useMemo(() => {
    const projection: Projection = (point) => projectPoint(point, viewport);
    const layout = layOutAnnotations({ swim, hotspots, sector, rings, size, projection });
    // Hotspot and swim names would hide too much of this small map.
    return {
      ...layout,
      labels: layout.labels.filter(
        ({ kind }) => hasLabels && kind !== 'hotspot' && kind !== 'swim',
      ),
    };
  }, [swim, hotspots, sector, rings, size, viewport, hasLabels]);
  const targetPoint = projectPoint(targetPosition, viewport);

  return (
    <View
      accessible
      role="img"
      aria-label={`Top view of ${swim.name}: ${geometry.summary}`}
      style={mapStyles.container}
    >
      <TopViewDrawing
        geometry={geometry}
        contourMap={contourMap}
        viewport={viewport}
        size={size}
        showMarkers
      />
      <ScreenLine start={annotations.swimPoint} end={targetPoint} color={MAP_COLORS.hotspot} />
      <MapOverlay annotations={annotations} />
      {targetHotspotType ? (
        <HotspotPin testID="target-pin" tip={targetPoint} type={targetHotspotType} isSelected />
      ) : (
        <MapDot centre={targetPoint} radius={FLOAT_RADIUS} color={MAP_COLORS.hotspot} />
      )}
    </View>
  );
}
