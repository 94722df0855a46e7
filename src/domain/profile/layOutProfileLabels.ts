import { createLabelLayout } from '../map/labelLayout';
import { getAdjacentCentres, getLabelSize, type MapLabel } from '../map/layOutAnnotations';
import { getPinBox } from '../map/pins';
import type { Size } from '../map/viewport';
import type { Reading } from '../readings/reading';
import { formatLengthMagnitude } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import type { Profile } from './computeProfile';
import type { ProfileScale } from './createProfileScale';

export const PROFILE_MARKER_RADIUS = 5;

/** Vertical offsets of a depth label from its marker, in order of preference. */
const DEPTH_LABEL_OFFSETS = [18, -18, 35, -35];

/** Crests and troughs first, so that they keep their labels on a crowded line. */
function sortByCurvature(readings: readonly Reading[]): Reading[] {
  return readings
    .map((reading, index) => {
      const previous = readings[Math.max(0, index - 1)];
      const next = readings[Math.min(readings.length - 1, index + 1)];
      return { reading, curvatureM: Math.abs(previous.depthM + next.depthM - 2 * reading.depthM) };
    })
    .sort((first, second) => second.curvatureM - first.curvatureM)
    .map(({ reading }) => reading);
}

/** Positions hotspot names and reading depths. A label that has no free position is omitted. */
export function layOutProfileLabels(
  { readings, hotspots }: Profile,
  { plot, getX, getY }: ProfileScale,
  size: Size,
  selectedHotspotId: string | null,
  lengthUnit: LengthUnit,
): MapLabel[] {
  const layout = createLabelLayout({ width: size.width, height: plot.bottom });
  const labels: MapLabel[] = [];
  const markerSize = { width: 2 * PROFILE_MARKER_RADIUS, height: 2 * PROFILE_MARKER_RADIUS };
  const getHotspotBox = (wraps: number) => getPinBox({ tip: { x: getX(wraps), y: plot.top } });
  for (const { wraps } of hotspots) layout.reserveBox(getHotspotBox(wraps));
  for (const { wraps, depthM } of readings)
    layout.reserveBox({ x: getX(wraps), y: getY(depthM), ...markerSize });

  const selectedFirst = [...hotspots].sort(
    (a, b) => Number(b.id === selectedHotspotId) - Number(a.id === selectedHotspotId),
  );
  for (const { id, label: text, wraps } of selectedFirst) {
    const labelSize = getLabelSize('hotspot', text);
    const centres = Object.values(getAdjacentCentres(getHotspotBox(wraps), labelSize, size));
    const box = layout.reserveFreeBox(labelSize, centres);
    if (box) labels.push({ key: id, kind: 'hotspot', text, box });
  }

  for (const { id, wraps, depthM, sinkDurationSeconds } of sortByCurvature(readings)) {
    const text =
      (sinkDurationSeconds === null ? '' : '≈') + formatLengthMagnitude(depthM, lengthUnit);
    const centres = DEPTH_LABEL_OFFSETS.map((offset) => ({
      x: getX(wraps),
      y: getY(depthM) + offset,
    }));
    const box = layout.reserveFreeBox(getLabelSize('depth', text), centres);
    if (box) labels.push({ key: id, kind: 'depth', text, box });
  }
  return labels;
}
