import { applySteps } from '../../src/domain/numbers/applySteps';

const RANGE = { min: 0.1, max: 30 };

it('produces exact decimals', () => {
  expect(applySteps(2.3, 1, 0.1, RANGE).value).toBe(2.4);
});

it.each([
  [1, 8],
  [-1, 7.5],
])('moves an unaligned value by %d step to %d', (stepCount, expected) => {
  expect(applySteps(7.87, stepCount, 0.5, RANGE).value).toBe(expected);
});

it('reports the limit that clamped the value', () => {
  expect(applySteps(30, 1, 0.1, RANGE)).toEqual({ value: 30, limit: 'max' });
});

it('reports no limit on reaching the end of the range', () => {
  expect(applySteps(0.2, -1, 0.1, RANGE)).toEqual({ value: 0.1, limit: null });
});
