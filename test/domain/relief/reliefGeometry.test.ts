import { runComputation } from '../../../src/domain/computation/Computation';
import { computeContourMap } from '../../../src/domain/relief/computeContourMap';
import { computeRelief } from '../../../src/domain/relief/computeRelief';
import { computeReliefMesh } from '../../../src/domain/relief/computeReliefMesh';
import { createDepthEstimator } from '../../../src/domain/relief/createDepthEstimator';
import { getDepthLevelsM } from '../../../src/domain/relief/depthScale';
import { computeSurveyDistancesM, getSurveyOutline } from '../../../src/domain/relief/surveyArea';

const FAN_READINGS = [-45, -15, 15, 45].flatMap((angleDeg) =>
  [5, 10, 15, 20, 25].map((wraps) => ({ angleDeg, wraps, depthM: wraps / 5 })),
);
const relief = runComputation(computeRelief(FAN_READINGS, 3.6, 'idw', 'm'));

describe('getDepthLevelsM', () => {
  it('encloses the depth range in round metres', () => {
    expect(getDepthLevelsM({ min: 1.2, max: 4.4 }, 'm')).toEqual([1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5]);
  });

  it('uses round feet', () => {
    const levelsFt = getDepthLevelsM({ min: 2.4384, max: 3.3 }, 'ft').map(
      (levelM) => levelM * 3.28084,
    );
    expect(levelsFt).toEqual([8, 9, 10, 11].map((levelFt) => expect.closeTo(levelFt, 6)));
  });

  it('gives a flat bed one band', () => {
    expect(getDepthLevelsM({ min: 2, max: 2 }, 'm')).toEqual([2, 2.1]);
  });
});

describe('the surveyed area', () => {
  it.each([
    [
      'a triangle',
      [
        [0, 10],
        [0, 30],
        [-20, 20],
      ],
    ],
    [
      'collinear points',
      [
        [0, 10],
        [0, 20],
        [0, 30],
      ],
    ],
    [
      'coincident points',
      [
        [0, 20],
        [0, 20],
        [0, 20],
      ],
    ],
  ])('extends 4 m beyond %s', (_name, vertices) => {
    const outline = getSurveyOutline(vertices.map(([xM, yM]) => ({ xM, yM })));
    const distancesM = runComputation(
      computeSurveyDistancesM(outline, [
        { xM: 3, yM: 20 },
        { xM: 5, yM: 20 },
      ]),
    );
    expect(distancesM).toEqual([expect.closeTo(1, 1), expect.closeTo(-1, 1)]);
  });
});

describe('coverage', () => {
  it('is negative in exactly the null cells', () => {
    expect(relief.grid.depthsM).toContain(null);
    expect(relief.coverageDistancesM.map((distanceM) => distanceM < 0)).toEqual(
      relief.grid.depthsM.map((depthM) => depthM === null),
    );
  });

  it('keeps the depth of every covered cell', () => {
    expect(relief.filledDepthsM).toEqual(
      relief.grid.depthsM.map((depthM) => depthM ?? expect.any(Number)),
    );
  });
});

it('anchors contour labels where the surface has the contour depth', () => {
  const { labelAnchors } = runComputation(computeContourMap(relief)).bands.find(
    ({ depthM }) => depthM === 3,
  );
  const depthsM = labelAnchors.map(createDepthEstimator(FAN_READINGS, 3.6, 'idw'));
  expect(depthsM.length).toBeGreaterThan(0);
  expect(Math.max(...depthsM.map((depthM) => Math.abs(depthM - 3)))).toBeLessThan(0.15);
});

it('builds a mesh of finite values', () => {
  const { positions, slopes, edgeDistances } = runComputation(computeReliefMesh(relief));
  expect([...positions, ...slopes, ...edgeDistances].filter(Number.isFinite)).toHaveLength(
    1600 * 7,
  );
});
