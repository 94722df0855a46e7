import type { Clock } from '../../src/services/Clock';
import { createDemoSeed, createLargeDiary } from './createDemoSeed';
import type { DiarySeed } from './DiarySeed';

/**
 * `?demo` is a season with a carp session in progress, `?demo=feeder` has a match in progress,
 * `?demo=idle` has no active session, and `?demo=10000` is a diary of that many entries.
 */
export function getRequestedSeeds(clock: Clock): DiarySeed[] {
  const variant = new URLSearchParams(window.location.search).get('demo');
  const testSeeds = window.previewSeed ? [window.previewSeed] : [];
  if (variant === null) return testSeeds;
  if (Number(variant) > 0)
    return [{ diary: createLargeDiary(clock, Number(variant)) }, ...testSeeds];
  const activeDiscipline = variant === 'feeder' ? 'feeder' : 'carp';
  return [createDemoSeed(clock, variant === 'idle' ? null : activeDiscipline), ...testSeeds];
}
