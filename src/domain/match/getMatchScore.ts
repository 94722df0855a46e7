import type { Timeline } from '../entries/timeline';
import { getSum } from '../numbers/getSum';
import { isInRange } from '../numbers/range';
import { getTotalWeightKg } from '../session/getTotalWeightKg';
import type { Session } from '../session/session';
import { getInstantMs } from '../time/timestamp';
import { listFishWeightsKg } from './listFishWeightsKg';
import type { Match } from './match';

export interface MatchScore {
  scoreKg: number;
  /** The catches from the start to the end of the match, both inclusive. */
  fishCount: number;
  unweighedFishCount: number;
  /** The session's catches before the start or after the end of the match. */
  excludedFishCount: number;
  /** The weights that make up a best-fish score, heaviest first; otherwise empty. */
  bestWeightsKg: number[];
  /** A fish improves the score when it is heavier than this; null when any weight does. */
  thresholdKg: number | null;
}

export function getMatchScore(
  match: Match,
  session: Pick<Session, 'keepnetWeightKg' | 'keepnetIncludesWeighedFish'>,
  timeline: Timeline,
): MatchScore {
  const periodMs = { min: getInstantMs(match.startAt), max: getInstantMs(match.endAt) };
  const sessionCatches = timeline.filter((entry) => entry.kind === 'catch');
  const catches = sessionCatches.filter(({ at }) => isInRange(getInstantMs(at), periodMs));
  const weightsKg = listFishWeightsKg(catches);
  const counts = {
    fishCount: catches.length,
    unweighedFishCount: catches.length - weightsKg.length,
    excludedFishCount: sessionCatches.length - catches.length,
  };

  if (match.bestFishCount === null) {
    const scoreKg = getTotalWeightKg(session, getSum(weightsKg));
    return { ...counts, scoreKg, bestWeightsKg: [], thresholdKg: null };
  }

  const bestWeightsKg = weightsKg.slice(0, match.bestFishCount);
  const thresholdKg = bestWeightsKg.at(match.bestFishCount - 1) ?? null;
  return { ...counts, scoreKg: getSum(bestWeightsKg), bestWeightsKg, thresholdKg };
}
