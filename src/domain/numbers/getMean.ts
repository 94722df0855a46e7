import { getSum } from './getSum';

/** `values` must not be empty. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}
