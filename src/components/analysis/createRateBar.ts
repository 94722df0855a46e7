import {
  formatCatchRate,
  getCatchRate,
  isSmallSample,
  type CatchSample,
} from '../../domain/analysis/catchRate';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { MS_PER_HOUR } from '../../domain/time/timestamp';
import type { Bar } from '../charts/BarList';

/** The bar for the fish per `hourCount` hours of `sample`. `hourNoun` is "hour" or "rod-hour". */
export function createRateBar(
  sample: CatchSample,
  hourCount: number,
  hourNoun: string,
): Omit<Bar, 'label' | 'accent'> {
  const rate = getCatchRate(sample, hourCount);
  const hours = sample.durationMs / MS_PER_HOUR;
  const roundedHours = Number(hours.toFixed(hours < 10 ? 1 : 0));
  return {
    value: rate ?? 0,
    figure: rate === null ? '–' : formatCatchRate(rate),
    detail: joinParts([
      `${sample.fishCount} fish in ${formatCount(roundedHours, hourNoun)}`,
      rate !== null && isSmallSample(sample) && 'small sample',
    ]),
    isFaded: isSmallSample(sample),
  };
}
