import { createDenseSurvey } from '../../dev/demo/createDenseSurvey';
import { createRandom } from '../../dev/demo/createRandom';
import { findReliefFeatures } from '../../src/domain/relief/findReliefFeatures';
import {
  CAST_PATTERNS,
  createFan,
  getCoordinates,
  getGaussian,
  simulateSurvey,
  WRAP_LENGTH_M,
} from '../support/simulateSurvey';

describe('findReliefFeatures', () => {
  function findOnOneLine(depthsM, bottom = 'silt') {
    const readings = depthsM.map((depthM, index) => ({
      angleDeg: 10,
      wraps: 10 + index,
      depthM,
      bottom,
    }));
    return findReliefFeatures(readings, WRAP_LENGTH_M);
  }

  it.each([[[]], [[2]], [[2, 4]]])('finds nothing in the depths %j', (depthsM) => {
    expect(findOnOneLine(depthsM)).toEqual([]);
  });

  it('reports the measured position, depth, bottom and height', () => {
    expect(findOnOneLine([3, 2.1, 3], 'gravel')).toEqual([
      {
        type: 'ridge',
        angleDeg: 10,
        wraps: 11,
        depthM: 2.1,
        bottom: 'gravel',
        heightM: expect.closeTo(0.9),
      },
    ]);
  });

  it('measures a drop-off from its top to its foot', () => {
    expect(findOnOneLine([1.5, 1.5, 1.5, 2.5, 3.5, 3.5, 3.5])).toMatchObject([
      { type: 'slope_base', wraps: 14, heightM: 2 },
    ]);
  });

  it('finds the foot of each side of a wide basin', () => {
    const features = findOnOneLine([1, 2, 3, 4, 4.1, 4.1, 4.2, 4.2, 4.2, 4.1, 4.1, 4, 3, 2, 1]);
    const slopeBases = features.filter(({ type }) => type === 'slope_base');
    expect(slopeBases.map(({ wraps }) => wraps).sort()).toEqual([13, 21]);
  });

  it('finds no hard_substrate on a bed that is hard everywhere', () => {
    expect(findOnOneLine([3, 3, 3, 3, 3], 'gravel')).toEqual([]);
  });

  it('returns the five strongest features in descending order', () => {
    const depthsM = [3.4, 2, 3, 1, 2.5, 1.5].flatMap((crestDepthM) => [4, 4, crestDepthM, 4]);
    expect(findOnOneLine(depthsM).map(({ depthM }) => depthM)).toEqual([1, 1.5, 2, 2.5, 3]);
  });

  it('finds a bar that runs along a cast line', () => {
    const casts = createFan([-30, -20, -10, 0, 10, 20, 30], 1);
    const readings = simulateSurvey(createRandom(1), casts, ({ x }) => 3 - getGaussian(x, 4));
    expect(findReliefFeatures(readings, WRAP_LENGTH_M)).toMatchObject([
      { type: 'ridge', angleDeg: 0 },
    ]);
  });

  it('positions a ridge on its summit when it adjoins a depression', () => {
    // 1.6 + y / 40 + sin(x / 17) × cos(y / 11) has a local minimum at (−26.7, 66.1).
    const features = findReliefFeatures(createDenseSurvey(300), WRAP_LENGTH_M);
    const { x, y } = getCoordinates(features.find(({ type }) => type === 'ridge'));
    expect(Math.hypot(x + 26.7, y - 66.1)).toBeLessThan(8);
  });

  it('ignores one outlier among three casts to the same position', () => {
    const readings = simulateSurvey(createRandom(1), CAST_PATTERNS.repeated(), () => 3);
    readings[30].depthM = 1;
    expect(findReliefFeatures(readings, WRAP_LENGTH_M)).toEqual([]);
  });

  it('returns the same features for any order of readings', () => {
    const random = createRandom(1);
    const readings = simulateSurvey(
      random,
      CAST_PATTERNS.repeated(),
      ({ x, y }) => 3 + Math.sin(x / 9) * Math.cos(y / 7),
      () => random.pickItem(['silt', 'weed', 'gravel']),
    );
    const shuffledReadings = [...readings].sort(() => random.getNumber(-1, 1));
    expect(findReliefFeatures(shuffledReadings, WRAP_LENGTH_M)).toEqual(
      findReliefFeatures(readings, WRAP_LENGTH_M),
    );
  });
});
