import type { RodState } from '../rods/getRodState';

/** Longer than a double tap plus the one-second resolution of a timestamp. */
const MIN_CAST_INTERVAL_MS = 2000;

/** True when a cast at `instantMs` follows the latest cast of `rod` too closely to be another one. */
export function isDuplicateCast({ castAtMs }: RodState, instantMs: number): boolean {
  return castAtMs !== null && Math.abs(instantMs - castAtMs) < MIN_CAST_INTERVAL_MS;
}
