import type { SessionTotals } from '../../domain/session/getSessionTotals';
import { joinParts } from '../../domain/text/joinParts';
import { formatOptionalWeight } from '../../domain/units/formatWeight';
import type { WeightUnit } from '../../domain/units/units';
import type { LatestPressure, PressureTrend } from '../../domain/weather/pressureTrend';
import type { Stat } from '../ui/StatStrip';

const TREND_ARROWS: Record<PressureTrend, string> = { falling: '↘', steady: '→', rising: '↗' };

/** The fish count, the total weight, and `pressure` or else the heaviest fish. */
export function createSessionStats(
  totals: SessionTotals,
  weightUnit: WeightUnit,
  pressure: LatestPressure | null = null,
): Stat[] {
  return [
    { label: 'Fish', value: String(totals.fishCount) },
    { label: 'Total', value: formatOptionalWeight(totals.totalWeightKg || null, weightUnit) },
    pressure
      ? createPressureStat(pressure)
      : {
          label: 'Heaviest',
          value: formatOptionalWeight(totals.heaviestWeightKg || null, weightUnit),
          color: totals.heaviestWeightKg ? 'highlight' : 'text',
        },
  ];
}

function createPressureStat({ pressureHpa, trend }: LatestPressure): Stat {
  const value = joinParts([String(Math.round(pressureHpa)), trend && TREND_ARROWS[trend]], ' ');
  return { label: 'hPa', value };
}
