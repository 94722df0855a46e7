import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { filterReliefLabels } from '../../domain/map/filterReliefLabels';
import { getMarkerRadius, listHullMarkers } from '../../domain/map/markers';
import { createPerspective } from '../../domain/map/orbitCamera';
import { projectPoint, type Projection, type Size } from '../../domain/map/viewport';
import { applyZoom } from '../../domain/map/zoom';
import { computeContourMap } from '../../domain/relief/computeContourMap';
import type { Relief } from '../../domain/relief/computeRelief';
import { computeReliefMesh } from '../../domain/relief/computeReliefMesh';
import { useRelief } from '../../hooks/useRelief';
import { GlCanvas } from './gl/GlCanvas';
import { ReliefScene } from './gl/ReliefScene';
import { LEGEND_HEIGHT, MapLegend } from './MapLegend';
import { MapOverlay } from './MapOverlay';
import type { MapViewProps } from './MapViewProps';
import { mapStyles, MeasuredMap } from './MeasuredMap';
import { PinStems } from './PinStems';
import { useMapAnnotations } from './useMapAnnotations';
import { useMapGeometry } from './useMapGeometry';
import { useOrbitControls } from './useOrbitControls';
import { useReliefFraming } from './useReliefFraming';

/** The tilt shortens distances on screen, so markers are sized for a smaller scale. */
const FORESHORTENING = 0.75;

interface ReliefViewProps extends MapViewProps {
  onGlError: () => void;
}

/** The interactive 3D map. */
export function ReliefView(props: ReliefViewProps) {
  return (
    <MeasuredMap
      testID="relief-view"
      reservedHeight={LEGEND_HEIGHT}
      renderMap={(size) => <SizedReliefView {...props} size={size} />}
    />
  );
}

/** The shader draws the contour lines; the contour map positions their labels. */
function* computeBed(relief: Relief) {
  return { mesh: yield* computeReliefMesh(relief), contourMap: yield* computeContourMap(relief) };
}

function SizedReliefView({ size, ...props }: ReliefViewProps & { size: Size }) {
  const { swim, readings, hotspots } = props;
  const geometry = useMapGeometry(props);
  const { mesh = null, contourMap = null } =
    useRelief(readings, swim.wrapLengthM, computeBed) ?? {};
  const { exaggeration, initialCamera, fittedViewport } = useReliefFraming(geometry, size);
  const { pose, orbitGesture, zoomAboutCentre } = useOrbitControls(size, props.resetCount);

  const camera = useMemo(() => ({ ...initialCamera, ...pose.orbit }), [initialCamera, pose.orbit]);
  const viewport = useMemo(() => applyZoom(fittedViewport, pose.zoom), [fittedViewport, pose.zoom]);
  const projectToPlane = createPerspective(camera);
  const projection: Projection = (point, depthM = 0) =>
    projectPoint(projectToPlane(point, -depthM * exaggeration), viewport);

  const scale = viewport.scale * FORESHORTENING;
  const { annotations, showMarkers, tapGesture } = useMapAnnotations(props, {
    geometry,
    contourMap,
    projection,
    scale,
    size,
  });
  const hullMarkers = useMemo(() => listHullMarkers(geometry.markers), [geometry.markers]);
  const labels = filterReliefLabels(
    annotations.labels,
    hullMarkers.map(({ point, reading }) => projection(point, reading.depthM)),
  );
  const markerRadius = showMarkers ? getMarkerRadius(geometry.markerSpacingM * scale) : null;
  const scene = useMemo(
    () => (
      <ReliefScene
        geometry={geometry}
        mesh={mesh}
        exaggeration={exaggeration}
        markerRadius={markerRadius}
      />
    ),
    [geometry, mesh, exaggeration, markerRadius],
  );

  return (
    <>
      <GestureDetector gesture={Gesture.Race(orbitGesture, tapGesture)}>
        <View
          accessible
          role="img"
          aria-label={`3D relief of ${swim.name}: ${geometry.summary}`}
          style={mapStyles.container}
        >
          <GlCanvas
            camera={camera}
            viewport={viewport}
            size={size}
            scene={scene}
            onError={props.onGlError}
          />
          <PinStems
            swim={swim}
            readings={readings}
            hotspots={hotspots}
            pins={annotations.pins}
            projection={projection}
          />
          <MapOverlay annotations={{ ...annotations, labels }} />
        </View>
      </GestureDetector>
      <MapLegend
        swim={swim}
        readingCount={readings.length}
        levelsM={mesh?.relief.levelsM}
        exaggeration={readings.length > 0 ? exaggeration : undefined}
        onZoom={zoomAboutCentre}
      />
    </>
  );
}
