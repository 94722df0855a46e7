import { formatCastAdvance, getNextCast } from '../../src/domain/readings/nextCast';

const WRAPS_SWIM = { wrapLengthM: 3.6, distanceMode: 'wraps' };
const LENGTH_SWIM = { wrapLengthM: 2, distanceMode: 'length' };
const LAST_READING = {
  angleDeg: -15,
  wraps: 10,
  depthM: 2.4,
  bottom: 'clay',
  sinkDurationSeconds: 2,
};

function getCastAfter(values, swim = WRAPS_SWIM, settings = {}) {
  const reading = values && { ...LAST_READING, ...values };
  return getNextCast(reading, swim, { lengthUnit: 'm', castAdvanceWraps: 1, ...settings });
}

describe('getNextCast', () => {
  it('keeps the direction, depth and bottom', () => {
    expect(getCastAfter({})).toMatchObject({ angleDeg: -15, depthM: 2.4, bottom: 'clay' });
  });

  it('does not reuse sinkDurationSeconds', () => {
    expect(getCastAfter({}).sinkDurationSeconds).toBeNull();
  });

  it.each([
    [-2, 8],
    [-1, 9],
    [-0.5, 9.5],
    [0.5, 10.5],
    [1, 11],
    [2, 12],
  ])('advances by %d wraps from 10 to %d', (castAdvanceWraps, expectedWraps) => {
    expect(getCastAfter({}, WRAPS_SWIM, { castAdvanceWraps }).wraps).toBe(expectedWraps);
  });

  it('advances from a recalculated wrap count to a multiple of the step', () => {
    expect(getCastAfter({ wraps: 12.24 }).wraps).toBe(13);
  });

  it('clamps to the maximum distance', () => {
    expect(getCastAfter({ wraps: 59.5 })).toMatchObject({ wraps: 60, distanceLimit: 'max' });
  });

  it('clamps to the minimum distance', () => {
    const cast = getCastAfter({ wraps: 1 }, WRAPS_SWIM, { castAdvanceWraps: -1 });
    expect(cast).toMatchObject({ wraps: 0.5, distanceLimit: 'min' });
  });

  it('advances from 20 m to 21 m in a swim measured in metres', () => {
    expect(getCastAfter({}, LENGTH_SWIM).wraps * 2).toBe(21);
  });

  it('advances from 100 ft to 104 ft in a swim measured in feet', () => {
    const cast = getCastAfter({ wraps: 15.24 }, LENGTH_SWIM, { lengthUnit: 'ft' });
    expect((cast.wraps * 2) / 0.3048).toBeCloseTo(104, 4);
  });

  it('starts an empty swim at 0°, 10 wraps and 2 m', () => {
    expect(getCastAfter(null)).toMatchObject({ angleDeg: 0, wraps: 10, depthM: 2 });
  });

  it('starts an empty swim on a round depth in feet', () => {
    expect(getCastAfter(null, WRAPS_SWIM, { lengthUnit: 'ft' }).depthM / 0.3048).toBeCloseTo(6, 5);
  });
});

describe('formatCastAdvance', () => {
  it.each([
    ['wraps', 'ft', 1, '+1 wrap'],
    ['wraps', 'm', -0.5, '−½ wrap'],
    ['length', 'm', 2, '+2 m'],
    ['length', 'ft', -1, '−4 ft'],
  ])(
    'formats mode %s, unit %s and advance %d as "%s"',
    (mode, lengthUnit, castAdvanceWraps, expected) => {
      expect(formatCastAdvance(mode, { lengthUnit, castAdvanceWraps })).toBe(expected);
    },
  );
});
