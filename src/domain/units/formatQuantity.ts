import { formatDecimal } from '../numbers/formatDecimal';
import { joinParts } from '../text/joinParts';
import type { DisplayUnit } from './units';

/** The number alone, converted to `unit`: "12". */
export function formatMagnitude(storedValue: number, unit: DisplayUnit): string {
  return formatDecimal(storedValue * unit.factor, unit.maxFractionDigits);
}

/** The number and its symbol: "12 ft". */
export function formatQuantity(storedValue: number, unit: DisplayUnit): string {
  return joinParts([formatMagnitude(storedValue, unit), unit.symbol], ' ');
}
