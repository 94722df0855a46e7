import { formatLength } from '../../src/domain/units/formatLength';
import { formatWeight } from '../../src/domain/units/formatWeight';
import { createWeightNotation } from '../../src/domain/units/numberNotation';
import { parseDecimal } from '../../src/domain/units/parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 12.50 ', 12.5],
    ['3,5\r\n', 3.5],
    [',5', 0.5],
    ['7.', 7],
    ['-3', -3],
    ['−3,5', -3.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '-', '.', '1 2', '1,2,3', '1,234.5', '12kg', '1e3', '0x10', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('formatWeight', () => {
  it.each([
    [12.5, 'kg', '12.5 kg'],
    [12.346, 'kg', '12.35 kg'],
    [12, 'kg', '12 kg'],
    [12.5, 'lb', '27.6 lb'],
    [12.5, 'lb_oz', '27 lb 9 oz'],
    [9.07, 'lb_oz', '20 lb'],
    [0.17, 'lb_oz', '6 oz'],
    [0.45, 'lb_oz', '1 lb'],
  ])('formats %d kg in %s as "%s"', (weightKg, unit, expected) => {
    expect(formatWeight(weightKg, unit)).toBe(expected);
  });
});

describe('formatLength', () => {
  it.each([
    [36, 'm', '36.0 m'],
    [2.4384, 'ft', '8 ft'],
    [2.5908, 'ft', '8.5 ft'],
  ])('formats %d m in %s as "%s"', (lengthM, unit, expected) => {
    expect(formatLength(lengthM, unit)).toBe(expected);
  });
});

describe('the lb_oz notation', () => {
  const { parseTexts } = createWeightNotation('lb_oz');

  it('reads blank pounds as zero', () => {
    expect(parseTexts(['', '6'])).toBeCloseTo(0.1701, 4);
  });

  it('returns null when both texts are blank', () => {
    expect(parseTexts(['', ' '])).toBeNull();
  });

  it('rejects 16 or more ounces', () => {
    expect(parseTexts(['27', '90'])).toBeNaN();
  });
});
