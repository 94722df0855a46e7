import { formatDay } from '../../domain/time/formatTime';
import { type LocalDate } from '../../domain/time/timestamp';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { SectionHeader } from '../ui/SectionHeader';

/** Follows the clock, so that "Today" becomes "Yesterday" at midnight. */
export function DayHeader({ date }: { date: LocalDate }) {
  const now = useCurrentTimestamp();
  return <SectionHeader title={formatDay(date, now)} />;
}
