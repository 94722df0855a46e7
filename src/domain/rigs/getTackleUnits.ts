import {
  OUNCES_PER_POUND,
  POUNDS_PER_KG,
  type DisplayUnit,
  type UnitSettings,
} from '../units/units';

const CM_PER_INCH = 2.54;
const OUNCES_PER_GRAM = (POUNDS_PER_KG * OUNCES_PER_POUND) / 1000;

const UNITLESS: DisplayUnit = { symbol: '', factor: 1, maxFractionDigits: 1 };
const CENTIMETRES: DisplayUnit = { symbol: 'cm', factor: 1, maxFractionDigits: 1 };
const INCHES: DisplayUnit = { symbol: 'in', factor: 1 / CM_PER_INCH, maxFractionDigits: 1 };
const GRAMS: DisplayUnit = { symbol: 'g', factor: 1, maxFractionDigits: 1 };
// Leads are sold in quarter ounces, which need two digits.
const OUNCES: DisplayUnit = { symbol: 'oz', factor: OUNCES_PER_GRAM, maxFractionDigits: 2 };
const POUNDS: DisplayUnit = { symbol: 'lb', factor: 1, maxFractionDigits: 2 };
const MILLIMETRES: DisplayUnit = { symbol: 'mm', factor: 1, maxFractionDigits: 3 };

/** The display unit of each numeric rig component. */
export function getTackleUnits({ lengthUnit, weightUnit }: UnitSettings) {
  return {
    hookSize: UNITLESS,
    hooklinkLengthCm: lengthUnit === 'm' ? CENTIMETRES : INCHES,
    leadWeightG: weightUnit === 'kg' ? GRAMS : OUNCES,
    breakingStrainLb: POUNDS,
    hooklinkDiameterMm: MILLIMETRES,
  };
}

export type NumericComponentName = keyof ReturnType<typeof getTackleUnits>;
