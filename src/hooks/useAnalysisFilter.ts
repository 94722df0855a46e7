import { useState } from 'react';

import type { AnalysisFilter } from '../domain/analysis/analysisFilter';
import { getDateRange, type Period } from '../domain/analysis/dateRange';
import type { Discipline } from '../domain/session/session';
import { hasSeveralDisciplines } from '../services/database/analysisRepository';
import { listVenues } from '../services/database/venueRepository';
import { useDiaryQuery } from './useDiaryQuery';
import { useServices } from './useServices';

/** The angler's filter choices. A choice that the diary no longer offers has no effect. */
export function useAnalysisFilter(nowMs: number) {
  const now = useServices().clock.getTimestamp(nowMs);
  const venues = useDiaryQuery(listVenues);
  const canFilterDiscipline = useDiaryQuery(hasSeveralDisciplines);
  const [venueId, setVenueId] = useState<string | null>(null);
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const [period, setPeriod] = useState<Period>('all_time');

  const filter: AnalysisFilter = {
    venueId: venues.some(({ id }) => id === venueId) ? venueId : null,
    discipline: canFilterDiscipline ? discipline : null,
    dateRange: getDateRange(period, now),
  };

  function clearFilter() {
    setVenueId(null);
    setDiscipline(null);
    setPeriod('all_time');
  }

  return {
    filter,
    period,
    venues,
    canFilterDiscipline,
    setVenueId,
    setDiscipline,
    setPeriod,
    clearFilter,
  };
}

export type AnalysisFilterState = ReturnType<typeof useAnalysisFilter>;
