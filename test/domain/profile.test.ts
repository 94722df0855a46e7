import { runComputation } from '../../src/domain/computation/Computation';
import { createBedSampler } from '../../src/domain/hotspots/createBedSampler';
import { isOverlapping } from '../../src/domain/map/labelLayout';
import {
  computeProfile,
  getProfileWrapsRange,
  splitByBottom,
} from '../../src/domain/profile/computeProfile';
import { createProfileScale } from '../../src/domain/profile/createProfileScale';
import { layOutProfileLabels } from '../../src/domain/profile/layOutProfileLabels';
import {
  findDefaultProfileLine,
  listProfileLines,
} from '../../src/domain/profile/listProfileLines';

const SWIM = { wrapLengthM: 4, distanceMode: 'wraps' };
const SIZE = { width: 360, height: 300 };

function createReading(angleDeg, wraps, depthM = 2, bottom = 'silt') {
  return { id: `${angleDeg}/${wraps}`, angleDeg, wraps, depthM, bottom, sinkDurationSeconds: null };
}

function buildProfile(readings) {
  const [line] = listProfileLines(readings, []);
  const sampleBed = createBedSampler(readings, SWIM.wrapLengthM, 'idw');
  return runComputation(computeProfile(line, getProfileWrapsRange(readings), sampleBed));
}

describe('listProfileLines', () => {
  const readings = [createReading(10, 12), createReading(10, 8), createReading(-5, 9)];
  const hotspots = [{ angleDeg: 9, wraps: 10 }];

  it('lists the directions of readings and hotspots from left to right', () => {
    expect(listProfileLines(readings, hotspots).map(({ angleDeg }) => angleDeg)).toEqual([
      -5, 9, 10,
    ]);
  });

  it('includes the readings within 2° of the line, nearest first', () => {
    expect(listProfileLines(readings, hotspots)[1].readings).toEqual([readings[1], readings[0]]);
  });

  it('defaults to the direction with the most casts', () => {
    expect(findDefaultProfileLine(listProfileLines(readings, hotspots)).angleDeg).toBe(10);
  });
});

describe('computeProfile', () => {
  it('passes through each reading', () => {
    const { sections } = buildProfile([createReading(0, 10, 1), createReading(0, 12.3, 3)]);
    expect(sections[0]).toContainEqual({ wraps: 12.3, depthM: expect.closeTo(3), bottom: 'silt' });
  });

  it('leaves a gap between readings that are more than 60 m apart', () => {
    expect(buildProfile([createReading(0, 5), createReading(0, 25)]).sections).toHaveLength(2);
  });

  it('has no bottom type between readings that are more than 10 m apart', () => {
    const { sections } = buildProfile([
      createReading(0, 10, 2, 'weed'),
      createReading(0, 15, 2, 'clay'),
    ]);
    expect(splitByBottom(sections[0]).map(([{ bottom }]) => bottom)).toEqual([
      'weed',
      null,
      'clay',
    ]);
  });
});

describe('createProfileScale', () => {
  const listValues = (ticks) => ticks.map(({ value }) => value);

  it('has depth ticks at round values of the length unit', () => {
    const { depthTicks } = createProfileScale({ min: 4, max: 26 }, 5, SIZE, SWIM, 'ft');
    expect(listValues(depthTicks)).toEqual([0, 5, 10, 15]);
  });

  it.each([
    ['wraps', [5, 10, 15, 20, 25]],
    ['length', [20, 40, 60, 80, 100]],
  ])('has distance ticks for distanceMode %s', (distanceMode, expectedValues) => {
    const { distanceTicks } = createProfileScale(
      { min: 4, max: 26 },
      5,
      SIZE,
      { ...SWIM, distanceMode },
      'm',
    );
    expect(listValues(distanceTicks)).toEqual(expectedValues);
  });
});

describe('layOutProfileLabels on a line of 60 readings', () => {
  const profile = buildProfile(
    Array.from({ length: 60 }, (_, index) =>
      createReading(0, 1 + index / 2, index === 41 ? 2.6 : 3),
    ),
  );
  const scale = createProfileScale(profile.wrapsRange, 3, SIZE, SWIM, 'm');
  const labels = layOutProfileLabels(profile, scale, SIZE, null, 'm');

  it('returns no overlapping labels', () => {
    expect(
      labels.filter((label) =>
        labels.some((other) => other !== label && isOverlapping(label.box, other.box)),
      ),
    ).toEqual([]);
  });

  it('keeps the label of a crest', () => {
    expect(labels.map(({ text }) => text)).toContain('2.6');
  });
});
