import { createBedSampler } from '../../src/domain/hotspots/createBedSampler';
import { formatBedDepth } from '../../src/domain/hotspots/formatBedDepth';
import { snapPosition, suggestRodClipWraps } from '../../src/domain/hotspots/hotspotPosition';
import { createUniqueLabel } from '../../src/domain/hotspots/suggestHotspotLabel';

function createReading(wraps, depthM, bottom = 'gravel', sinkDurationSeconds = null) {
  return { angleDeg: 15, wraps, depthM, bottom, sinkDurationSeconds };
}

/** With a wrapLengthM of 1, wraps are metres. */
function sampleBed(readings, wraps, method = 'idw') {
  return createBedSampler(readings, 1, method)({ angleDeg: 15, wraps });
}

describe('createBedSampler', () => {
  const readings = [createReading(10, 1), createReading(14, 3, 'silt'), createReading(60, 9)];

  it.each(['idw', 'kriging'])(
    'returns the exact depth of a reading on the %s surface',
    (method) => {
      expect(formatBedDepth(sampleBed(readings, 14, method), 'm')).toBe('3.0 m');
    },
  );

  it('marks an interpolated depth as approximate', () => {
    // Weights of 1 and 1/9: (1 + 3/9) ÷ (1 + 1/9) = 1.2.
    expect(formatBedDepth(sampleBed(readings, 11), 'm')).toBe('≈ 1.2 m');
  });

  it('marks the depth of a count-down reading as approximate', () => {
    expect(sampleBed([createReading(10, 2, 'silt', 4)], 10).isApproximate).toBe(true);
  });

  it('has no depth more than 30 m from every reading', () => {
    expect(formatBedDepth(sampleBed([createReading(10, 2)], 40.5), 'm')).toBe('Not plumbed');
  });

  it.each([
    [11.5, 'gravel'],
    [12.5, 'silt'],
    [18.9, 'silt'],
    [19.1, null],
  ])('takes the bottom at %d m from the nearest reading within 5 m', (wraps, expectedBottom) => {
    expect(sampleBed(readings, wraps).bottom).toBe(expectedBottom);
  });

  it('takes the bottom from the latest of repeated casts', () => {
    expect(sampleBed([createReading(10, 2), createReading(10, 2, 'weed')], 10).bottom).toBe('weed');
  });
});

describe('snapPosition', () => {
  const position = { angleDeg: -12.6, wraps: 17.31 };

  it('rounds to 1° and a quarter of a wrap', () => {
    const swim = { wrapLengthM: 3.6, distanceMode: 'wraps' };
    expect(snapPosition(position, swim, 'm')).toEqual({ angleDeg: -13, wraps: 17.25 });
  });

  it('rounds to 0.5 m when distanceMode is length', () => {
    const swim = { wrapLengthM: 3.6, distanceMode: 'length' };
    expect(snapPosition(position, swim, 'm').wraps * 3.6).toBeCloseTo(62.5, 9);
  });
});

describe('suggestRodClipWraps', () => {
  it('adds a third of the depth', () => {
    expect(suggestRodClipWraps(17, 2.7, 3.6)).toBeCloseTo(17.25, 9);
  });
});

describe('createUniqueLabel', () => {
  it.each([
    [['Hole'], 'Bar'],
    [['bar '], 'Bar 2'],
    [['Bar', 'Bar 2'], 'Bar 3'],
  ])('among %j returns %s', (labels, expectedLabel) => {
    expect(
      createUniqueLabel(
        'Bar',
        labels.map((label) => ({ label })),
      ),
    ).toBe(expectedLabel);
  });
});
