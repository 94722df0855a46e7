import { convertToPoint } from '../geometry/position';
import type { Hotspot } from '../hotspots/hotspot';
import { clampToRange } from '../numbers/range';
import type { DepthBand } from '../relief/computeContourMap';
import { formatLengthMagnitude } from '../units/formatLength';
import type { LengthUnit } from '../units/units';
import type { Swim } from '../venues/swim';
import { containsPoint, createLabelLayout, isOverlapping, type Box } from './labelLayout';
import { getMarkerRadius, type ReadingMarker } from './markers';
import { collapseClusteredPins, findTouchedPin, getPinBox, type Pin } from './pins';
import { SWIM_POINT, type DistanceRing, type Sector } from './sector';
import type { Projection, ScreenPoint, Size } from './viewport';

/** An upper estimate for the 12 dp label font; a longer text ends in an ellipsis. */
const CHARACTER_WIDTH = 7;
const MAX_LABEL_WIDTH = 150;
/** From this marker spacing, in dp, each reading shows its own depth. */
const MIN_SPACING_FOR_READING_DEPTHS = 44;

/** In dp; a lower view labels fewer contours. */
const VIEW_HEIGHT_PER_CONTOUR_LABEL = 60;
/** Positions along a rod line, in order of preference. */
const ROD_LABEL_FRACTIONS = [0.45, 0.6, 0.3, 0.75, 0.9];

const LABEL_METRICS = {
  hotspot: { padding: 20, height: 22 },
  rod: { padding: 8, height: 18 },
  landmark: { padding: 24, height: 18 },
  swim: { padding: 10, height: 16 },
  ring: { padding: 6, height: 16 },
  depth: { padding: 5, height: 16 },
};

export interface MapLabel {
  key: string;
  kind: keyof typeof LABEL_METRICS;
  text: string;
  box: Box;
}

export interface Annotations {
  swimPoint: ScreenPoint;
  landmarkPoint: ScreenPoint;
  /** In drawing order. */
  pins: Pin[];
  labels: MapLabel[];
}

interface AnnotationInput {
  swim: Pick<Swim, 'name' | 'landmark' | 'wrapLengthM'>;
  hotspots: readonly Hotspot[];
  selectedHotspotId?: string | null;
  rodLines?: readonly { rodNo: number; hotspotId: string }[];
  sector: Sector;
  rings: readonly DistanceRing[];
  projection: Projection;
  size: Size;
  /** Omitted when no depths are labelled. */
  depths?: {
    bands: readonly DepthBand[];
    markers: readonly ReadingMarker[];
    markerSpacing: number;
    lengthUnit: LengthUnit;
  };
}

export function getLabelSize(kind: MapLabel['kind'], text: string): Size {
  const { padding, height } = LABEL_METRICS[kind];
  return { width: Math.min(MAX_LABEL_WIDTH, text.length * CHARACTER_WIDTH + padding), height };
}

/** Centres for a label of `size` on each side of `box`; those above and below stay within the view. */
export function getAdjacentCentres(box: Box, size: Size, viewSize: Size) {
  const offsetX = (box.width + size.width) / 2 + 1;
  const offsetY = (box.height + size.height) / 2 + 1;
  const isInView = box.x >= 0 && box.x <= viewSize.width;
  const x = isInView
    ? clampToRange(box.x, { min: size.width / 2 + 2, max: viewSize.width - size.width / 2 - 2 })
    : box.x;
  return {
    above: { x, y: box.y - offsetY },
    right: { x: box.x + offsetX, y: box.y },
    left: { x: box.x - offsetX, y: box.y },
    below: { x, y: box.y + offsetY },
  };
}

