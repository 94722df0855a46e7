import { OUNCES_PER_POUND, POUNDS_PER_KG } from './units';

interface PoundsAndOunces {
  pounds: number;
  ounces: number;
}

/** Rounds to the nearest ounce and carries, so `ounces` is 0–15. */
export function convertToPoundsAndOunces(weightKg: number): PoundsAndOunces {
  const totalOunces = Math.round(weightKg * POUNDS_PER_KG * OUNCES_PER_POUND);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
}

export function convertToKilograms({ pounds, ounces }: PoundsAndOunces): number {
  return (pounds + ounces / OUNCES_PER_POUND) / POUNDS_PER_KG;
}
