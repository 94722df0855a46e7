import { createRandom } from '../../dev/demo/createRandom';
import { findReliefFeatures } from '../../src/domain/relief/findReliefFeatures';
import {
  CAST_PATTERNS,
  getCoordinates,
  getGaussian,
  simulateSurvey,
  WRAP_LENGTH_M,
} from '../support/simulateSurvey';

const SURVEYS_PER_CASE = 10;

const getRamp = (offsetM, widthM) => Math.min(1, Math.max(0, offsetM / widthM));
const listTypes = (features) => features.map(({ type }) => type);

/** The signed distance from a line that crosses the landmark line at `crossingM`. */
function createLineOffset(crossingM, rotationRad) {
  return ({ x, y }) => (y - crossingM) * Math.cos(rotationRad) + x * Math.sin(rotationRad);
}

describe.each(Object.keys(CAST_PATTERNS))(
  'findReliefFeatures, cast pattern "%s"',
  (patternName) => {
    /** Runs `checkSurvey(random, findFeatures)` on SURVEYS_PER_CASE seeded surveys. */
    function checkSurveys(checkSurvey) {
      const random = createRandom(2027);
      for (let surveyIndex = 0; surveyIndex < SURVEYS_PER_CASE; surveyIndex++) {
        const casts = CAST_PATTERNS[patternName](random);
        checkSurvey(random, (getDepthM, getBottom) =>
          findReliefFeatures(simulateSurvey(random, casts, getDepthM, getBottom), WRAP_LENGTH_M),
        );
      }
    }

    it('finds nothing on a flat bed', () => {
      checkSurveys((random, findFeatures) => {
        const depthM = random.getNumber(1, 8);
        expect(findFeatures(() => depthM)).toEqual([]);
      });
    });

    it('finds nothing on a plane of any direction and gradient', () => {
      checkSurveys((random, findFeatures) => {
        const getOffsetM = createLineOffset(55, random.getNumber(0, 2 * Math.PI));
        const gradient = random.getNumber(0, 0.25);
        expect(findFeatures((point) => 15 + gradient * getOffsetM(point))).toEqual([]);
      });
    });

    it('finds nothing where depth is proportional to the distance from the swim', () => {
      checkSurveys((random, findFeatures) => {
        const gradient = random.getNumber(0, 0.25);
        expect(findFeatures(({ r }) => 1 + gradient * r)).toEqual([]);
      });
    });

    it.each([
      { name: 'straight bar', maxRotationRad: 0, maxGradient: 0 },
      { name: 'oblique bar', maxRotationRad: 0.7, maxGradient: 0 },
      { name: 'bar on a slope', maxRotationRad: 0.4, maxGradient: 0.12 },
    ])('finds one ridge on the crest of the $name', ({ maxRotationRad, maxGradient }) => {
      checkSurveys((random, findFeatures) => {
        const rotationRad = random.getNumber(-maxRotationRad, maxRotationRad);
        const getOffsetM = createLineOffset(random.getNumber(45, 62), rotationRad);
        const gradient = random.getNumber(0, maxGradient);
        const heightM = random.getNumber(0.7, 1.8);
        const sigmaM = random.getNumber(3.5, 7);
        const features = findFeatures(
          (point) => 3 + gradient * point.y - heightM * getGaussian(getOffsetM(point), sigmaM),
        );
        expect(listTypes(features)).toEqual(['ridge']);
        expect(Math.abs(getOffsetM(getCoordinates(features[0])))).toBeLessThan(sigmaM);
      });
    });

    it('finds no depression between the margin and a bar', () => {
      checkSurveys((random, findFeatures) => {
        const heightM = random.getNumber(0.8, 1.5);
        const features = findFeatures(
          ({ y }) => 1 + 3 * getRamp(y - 15, 25) - heightM * getGaussian(y - 65, 5),
        );
        expect(listTypes(features).filter((type) => type !== 'slope_base')).toEqual(['ridge']);
      });
    });

    it('finds two parallel bars, the higher one first', () => {
      checkSurveys((random, findFeatures) => {
        const farCrestM = random.getNumber(65, 75);
        const features = findFeatures(
          ({ y }) => 4 - 0.8 * getGaussian(y - 40, 4) - 1.6 * getGaussian(y - farCrestM, 4),
        );
        expect(listTypes(features)).toEqual(['ridge', 'ridge']);
        expect(features[0].wraps).toBeGreaterThan(features[1].wraps);
      });
    });

    it('finds one ridge near the centre of a plateau', () => {
      checkSurveys((random, findFeatures) => {
        const radiusM = random.getNumber(10, 20);
        const getOffsetM = ({ x, y }) => Math.hypot(x, y - 58);
        const features = findFeatures((point) => 2 + 1.3 * getRamp(getOffsetM(point) - radiusM, 5));
        expect(listTypes(features)).toEqual(['ridge']);
        expect(getOffsetM(getCoordinates(features[0]))).toBeLessThan(10);
      });
    });

    it('finds one depression in a hole on a slope', () => {
      checkSurveys((random, findFeatures) => {
        const centreM = random.getNumber(45, 70);
        const gradient = random.getNumber(0, 0.05);
        const getOffsetM = ({ x, y }) => Math.hypot(x, y - centreM);
        const features = findFeatures(
          (point) => 2 + gradient * point.y + 1.3 * getGaussian(getOffsetM(point), 7),
        );
        expect(listTypes(features)).toEqual(['depression']);
        expect(getOffsetM(getCoordinates(features[0]))).toBeLessThan(9);
      });
    });

    it.each([
      {
        name: 'straight',
        createOffset: (random) => createLineOffset(58, random.getNumber(-0.5, 0.5)),
      },
      {
        name: 'bank-facing',
        createOffset: (random) => createLineOffset(random.getNumber(45, 60), Math.PI),
      },
      {
        name: 'curved',
        createOffset:
          () =>
          ({ r }) =>
            r - 58,
      },
    ])('finds one slope_base at the foot of a $name drop-off', ({ createOffset }) => {
      checkSurveys((random, findFeatures) => {
        const getOffsetM = createOffset(random);
        const dropM = random.getNumber(1.4, 3);
        const widthM = random.getNumber(2, 12);
        const features = findFeatures(
          (point) => 1.5 + dropM * getRamp(getOffsetM(point) + widthM, widthM),
        );
        expect(listTypes(features)).toEqual(['slope_base']);
        expect(getOffsetM(getCoordinates(features[0]))).toBeGreaterThan(-3);
        expect(getOffsetM(getCoordinates(features[0]))).toBeLessThan(8);
      });
    });

    it('finds one hard_substrate inside a hard patch', () => {
      checkSurveys((random, findFeatures) => {
        const hardBottom = random.pickItem(['gravel', 'sand', 'clay', 'rock']);
        const features = findFeatures(
          () => 3,
          ({ x, y }) =>
            Math.hypot(x, y - 55) < 12 ? hardBottom : random.pickItem(['silt', 'weed']),
        );
        expect(features).toMatchObject([{ type: 'hard_substrate', bottom: hardBottom }]);
      });
    });

    it('reports a gravel bar among silt once, as a ridge', () => {
      checkSurveys((_, findFeatures) => {
        const features = findFeatures(
          ({ y }) => 3 - getGaussian(y - 55, 5),
          ({ y }) => (Math.abs(y - 55) < 6 ? 'gravel' : 'silt'),
        );
        expect(features).toMatchObject([{ type: 'ridge', bottom: 'gravel' }]);
      });
    });
  },
);
