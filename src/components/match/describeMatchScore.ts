import type { MatchScore } from '../../domain/match/getMatchScore';
import type { Match } from '../../domain/match/match';
import { formatWeight } from '../../domain/units/formatWeight';
import type { WeightUnit } from '../../domain/units/units';

/** The headline figure. Before the weigh-in, unweighed fish make a total weight provisional. */
export function describeScore(
  { scoreKg, fishCount, unweighedFishCount }: MatchScore,
  { bestFishCount }: Match,
  hasWeighIn: boolean,
  weightUnit: WeightUnit,
): { label: string; value: string } {
  const value = formatWeight(scoreKg, weightUnit);
  if (bestFishCount === 1) return { label: 'Best fish', value };
  if (bestFishCount !== null) return { label: `Best ${bestFishCount} fish`, value };
  if (hasWeighIn || unweighedFishCount === 0) return { label: 'Total weight', value };
  if (unweighedFishCount === fishCount) return { label: 'To weigh in', value: `${fishCount} fish` };
  return { label: `Plus ${unweighedFishCount} to weigh in`, value };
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
