import type { Session } from './session';

/** Combines the keepnet with `weighedFishKg`, the sum of singly weighed fish, counting each once. */
export function getTotalWeightKg(
  session: Pick<Session, 'keepnetWeightKg' | 'keepnetIncludesWeighedFish'>,
  weighedFishKg: number,
): number {
  if (session.keepnetWeightKg === null) return weighedFishKg;
  return session.keepnetWeightKg + (session.keepnetIncludesWeighedFish ? 0 : weighedFishKg);
}
