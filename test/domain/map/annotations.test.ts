import { findTouchedHotspotId, layOutAnnotations } from '../../../src/domain/map/layOutAnnotations';
import {
  createMarkers,
  findTouchedMarker,
  getMarkerRadius,
  getMarkerSpacingM,
} from '../../../src/domain/map/markers';
import { listDistanceRings } from '../../../src/domain/map/sector';
import { projectPoint } from '../../../src/domain/map/viewport';

const swim = { name: 'Peg 4', landmark: 'Oak', wrapLengthM: 4, distanceMode: 'wraps' };
const sector = { minAngleDeg: -30, maxAngleDeg: 30, radiusM: 85 };
const projection = (point) => projectPoint(point, { x: 180, y: 370, scale: 4 });
const markers = createMarkers(
  [
    { id: 'near', angleDeg: 0, wraps: 10, depthM: 2.4, sinkDurationSeconds: null },
    { id: 'far', angleDeg: 0, wraps: 12, depthM: 3, sinkDurationSeconds: 4 },
  ],
  swim.wrapLengthM,
);

function layOutMap(values) {
  return layOutAnnotations({
    swim,
    sector,
    projection,
    hotspots: [],
    rings: [],
    size: { width: 360, height: 400 },
    ...values,
  });
}

function listTexts({ labels }, kind) {
  return labels.filter((label) => label.kind === kind).map(({ text }) => text);
}

/** Eight hotspots on an arc; 1° is about 4.2 dp, and the first tip is at (180, 130). */
function createHotspots(spacingDeg) {
  return Array.from({ length: 8 }, (_, index) => ({
    id: `hotspot-${index}`,
    label: `Gravel bar ${index}`,
    angleDeg: spacingDeg * index,
    wraps: 15,
  }));
}

describe('a cluster of four pins', () => {
  const hotspots = createHotspots(2).slice(0, 4);

  function listExpandedPinIds(values) {
    const { pins } = layOutMap({ hotspots, ...values });
    return pins.filter(({ isCollapsed }) => !isCollapsed).map(({ hotspot }) => hotspot.id);
  }

  it('is collapsed', () => {
    expect(listExpandedPinIds()).toEqual([]);
  });

  it('has no labels', () => {
    expect(listTexts(layOutMap({ hotspots }), 'hotspot')).toEqual([]);
  });

  it('is expanded without its fourth pin', () => {
    expect(listExpandedPinIds({ hotspots: hotspots.slice(0, 3) })).toHaveLength(3);
  });

  it('is expanded at three times the scale', () => {
    const zoomedProjection = (point) => projectPoint(point, { x: 180, y: 850, scale: 12 });
    expect(listExpandedPinIds({ projection: zoomedProjection })).toHaveLength(4);
  });

  it('keeps the selected pin expanded', () => {
    expect(listExpandedPinIds({ selectedHotspotId: 'hotspot-2' })).toEqual(['hotspot-2']);
  });

  it('keeps a pin with a rod expanded', () => {
    const rodLines = [{ rodNo: 1, hotspotId: 'hotspot-1' }];
    expect(listExpandedPinIds({ rodLines })).toEqual(['hotspot-1']);
  });

  it('resolves a touch to the nearest pin', () => {
    expect(findTouchedHotspotId(layOutMap({ hotspots }), { x: 189, y: 135 })).toBe('hotspot-1');
  });
});

it('draws the marker of a single reading at the maximum radius', () => {
  expect(getMarkerRadius(getMarkerSpacingM(markers.slice(0, 1)))).toBe(6);
});

describe('hotspot labels', () => {
  const hotspots = createHotspots(5);

  it('do not overlap', () => {
    const boxes = layOutMap({ hotspots })
      .labels.filter(({ kind }) => kind === 'hotspot')
      .map(({ box }) => box);
    const overlappingBoxes = boxes.filter((box, index) =>
      boxes
        .slice(0, index)
        .some(
          (other) =>
            Math.abs(box.x - other.x) < box.width && Math.abs(box.y - other.y) < box.height,
        ),
    );
    expect(boxes.length).toBeGreaterThan(2);
    expect(overlappingBoxes).toEqual([]);
  });

  it('include the selected hotspot in a crowd', () => {
    expect(listTexts(layOutMap({ hotspots, selectedHotspotId: 'hotspot-5' }), 'hotspot')).toContain(
      'Gravel bar 5',
    );
  });

  it('do not displace the landmark label', () => {
    const annotations = layOutMap({ hotspots: [{ ...hotspots[0], wraps: 18.5 }] });
    expect(listTexts(annotations, 'landmark')).toEqual(['Oak']);
  });

  it('share one rod label per hotspot', () => {
    const rodLines = [1, 3].map((rodNo) => ({ rodNo, hotspotId: 'hotspot-0' }));
    expect(listTexts(layOutMap({ hotspots, rodLines }), 'rod')).toEqual(['Rods 1, 3']);
  });

  it.each([
    [23, 'hotspot-0'],
    [25, null],
  ])('resolve a touch %d dp beside a pin to %s', (offsetX, expectedId) => {
    expect(
      findTouchedHotspotId(layOutMap({ hotspots: [hotspots[0]] }), { x: 180 + offsetX, y: 115 }),
    ).toBe(expectedId);
  });
});

it.each([
  [30, []],
  [60, ['2.4', '≈3.0']],
])('labels reading depths at a spacing of %d dp with %j', (markerSpacing, expectedTexts) => {
  const annotations = layOutMap({ depths: { bands: [], markers, markerSpacing, lengthUnit: 'm' } });
  expect(listTexts(annotations, 'depth')).toEqual(expectedTexts);
});

it.each([
  [200, 'near'],
  [190, 'far'],
  [240, undefined],
])('resolves a touch at y = %d to the reading %s', (y, expectedId) => {
  expect(findTouchedMarker(markers, { x: 180, y }, projection)?.reading.id).toBe(expectedId);
});

it.each([
  ['wraps', 'm', ['5', '10', '15', '20']],
  ['length', 'm', ['20', '40', '60', '80']],
  ['length', 'ft', ['50', '100', '150', '200', '250']],
])('puts rings at round distances for %s in %s', (distanceMode, lengthUnit, expectedLabels) => {
  expect(
    listDistanceRings(sector, { ...swim, distanceMode }, lengthUnit).map(({ label }) => label),
  ).toEqual(expectedLabels);
});
