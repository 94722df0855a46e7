import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { convertToPolarPosition, type PolarPosition } from '../../domain/geometry/position';
import {
  fitViewport,
  projectPoint,
  unprojectPoint,
  type ScreenPoint,
  type Size,
} from '../../domain/map/viewport';
import { applyZoom, invertZoom, type Zoom } from '../../domain/map/zoom';
import { computeContourMap } from '../../domain/relief/computeContourMap';
import { useRelief } from '../../hooks/useRelief';
import { playStepHaptic } from '../../services/haptics';
import { LEGEND_HEIGHT, MapLegend } from './MapLegend';
import { MapOverlay } from './MapOverlay';
import type { MapViewProps } from './MapViewProps';
import { mapStyles, MeasuredMap } from './MeasuredMap';
import { TopViewDrawing } from './TopViewDrawing';
import { useDrawnZoom } from './useDrawnZoom';
import { useMapAnnotations } from './useMapAnnotations';
import { useMapGeometry } from './useMapGeometry';
import { useZoom } from './useZoom';

interface TopViewProps extends MapViewProps {
  /** `position` is not clamped to the valid ranges. */
  onLongPress: (position: PolarPosition) => void;
}

/** The interactive 2D map. It uses no GL. */
export function TopView(props: TopViewProps) {
  return (
    <MeasuredMap
      testID="top-view"
      reservedHeight={LEGEND_HEIGHT}
      renderMap={(size) => <SizedTopView {...props} size={size} />}
    />
  );
}

/** A view scales about its centre, and a Zoom about the top left corner. */
function getZoomTransform({ x, y, scale }: Zoom, { width, height }: Size) {
  'worklet';
  return [
    { translateX: x + (width * (scale - 1)) / 2 },
    { translateY: y + (height * (scale - 1)) / 2 },
    { scale },
  ];
}

function SizedTopView({ size, ...props }: TopViewProps & { size: Size }) {
  const { swim, readings } = props;
  const geometry = useMapGeometry(props);
  const contourMap = useRelief(readings, swim.wrapLengthM, computeContourMap);
  const { zoom, pinchGesture, panGesture, zoomAboutCentre } = useZoom(size, props.resetCount);
  const drawnZoom = useDrawnZoom(zoom);
  const fittedViewport = useMemo(
    () => fitViewport(geometry.framePoints, size),
    [geometry.framePoints, size],
  );
  const viewport = useMemo(() => applyZoom(fittedViewport, drawnZoom), [fittedViewport, drawnZoom]);

  const { annotations, showMarkers, tapGesture } = useMapAnnotations(props, {
    geometry,
    contourMap,
    projection: (point) => projectPoint(point, viewport),
    scale: viewport.scale,
    size,
  });

  function handleLongPress(touch: ScreenPoint) {
    const point = unprojectPoint(touch, applyZoom(fittedViewport, zoom.get()));
    playStepHaptic();
    props.onLongPress(convertToPolarPosition(point, swim.wrapLengthM));
  }

  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .withTestId('map-long-press')
    .onStart(({ x, y }) => handleLongPress({ x, y }));
  const gesture = Gesture.Race(
    Gesture.Simultaneous(panGesture, pinchGesture),
    longPressGesture,
    tapGesture,
  );

  // The outer view follows the fingers on the UI thread. The inner view cancels the zoom that is
  // already drawn, in the same React commit as the drawing, so that a redraw does not flicker.
  const liveStyle = useAnimatedStyle(() => ({ transform: getZoomTransform(zoom.get(), size) }));
  const drawnStyle = { transform: getZoomTransform(invertZoom(drawnZoom), size) };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`2D map of ${swim.name}: ${geometry.summary}`}
          style={mapStyles.container}
        >
          <Animated.View style={[styles.layer, liveStyle]}>
            <View style={[styles.layer, drawnStyle]}>
              <TopViewDrawing
                geometry={geometry}
                contourMap={contourMap}
                viewport={viewport}
                size={size}
                showMarkers={showMarkers}
              />
              <MapOverlay annotations={annotations} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <MapLegend
        swim={swim}
        readingCount={readings.length}
        levelsM={contourMap?.relief.levelsM}
        onZoom={zoomAboutCentre}
      />
    </>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'none' } });
