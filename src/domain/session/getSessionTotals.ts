import type { Timeline } from '../entries/timeline';
import { getSum } from '../numbers/getSum';
import { getTotalWeightKg } from './getTotalWeightKg';
import type { Session } from './session';

export interface SessionTotals {
  /** Includes unweighed fish. A keepnet and a lost fish add nothing to it. */
  fishCount: number;
  weighedFishCount: number;
  lostFishCount: number;
  /** The singly weighed fish and the keepnet, with each fish counted once. */
  totalWeightKg: number;
  /** Null when weighedFishCount is 0. */
  heaviestWeightKg: number | null;
  /** Null when weighedFishCount is 0. */
  averageWeightKg: number | null;
}

export function getSessionTotals(
  session: Pick<Session, 'keepnetWeightKg' | 'keepnetIncludesWeighedFish'>,
  timeline: Timeline,
): SessionTotals {
  const catches = timeline.filter((entry) => entry.kind === 'catch');
  const lostFish = timeline.filter((entry) => entry.kind === 'rod' && entry.type === 'lost_fish');
  const weightsKg = catches.flatMap(({ weightKg }) => weightKg ?? []);
  const weighedFishKg = getSum(weightsKg);
  const hasWeighedFish = weightsKg.length > 0;
  return {
    fishCount: catches.length,
    weighedFishCount: weightsKg.length,
    lostFishCount: lostFish.length,
    totalWeightKg: getTotalWeightKg(session, weighedFishKg),
    heaviestWeightKg: hasWeighedFish ? Math.max(...weightsKg) : null,
    averageWeightKg: hasWeighedFish ? weighedFishKg / weightsKg.length : null,
  };
}
