import type { LatestPressure } from '../../domain/session/getLatestPressure';
import type { SessionTotals } from '../../domain/session/getSessionTotals';
import { joinParts } from '../../domain/text/joinParts';
import { formatWeight } from '../../domain/units/formatWeight';
import type { WeightUnit } from '../../domain/units/units';
import type { PressureTrend } from '../../domain/weather/pressureTrend';
import type { Stat } from '../ui/StatStrip';

const TREND_ARROWS: Record<PressureTrend, string> = { falling: '↘', steady: '→', rising: '↗' };

/** The fish count, the total weight, and `pressure` or else the heaviest fish. */
export function createSessionStats(
  totals: SessionTotals,
  weightUnit: WeightUnit,
  pressure: LatestPressure | null = null,
): Stat[] {
  const formatKnownWeight = (weightKg: number | null) =>
    weightKg ? formatWeight(weightKg, weightUnit) : '–';
  return [
    { label: 'Fish', value: String(totals.fishCount) },
    { label: 'Total', value: formatKnownWeight(totals.totalWeightKg) },
    pressure
      ? createPressureStat(pressure)
      : {
          label: 'Heaviest',
          value: formatKnownWeight(totals.heaviestWeightKg),
          color: totals.heaviestWeightKg ? 'highlight' : 'text',
        },
  ];
}

function createPressureStat({ pressureHpa, trend }: LatestPressure): Stat {
  const value = joinParts([String(Math.round(pressureHpa)), trend && TREND_ARROWS[trend]], ' ');
  return { label: 'hPa', value };
}
