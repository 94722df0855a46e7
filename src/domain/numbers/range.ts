/** A closed interval: both `min` and `max` are valid values. */
export interface Range {
  readonly min: number;
  readonly max: number;
}

export function clampToRange(value: number, range: Range): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

/** The smallest range that contains the non-empty `values`. */
export function getRange(values: readonly number[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) };
}
