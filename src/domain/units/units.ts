export const WEIGHT_UNITS = ['kg', 'lb', 'lb_oz'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const LENGTH_UNITS = ['m', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface UnitSettings {
  weightUnit: WeightUnit;
  lengthUnit: LengthUnit;
}

export const POUNDS_PER_KG = 2.20462;
export const OUNCES_PER_POUND = 16;
export const FEET_PER_METRE = 3.28084;

/** How a stored metric value is shown and typed. */
export interface DisplayUnit {
  symbol: string;
  /** displayed value = stored value × factor */
  factor: number;
  maxFractionDigits: number;
}

export const WEIGHT_DISPLAY_UNITS: Record<Exclude<WeightUnit, 'lb_oz'>, DisplayUnit> = {
  kg: { symbol: 'kg', factor: 1, maxFractionDigits: 3 },
  lb: { symbol: 'lb', factor: POUNDS_PER_KG, maxFractionDigits: 2 },
};

export const LENGTH_DISPLAY_UNITS: Record<LengthUnit, DisplayUnit> = {
  // Four digits show 12 ft sticks exactly: 3.6576 m.
  m: { symbol: 'm', factor: 1, maxFractionDigits: 4 },
  ft: { symbol: 'ft', factor: FEET_PER_METRE, maxFractionDigits: 2 },
};
