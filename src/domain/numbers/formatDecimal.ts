/** Rounds `value` to at most `maxFractionDigits` and omits trailing zeros. */
export function formatDecimal(value: number, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}
