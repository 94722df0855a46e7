import {
  getCountdownDepth,
  getSinkDurationSeconds,
  getSinkRateMPerSecond,
} from '../../src/domain/readings/countdown';

describe('getSinkDurationSeconds', () => {
  it('converts a hold to seconds', () => {
    expect(getSinkDurationSeconds(2450)).toBe(2.45);
  });

  it('returns null for a tap', () => {
    expect(getSinkDurationSeconds(130)).toBeNull();
  });

  it('clamps a hold to the storable maximum', () => {
    expect(getSinkDurationSeconds(400_000)).toBe(300);
  });
});

describe('getCountdownDepth', () => {
  it('multiplies the duration by the sink rate', () => {
    expect(getCountdownDepth(3, 1.25)).toEqual({ depthM: 3.75, depthLimit: null });
  });

  it.each([
    [40, 1, { depthM: 30, depthLimit: 'max' }],
    [0.3, 0.1, { depthM: 0.1, depthLimit: 'min' }],
  ])('clamps %d s at %d m/s', (durationSeconds, rateMPerSecond, expected) => {
    expect(getCountdownDepth(durationSeconds, rateMPerSecond)).toEqual(expected);
  });
});

describe('getSinkRateMPerSecond', () => {
  it('divides the known depth by the duration', () => {
    expect(getSinkRateMPerSecond(3, 2.5)).toBe(1.2);
  });

  it.each([
    [null, 2],
    [3, null],
    [NaN, 2],
    [31, 2],
  ])('returns null for depth %p and duration %p', (depthM, durationSeconds) => {
    expect(getSinkRateMPerSecond(depthM, durationSeconds)).toBeNull();
  });
});
