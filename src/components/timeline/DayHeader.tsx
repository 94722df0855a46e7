import { formatDay } from '../../domain/time/formatTime';
import { MS_PER_MINUTE, type LocalDate } from '../../domain/time/timestamp';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useServices } from '../../hooks/useServices';
import { SectionHeader } from '../ui/SectionHeader';

/** Follows the clock, so that "Today" becomes "Yesterday" at midnight. */
export function DayHeader({ date }: { date: LocalDate }) {
  const { clock } = useServices();
  const now = clock.getTimestamp(useCurrentTimeMs(MS_PER_MINUTE));
  return <SectionHeader title={formatDay(date, now)} />;
}
