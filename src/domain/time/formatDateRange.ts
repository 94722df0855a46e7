import { formatDate } from './formatTime';
import { getLocalDate, type LocalDate, type Timestamp } from './timestamp';

/** "14 Mar – 3 Oct 2027". The first date has its year only when the years differ. */
export function formatDateRange(first: Timestamp | LocalDate, last: Timestamp | LocalDate): string {
  if (getLocalDate(first) === getLocalDate(last)) return formatDate(last);
  return `${formatDate(first, last)} – ${formatDate(last)}`;
}
