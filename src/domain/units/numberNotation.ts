import { formatMagnitude, formatQuantity } from './formatQuantity';
import { formatWeight } from './formatWeight';
import { parseDecimal } from './parseDecimal';
import { convertToKilograms, convertToPoundsAndOunces } from './poundsAndOunces';
import { OUNCES_PER_POUND, WEIGHT_DISPLAY_UNITS, type DisplayUnit, type WeightUnit } from './units';

/** Converts between a stored number and the texts of one or more inputs. */
export interface NumberNotation {
  /** One unit symbol per input. */
  symbols: readonly string[];
  /** The message for texts that `parseTexts` rejects. */
  syntaxHint: string;
  formatValue(value: number): string;
  formatTexts(value: number): string[];
  /** Returns null when every text is blank, and NaN when the texts are not one number. */
  parseTexts(texts: readonly string[]): number | null;
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Returns null when every text is blank. Otherwise a blank text is 0, and an invalid one is NaN. */
export function parseCompoundTexts(texts: readonly string[]): number[] | null {
  if (texts.every(isBlank)) return null;
  return texts.map((text) => (isBlank(text) ? 0 : (parseDecimal(text) ?? NaN)));
}

export function createDecimalNotation(unit: DisplayUnit): NumberNotation {
  return {
    symbols: [unit.symbol],
    syntaxHint: 'Enter one number',
    formatValue: (value) => formatQuantity(value, unit),
    formatTexts: (value) => [formatMagnitude(value, unit)],
    parseTexts: ([text]) => (isBlank(text) ? null : (parseDecimal(text) ?? NaN) / unit.factor),
  };
}

/** For a value that is stored as it is typed, such as hPa or a count. */
export function createPlainNotation(symbol = ''): NumberNotation {
  return createDecimalNotation({ symbol, factor: 1, maxFractionDigits: 3 });
}

const POUNDS_AND_OUNCES_NOTATION: NumberNotation = {
  symbols: ['lb', 'oz'],
  syntaxHint: 'Enter one number in each box, with fewer than 16 oz',
  formatValue: (weightKg) => formatWeight(weightKg, 'lb_oz'),
  formatTexts(weightKg) {
    const { pounds, ounces } = convertToPoundsAndOunces(weightKg);
    return [String(pounds), String(ounces)];
  },
  parseTexts(texts) {
    const values = parseCompoundTexts(texts);
    if (values === null) return null;
    const [pounds, ounces] = values;
    return ounces >= 0 && ounces < OUNCES_PER_POUND ? convertToKilograms({ pounds, ounces }) : NaN;
  },
};

export function createWeightNotation(weightUnit: WeightUnit): NumberNotation {
  return weightUnit === 'lb_oz'
    ? POUNDS_AND_OUNCES_NOTATION
    : createDecimalNotation(WEIGHT_DISPLAY_UNITS[weightUnit]);
}
