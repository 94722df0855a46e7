import { getSessionDurationMs } from '../../domain/session/session';
import { formatCount } from '../../domain/text/formatCount';
import { formatDuration } from '../../domain/time/formatDuration';
import { formatOptionalWeight } from '../../domain/units/formatWeight';
import type { WeightUnit } from '../../domain/units/units';
import type { ComparedSession } from '../../services/analysis/sessionComparison';
import { describeConditions } from './describeConditions';

export interface ComparedFigure {
  label: string;
  value: number;
  text: string;
}

export interface ComparedList {
  title: string;
  items: { label: string; fishCount?: number }[];
}

export function listFigures(
  { session, totals, feedKg }: ComparedSession,
  weightUnit: WeightUnit,
  nowMs: number,
): ComparedFigure[] {
  const durationMs = getSessionDurationMs(session, nowMs);
  const createWeightFigure = (label: string, weightKg: number | null) => ({
    label,
    value: weightKg ?? 0,
    text: formatOptionalWeight(weightKg || null, weightUnit),
  });
  return [
    { label: 'Duration', value: durationMs, text: formatDuration(durationMs) },
    { label: 'Fish', value: totals.fishCount, text: String(totals.fishCount) },
    createWeightFigure('Weight', totals.totalWeightKg),
    createWeightFigure('Heaviest', totals.heaviestWeightKg),
    {
      label: 'Feed',
      value: feedKg,
      text: formatOptionalWeight(feedKg || null, weightUnit),
    },
  ];
}

export function listDetails(compared: ComparedSession): ComparedList[] {
  const { feedingCount, feedNames, weatherEntries } = compared;
  const feedLines = feedingCount > 0 ? [formatCount(feedingCount, 'feeding'), ...feedNames] : [];
  return [
    { title: 'Baits', items: compared.baitGroups },
    { title: 'Rigs', items: compared.rigGroups },
    { title: 'Spots', items: compared.hotspotGroups },
    { title: 'Feeding', items: feedLines.map((label) => ({ label })) },
    { title: 'Weather', items: describeConditions(weatherEntries).map((label) => ({ label })) },
  ];
}
