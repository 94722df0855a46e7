import { formatDecimal } from '../numbers/formatDecimal';
import { formatDuration } from '../time/formatDuration';
import { MS_PER_MINUTE } from '../time/timestamp';
import type { NumberNotation } from '../units/numberNotation';
import { parseDecimal } from '../units/parseDecimal';

const MINUTES_PER_HOUR = 60;

/** A duration stored in minutes and typed as hours and minutes. */
export const DURATION_NOTATION: NumberNotation = {
  symbols: ['h', 'min'],
  syntaxHint: 'Enter one number in each box',
  formatValue: (durationMinutes) => formatDuration(durationMinutes * MS_PER_MINUTE),
  formatTexts: (durationMinutes) => [
    String(Math.floor(durationMinutes / MINUTES_PER_HOUR)),
    formatDecimal(durationMinutes % MINUTES_PER_HOUR, 2),
  ],
  parseTexts(texts) {
    if (texts.join('').trim() === '') return null;
    const [hours, minutes] = texts.map((text) => parseDecimal(text.trim() || '0') ?? NaN);
    return hours >= 0 && minutes >= 0 ? Math.round(hours * MINUTES_PER_HOUR + minutes) : NaN;
  },
};
