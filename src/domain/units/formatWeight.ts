import { formatDecimal } from '../numbers/formatDecimal';
import { convertToPoundsAndOunces } from './poundsAndOunces';
import { POUNDS_PER_KG, type WeightUnit } from './units';

/** "12.5 kg" (up to 2 decimals), "27.6 lb" or "27 lb 9 oz". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  if (unit === 'kg') return `${formatDecimal(weightKg, 2)} kg`;
  if (unit === 'lb') return `${formatDecimal(weightKg * POUNDS_PER_KG, 1)} lb`;
  const { pounds, ounces } = convertToPoundsAndOunces(weightKg);
  if (ounces === 0) return `${pounds} lb`;
  return pounds === 0 ? `${ounces} oz` : `${pounds} lb ${ounces} oz`;
}

/** `formatWeight`, or a dash for a null `weightKg`. */
export function formatOptionalWeight(weightKg: number | null, unit: WeightUnit): string {
  return weightKg === null ? '–' : formatWeight(weightKg, unit);
}
