import { formatDecimal } from '../numbers/formatDecimal';
import { formatDuration } from '../time/formatDuration';
import { MS_PER_MINUTE } from '../time/timestamp';
import { parseCompoundTexts, type NumberNotation } from '../units/numberNotation';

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
    const values = parseCompoundTexts(texts);
    if (values === null) return null;
    const [hours, minutes] = values;
    return hours >= 0 && minutes >= 0 ? Math.round(hours * MINUTES_PER_HOUR + minutes) : NaN;
  },
};
