import { useMemo } from 'react';

import { convertToPoint } from '../../domain/geometry/position';
import {
  createPerspective,
  getAutomaticExaggeration,
  INITIAL_ORBIT,
} from '../../domain/map/orbitCamera';
import { fitViewport, type Size } from '../../domain/map/viewport';
import { useSetting } from '../../hooks/useSetting';
import type { MapGeometry } from './useMapGeometry';

/** In multiples of the scene's size: near enough for perspective, and always outside the scene. */
const CAMERA_DISTANCE_FACTOR = 2.4;
/** The pivot of the rotation, as a fraction of the map's radius. */
const PIVOT_DISTANCE_FRACTION = 0.55;
const MIN_SCENE_DEPTH_M = 1;

/** The vertical exaggeration, the pivot, and the viewport that frames the initial 3D view. */
export function useReliefFraming({ sector, framePoints, markers }: MapGeometry, size: Size) {
  const chosenExaggeration = useSetting('verticalExaggeration');
  return useMemo(() => {
    const maxDepthM = Math.max(MIN_SCENE_DEPTH_M, ...markers.map(({ reading }) => reading.depthM));
    const exaggeration = chosenExaggeration ?? getAutomaticExaggeration(sector.radiusM, maxDepthM);
    const drawnDepthM = maxDepthM * exaggeration;
    const pivot = convertToPoint(
      { angleDeg: (sector.minAngleDeg + sector.maxAngleDeg) / 2, wraps: PIVOT_DISTANCE_FRACTION },
      sector.radiusM,
    );
    const initialCamera = {
      ...INITIAL_ORBIT,
      target: [pivot.xM, pivot.yM, -drawnDepthM / 2] as const,
      distanceM: CAMERA_DISTANCE_FACTOR * Math.max(sector.radiusM, drawnDepthM),
    };
    const projectToPlane = createPerspective(initialCamera);
    const framedPoints = [
      ...framePoints.map((point) => projectToPlane(point, 0)),
      ...markers.map(({ point, reading }) => projectToPlane(point, -reading.depthM * exaggeration)),
    ];
    return { exaggeration, initialCamera, fittedViewport: fitViewport(framedPoints, size) };
  }, [sector, framePoints, markers, size, chosenExaggeration]);
}
