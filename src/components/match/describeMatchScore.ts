import type { MatchScore } from '../../domain/match/getMatchScore';
import type { Match } from '../../domain/match/match';
import { formatWeight } from '../../domain/units/formatWeight';
import type { WeightUnit } from '../../domain/units/units';

export function describeScoring({ bestFishCount }: Match): string {
  if (bestFishCount === null) return 'Total weight';
  return bestFishCount === 1 ? 'Best fish' : `Best ${bestFishCount} fish`;
}

/** What would improve a best-fish score. */
export function describeImprovement(
  { thresholdKg, bestWeightsKg }: MatchScore,
  bestFishCount: number,
  weightUnit: WeightUnit,
): string {
  if (thresholdKg !== null) {
    return `A fish over ${formatWeight(thresholdKg, weightUnit)} improves your score`;
  }
  return `${bestWeightsKg.length} of ${bestFishCount} weighed: any fish improves your score`;
}
