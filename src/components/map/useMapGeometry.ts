import { useMemo } from 'react';

import type { PolarPosition } from '../../domain/geometry/position';
import { describeMap } from '../../domain/map/describeMap';
import { createMarkers, getMarkerSpacingM } from '../../domain/map/markers';
import { getSector, listArcPoints, listDistanceRings, SWIM_POINT } from '../../domain/map/sector';
import { useSetting } from '../../hooks/useSetting';
import type { MapContent } from './MapViewProps';

/** What every map view derives from its content. The frame also contains `extraPosition`. */
export function useMapGeometry(
  { swim, readings, hotspots }: MapContent,
  extraPosition?: PolarPosition,
) {
  const lengthUnit = useSetting('lengthUnit');
  const { wrapLengthM } = swim;

  const markerGeometry = useMemo(() => {
    const markers = createMarkers(readings, wrapLengthM);
    return {
      markers,
      markerSpacingM: getMarkerSpacingM(markers),
      summary: describeMap(readings, hotspots.length, lengthUnit),
    };
  }, [readings, hotspots.length, wrapLengthM, lengthUnit]);

  const { minAngleDeg, maxAngleDeg, radiusM } = useMemo(
    () =>
      getSector([...readings, ...hotspots, ...(extraPosition ? [extraPosition] : [])], wrapLengthM),
    [readings, hotspots, extraPosition, wrapLengthM],
  );

  // Keyed on the sector's numbers, so that a change inside the sector does not reframe the map.
  const frameGeometry = useMemo(() => {
    const sector = { minAngleDeg, maxAngleDeg, radiusM };
    return {
      sector,
      framePoints: [SWIM_POINT, ...listArcPoints(sector)],
      rings: listDistanceRings(sector, swim, lengthUnit),
    };
  }, [minAngleDeg, maxAngleDeg, radiusM, swim, lengthUnit]);

  return useMemo(() => ({ ...markerGeometry, ...frameGeometry }), [markerGeometry, frameGeometry]);
}

export type MapGeometry = ReturnType<typeof useMapGeometry>;
