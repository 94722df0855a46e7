import { normalizeText } from './normalizeText';
import { MAX_NAME_LENGTH } from '../validation/fields';

/** Returns `baseName`, or "`baseName` 2", "`baseName` 3"… when `existingNames` contains it. */
export function createUniqueName(baseName: string, existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(normalizeText));
  let name = baseName;
  for (let copyNumber = 2; existingKeys.has(normalizeText(name)); copyNumber++) {
    const suffix = ` ${copyNumber}`;
    name = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
