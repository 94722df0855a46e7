import { polygonContains, polygonHull } from 'd3-polygon';

import type { MapLabel } from './layOutAnnotations';
import type { ScreenPoint } from './viewport';

/** The labels of the 3D view: no rod labels, and no ring labels within the hull of `markerPoints`. */
export function filterReliefLabels(
  labels: readonly MapLabel[],
  markerPoints: readonly ScreenPoint[],
): MapLabel[] {
  const hull = polygonHull(markerPoints.map(({ x, y }) => [x, y]));
  return labels.filter(({ kind, box }) => {
    if (kind === 'ring') return hull === null || !polygonContains(hull, [box.x, box.y]);
    return kind !== 'rod';
  });
}
