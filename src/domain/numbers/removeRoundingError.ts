const SIGNIFICANT_DIGITS = 12;

/** Removes the binary rounding error of a product or quotient: 24 × 0.1 becomes exactly 2.4. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}
