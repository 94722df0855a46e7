import { Gesture } from 'react-native-gesture-handler';

import { findTouchedHotspotId, layOutAnnotations } from '../../domain/map/layOutAnnotations';
import { findTouchedMarker } from '../../domain/map/markers';
import type { Projection, ScreenPoint, Size } from '../../domain/map/viewport';
import type { ContourMap } from '../../domain/relief/computeContourMap';
import { MIN_READINGS_FOR_RELIEF } from '../../domain/relief/grid';
import { useSetting } from '../../hooks/useSetting';
import type { MapViewProps } from './MapViewProps';
import type { MapGeometry } from './useMapGeometry';

const MAX_TAP_DISTANCE = 10;

interface MapFrame {
  geometry: MapGeometry;
  contourMap: ContourMap | null;
  projection: Projection;
  /** dp per metre. */
  scale: number;
  size: Size;
}

/** The pins and labels of an interactive map, and the tap that hit-tests them by projection. */
export function useMapAnnotations(
  props: MapViewProps,
  { geometry, contourMap, projection, scale, size }: MapFrame,
) {
  const lengthUnit = useSetting('lengthUnit');
  const showDepthLabels = useSetting('showDepthLabels');
  // Without a relief the markers are all that the map has.
  const showMarkers = useSetting('showMarkers') || props.readings.length < MIN_READINGS_FOR_RELIEF;
  const markers = showMarkers ? geometry.markers : [];
  const markerSpacing = showMarkers ? geometry.markerSpacingM * scale : 0;

  const annotations = layOutAnnotations({
    ...props,
    ...geometry,
    projection,
    size,
    depths: showDepthLabels
      ? { bands: contourMap?.bands ?? [], markers, markerSpacing, lengthUnit }
      : undefined,
  });

  function handleTap(touch: ScreenPoint) {
    const hotspotId = findTouchedHotspotId(annotations, touch);
    if (hotspotId !== null) return props.onHotspotPress(hotspotId);
    const marker = findTouchedMarker(markers, touch, projection);
    if (marker) props.onReadingPress(marker.reading.id);
    else props.onBackgroundPress();
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => handleTap({ x, y }));

  return { annotations, showMarkers, tapGesture };
}