/** Positions the pins and labels of a map. A label that has no free position is omitted. */
export function layOutAnnotations({
  swim,
  hotspots,
  selectedHotspotId,
  rodLines = [],
  sector,
  rings,
  projection,
  size,
  depths,
}: AnnotationInput): Annotations {
  const layout = createLabelLayout(size);
  const labels: MapLabel[] = [];

  function addLabel(
    key: string,
    kind: MapLabel['kind'],
    text: string,
    centres: readonly ScreenPoint[],
  ) {
    const box = layout.reserveFreeBox(getLabelSize(kind, text), centres);
    if (box) labels.push({ key, kind, text, box });
  }

  function addAdjacentLabel(
    key: string,
    kind: MapLabel['kind'],
    text: string,
    box: Box,
    firstSide: 'above' | 'right' | 'below',
  ) {
    const centres = getAdjacentCentres(box, getLabelSize(kind, text), size);
    addLabel(key, kind, text, [centres[firstSide], ...Object.values(centres)]);
  }

  function addPinLabel(pin: Pin) {
    if (pin.isCollapsed) return;
    addAdjacentLabel(pin.hotspot.id, 'hotspot', pin.hotspot.label, getPinBox(pin), 'above');
  }

  const pins = collapseClusteredPins(
    hotspots.map((hotspot) => ({
      hotspot,
      tip: projection(convertToPoint(hotspot, swim.wrapLengthM)),
      isSelected: hotspot.id === selectedHotspotId,
      rodNumbers: rodLines
        .filter(({ hotspotId }) => hotspotId === hotspot.id)
        .map(({ rodNo }) => rodNo),
    })),
  ).sort((a, b) => Number(a.isSelected) - Number(b.isSelected) || a.tip.y - b.tip.y);
  const selectedPins = pins.filter(({ isSelected }) => isSelected);
  const otherPins = pins.filter(({ isSelected }) => !isSelected).reverse();
  // The selected hotspot is labelled before the boxes of the other pins are reserved.
  for (const pin of selectedPins) layout.reserveBox(getPinBox(pin));
  selectedPins.forEach(addPinLabel);
  for (const pin of otherPins) layout.reserveBox(getPinBox(pin));

  const swimPoint = projection(SWIM_POINT);
  const landmarkPoint = projection({ xM: 0, yM: sector.radiusM });
  const landmarkBox = { ...landmarkPoint, width: 6, height: 6 };
  addAdjacentLabel('landmark', 'landmark', swim.landmark ?? 'Landmark', landmarkBox, 'above');
  otherPins.forEach(addPinLabel);
  addAdjacentLabel('swim', 'swim', swim.name, { ...swimPoint, width: 14, height: 14 }, 'below');
  for (const { hotspot, tip, rodNumbers } of pins.filter((pin) => pin.rodNumbers.length > 0)) {
    const centres = ROD_LABEL_FRACTIONS.map((fraction) => ({
      x: swimPoint.x + (tip.x - swimPoint.x) * fraction,
      y: swimPoint.y + (tip.y - swimPoint.y) * fraction,
    }));
    addLabel(
      `rods-${hotspot.id}`,
      'rod',
      `${rodNumbers.length > 1 ? 'Rods' : 'Rod'} ${rodNumbers.join(', ')}`,
      centres,
    );
  }
  for (const { label, points } of rings) {
    const ends = [points[0], points[points.length - 1], points[1], points[2]];
    addLabel(
      `ring-${label}`,
      'ring',
      label,
      ends.map((point) => projection(point)),
    );
  }
  if (!depths) return { swimPoint, landmarkPoint, pins, labels };

  const diameter = 2 * getMarkerRadius(depths.markerSpacing);
  const viewBox = { x: size.width / 2, y: size.height / 2, ...size };
  // Denser markers leave no free space between them, so labels may cover them.
  const avoidedMarkers =
    depths.markerSpacing >= MIN_SPACING_FOR_READING_DEPTHS / 2 ? depths.markers : [];
  const visibleMarkers = avoidedMarkers
    .map(({ reading, point }) => ({
      reading,
      box: { ...projection(point, reading.depthM), width: diameter, height: diameter },
    }))
    .filter(({ box }) => isOverlapping(box, viewBox));

  visibleMarkers.forEach(({ box }) => layout.reserveBox(box));
  if (depths.markerSpacing >= MIN_SPACING_FOR_READING_DEPTHS) {
    for (const { reading, box } of visibleMarkers) {
      const prefix = reading.sinkDurationSeconds === null ? '' : '≈';
      addAdjacentLabel(
        reading.id,
        'depth',
        prefix + formatLengthMagnitude(reading.depthM, depths.lengthUnit),
        box,
        'right',
      );
    }
  } else {
    const maxLabelCount = size.height / VIEW_HEIGHT_PER_CONTOUR_LABEL;
    const stride = Math.ceil(depths.bands.length / maxLabelCount);
    for (const { depthM, labelAnchors } of depths.bands.filter(
      (_, index) => index % stride === 0,
    )) {
      addLabel(
        `contour-${depthM}`,
        'depth',
        formatLengthMagnitude(depthM, depths.lengthUnit),
        labelAnchors.map((point) => projection(point, depthM)),
      );
    }
  }
  return { swimPoint, landmarkPoint, pins, labels };
}

/** The hotspot whose pin or label is under `touch`. */
export function findTouchedHotspotId(
  { pins, labels }: Pick<Annotations, 'pins' | 'labels'>,
  touch: ScreenPoint,
): string | null {
  const label = labels.find(({ kind, box }) => kind === 'hotspot' && containsPoint(box, touch));
  return label?.key ?? findTouchedPin(pins, touch)?.hotspot.id ?? null;
}
