import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';

import { applyCamera } from '../../../src/components/map/gl/applyCamera';
import { convertToPoint, convertToPolarPosition } from '../../../src/domain/geometry/position';
import { createPerspective } from '../../../src/domain/map/orbitCamera';
import { getSector, listArcPoints, SWIM_POINT } from '../../../src/domain/map/sector';
import { fitViewport, projectPoint, unprojectPoint } from '../../../src/domain/map/viewport';
import { applyZoom, scaleZoom } from '../../../src/domain/map/zoom';
import { createNumberArbitrary } from '../../support/createNumberArbitrary';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const positionArbitrary = fc.record({
  angleDeg: createNumberArbitrary(-90, 90),
  wraps: createNumberArbitrary(0.5, 60),
});
const mapArbitrary = fc.record({
  positions: fc.array(positionArbitrary),
  wrapLengthM: createNumberArbitrary(1, 10),
  size: fc.record({
    width: createNumberArbitrary(200, 1200),
    height: createNumberArbitrary(120, 1200),
  }),
});
const zoomArbitrary = fc.record({
  x: createNumberArbitrary(-5000, 500),
  y: createNumberArbitrary(-5000, 500),
  scale: createNumberArbitrary(0.4, 12),
});

function getFittedViewport({ positions, wrapLengthM, size }) {
  return fitViewport([SWIM_POINT, ...listArcPoints(getSector(positions, wrapLengthM))], size);
}

it('puts the landmark along +y and positive angles to the right', () => {
  expect(convertToPoint({ angleDeg: 30, wraps: 10 }, 3.6)).toEqual({
    xM: expect.closeTo(18),
    yM: expect.closeTo(31.177),
  });
});

it('round-trips angle and wraps through the screen at any viewport', () => {
  fc.assert(
    fc.property(positionArbitrary, mapArbitrary, zoomArbitrary, (position, map, zoom) => {
      const viewport = applyZoom(getFittedViewport(map), zoom);
      const screenPoint = projectPoint(convertToPoint(position, map.wrapLengthM), viewport);
      expect(
        convertToPolarPosition(unprojectPoint(screenPoint, viewport), map.wrapLengthM),
      ).toEqual({
        angleDeg: expect.closeTo(position.angleDeg, 6),
        wraps: expect.closeTo(position.wraps, 6),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('frames the swim and every position', () => {
  fc.assert(
    fc.property(mapArbitrary, (map) => {
      const points = [
        SWIM_POINT,
        ...map.positions.map((position) => convertToPoint(position, map.wrapLengthM)),
      ];
      const hiddenPoints = points
        .map((point) => projectPoint(point, getFittedViewport(map)))
        .filter(({ x, y }) => !(x > 0 && y > 0 && x < map.size.width && y < map.size.height));
      expect(hiddenPoints).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the point under a pinch in position', () => {
  const viewport = { x: 180, y: 380, scale: 4 };
  const zoom = { x: -50, y: 20, scale: 1.5 };
  const focus = { x: 100, y: 140 };
  const point = unprojectPoint(focus, applyZoom(viewport, zoom));
  expect(projectPoint(point, applyZoom(viewport, scaleZoom(zoom, 2, focus)))).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(140),
  });
});

it('projects a 3D point to the same pixel as the GL camera', () => {
  const camera = { yawRad: 0.7, pitchRad: 0.5, target: [3, 50, -10], distanceM: 220 };
  const viewport = { x: 150, y: 230, scale: 3.5 };
  const glCamera = new PerspectiveCamera();
  applyCamera(glCamera, camera, viewport, { width: 360, height: 400 });
  glCamera.updateMatrixWorld();
  const devicePoint = new Vector3(-20, 70, -15).project(glCamera);

  expect(projectPoint(createPerspective(camera)({ xM: -20, yM: 70 }, -15), viewport)).toEqual({
    x: expect.closeTo(180 * (1 + devicePoint.x)),
    y: expect.closeTo(200 * (1 - devicePoint.y)),
  });
});
