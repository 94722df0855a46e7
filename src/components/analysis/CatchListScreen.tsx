import { DISCIPLINE_LABELS } from '../../data/labels';
import { PERIOD_LABELS } from '../../data/periods';
import type { CatchListRequest } from '../../domain/analysis/catchSelection';
import { joinParts } from '../../domain/text/joinParts';
import { formatDateRange } from '../../domain/time/formatDateRange';
import { useDeferredDiaryQuery } from '../../hooks/useDeferredDiaryQuery';
import { useFocusTimeMs } from '../../hooks/useFocusTimeMs';
import { useRow } from '../../hooks/useRow';
import { resolveSelection } from '../../services/analysis/resolveSelection';
import { StackScreen } from '../ui/Screen';
import { CatchList } from './CatchList';
import { LoadingFigures } from './LoadingFigures';

export function CatchListScreen({ title, filter, selection }: CatchListRequest) {
  const { venueId, discipline, dateRange } = filter;
  const venue = useRow('venues', venueId);
  const storedSelection = useDeferredDiaryQuery(
    resolveSelection,
    filter,
    selection,
    useFocusTimeMs(),
  );
  const subtitle = joinParts([
    dateRange ? formatDateRange(dateRange.firstDate, dateRange.lastDate) : PERIOD_LABELS.all_time,
    discipline && DISCIPLINE_LABELS[discipline],
    venue?.name ?? 'All venues',
  ]);
  return (
    <StackScreen title={title} subtitle={subtitle}>
      {storedSelection ? (
        <CatchList filter={filter} selection={storedSelection} />
      ) : (
        <LoadingFigures />
      )}
    </StackScreen>
  );
}
