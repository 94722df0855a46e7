import { polygonArea, polygonHull } from 'd3-polygon';

import { convertToPoint, type Point } from '../geometry/position';
import { clampToRange, type Range } from '../numbers/range';
import type { Reading } from '../readings/reading';
import { MIN_READINGS_FOR_RELIEF } from '../relief/grid';
import { getSurveyOutline, type Ring } from '../relief/surveyArea';
import { getScreenDistance, type Projection, type ScreenPoint } from './viewport';

const MARKER_RADIUS_RANGE: Range = { min: 1.3, max: 6 };
const MARKER_RADIUS_PER_SPACING = 0.13;
const TOUCH_RADIUS = 24;

export interface ReadingMarker {
  reading: Reading;
  point: Point;
}

export function createMarkers(readings: readonly Reading[], wrapLengthM: number): ReadingMarker[] {
  return readings.map((reading) => ({ reading, point: convertToPoint(reading, wrapLengthM) }));
}

/** The markers at the vertices of the survey's convex hull. */
export function listHullMarkers(markers: readonly ReadingMarker[]): ReadingMarker[] {
  const vertices: Ring = markers.map(({ point }) => [point.xM, point.yM]);
  const hullVertices = new Set(polygonHull(vertices));
  return markers.filter((_, index) => hullVertices.has(vertices[index]));
}

/** The side of the square that each marker would have if all were spread evenly. */
export function getMarkerSpacingM(markers: readonly ReadingMarker[]): number {
  // With no relief beneath them, markers have their maximum size and show their depths.
  if (markers.length < MIN_READINGS_FOR_RELIEF) return Infinity;
  const areaM2 = Math.abs(polygonArea(getSurveyOutline(markers.map(({ point }) => point))));
  return Math.sqrt(areaM2 / markers.length);
}

/** Markers shrink with their on-screen `spacing`, so that a dense survey leaves the relief visible. */
export function getMarkerRadius(spacing: number): number {
  return clampToRange(spacing * MARKER_RADIUS_PER_SPACING, MARKER_RADIUS_RANGE);
}

/** The marker nearest to `touch` within TOUCH_RADIUS; of coincident markers, the latest. */
export function findTouchedMarker(
  markers: readonly ReadingMarker[],
  touch: ScreenPoint,
  projection: Projection,
): ReadingMarker | null {
  let nearestMarker = null;
  let nearestDistance = TOUCH_RADIUS;
  for (const marker of markers) {
    const distance = getScreenDistance(projection(marker.point, marker.reading.depthM), touch);
    if (distance > nearestDistance) continue;
    nearestMarker = marker;
    nearestDistance = distance;
  }
  return nearestMarker;
}
