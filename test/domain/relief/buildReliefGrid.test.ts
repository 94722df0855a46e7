import fc from 'fast-check';

import { createDenseSurvey } from '../../../dev/demo/createDenseSurvey';
import { convertToPoint, convertToPolarPosition } from '../../../src/domain/geometry/position';
import { buildReliefGrid } from '../../../src/domain/relief/buildReliefGrid';
import { createDepthEstimator } from '../../../src/domain/relief/createDepthEstimator';
import { convertToSamples } from '../../../src/domain/relief/grid';
import { interpolateByPlainLoop } from '../../support/interpolateByPlainLoop';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 20 };
const COLLINEAR_READINGS = [
  { angleDeg: 0, wraps: 10, depthM: 2 },
  { angleDeg: 0, wraps: 11, depthM: 3 },
  { angleDeg: 0, wraps: 12, depthM: 4 },
];
const readingsArbitrary = fc.array(
  fc.record({
    angleDeg: fc.integer({ min: -90, max: 90 }),
    wraps: fc.integer({ min: 1, max: 120 }).map((halfWraps) => halfWraps / 2),
    depthM: fc.integer({ min: 1, max: 300 }).map((depthDm) => depthDm / 10),
  }),
  { minLength: 3, maxLength: 30 },
);

/** A reading for a wrap length of 1 m. */
function createReadingAt(xM, yM, depthM) {
  return { ...convertToPolarPosition({ xM, yM }, 1), depthM };
}

it('returns null with fewer than 3 readings', () => {
  expect(buildReliefGrid(COLLINEAR_READINGS.slice(1), 3.6, 'idw')).toBeNull();
});

it('adds 10% of the span to each side of the bounding box', () => {
  const readings = [
    createReadingAt(-10, 20, 1),
    createReadingAt(10, 20, 1),
    createReadingAt(0, 50, 1),
  ];
  expect(buildReliefGrid(readings, 1, 'idw')).toMatchObject({
    minXM: expect.closeTo(-12),
    maxXM: expect.closeTo(12),
    minYM: expect.closeTo(17),
    maxYM: expect.closeTo(53),
    columnCount: 40,
    rowCount: 40,
  });
});

it('widens an axis narrower than 10 m about its centre', () => {
  expect(buildReliefGrid(COLLINEAR_READINGS, 3.6, 'idw')).toMatchObject({
    minXM: expect.closeTo(-6),
    maxXM: expect.closeTo(6),
    minYM: expect.closeTo(33.6),
    maxYM: expect.closeTo(45.6),
  });
});

describe('idw', () => {
  it('weights readings by the inverse square of their distance', () => {
    const estimateDepthM = createDepthEstimator(
      [createReadingAt(0, 10, 1), createReadingAt(0, 40, 6)],
      1,
      'idw',
    );
    // Distances of 10 m and 20 m give weights of 4 : 1.
    expect(estimateDepthM({ xM: 0, yM: 20 })).toBeCloseTo(2, 9);
  });

  it('equals a plain loop over every cell and reading', () => {
    fc.assert(
      fc.property(readingsArbitrary, (readings) => {
        const grid = buildReliefGrid(readings, 3.6, 'idw');
        const expectedDepthsM = interpolateByPlainLoop(convertToSamples(readings, 3.6), grid);
        expect(grid.depthsM).toEqual(
          expectedDepthsM.map((depthM) => depthM && expect.closeTo(depthM, 6)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('kriging', () => {
  it('solves the ordinary kriging system', () => {
    const estimateDepthM = createDepthEstimator(
      [createReadingAt(0, 10, 1), createReadingAt(0, 40, 6)],
      1,
      'kriging',
    );
    // The second weight is 1/2 + (10.5 − 20.5) / (2 × 30.5).
    expect(estimateDepthM({ xM: 0, yM: 20 })).toBeCloseTo(1 + 5 * (0.5 - 10 / 61), 9);
  });

  it('follows an even slope between the readings', () => {
    const readings = createDenseSurvey(500).map((reading) => ({
      ...reading,
      depthM: convertToPoint(reading, 3.6).yM / 20,
    }));
    expect(createDepthEstimator(readings, 3.6, 'kriging')({ xM: 2, yM: 41 })).toBeCloseTo(2.05, 2);
  });

  it('has the same null cells as idw', () => {
    fc.assert(
      fc.property(readingsArbitrary, (readings) => {
        const getMask = (method) =>
          buildReliefGrid(readings, 3.6, method).depthsM.map((depthM) => depthM === null);
        expect(getMask('kriging')).toEqual(getMask('idw'));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays within the depth range of the readings', () => {
    fc.assert(
      fc.property(readingsArbitrary, (readings) => {
        const readingDepthsM = readings.map(({ depthM }) => depthM);
        const depthsM = buildReliefGrid(readings, 3.6, 'kriging').depthsM.filter(
          (depthM) => depthM !== null,
        );
        expect(Math.min(...depthsM)).toBeGreaterThanOrEqual(Math.min(...readingDepthsM));
        expect(Math.max(...depthsM)).toBeLessThanOrEqual(Math.max(...readingDepthsM));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each(['idw', 'kriging'])('%s edge cases', (method) => {
  it('gives finite depths for collinear readings', () => {
    expect(
      buildReliefGrid(COLLINEAR_READINGS, 3.6, method).depthsM.filter(Number.isFinite),
    ).toHaveLength(1600);
  });

  it('averages repeated casts at one position', () => {
    const readings = [2, 3, 7].map((depthM) => ({ angleDeg: 5, wraps: 10, depthM }));
    expect(buildReliefGrid(readings, 3.6, method).depthsM).toEqual(
      Array(1600).fill(expect.closeTo(4)),
    );
  });

  it('gives a finite depth on a reading', () => {
    expect(createDepthEstimator(COLLINEAR_READINGS, 4, method)({ xM: 0, yM: 44 })).toBeCloseTo(3);
  });

  it('gives null more than 30 m from every reading', () => {
    expect(createDepthEstimator(COLLINEAR_READINGS, 4, method)({ xM: 0, yM: 78.1 })).toBeNull();
  });
});
