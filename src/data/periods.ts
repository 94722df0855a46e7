import type { PeriodPreset } from '../domain/analysis/dateRange';

export const PERIOD_LABELS: Record<PeriodPreset, string> = {
  all_time: 'All time',
  today: 'Today',
  last_7_days: 'Last 7 days',
  last_30_days: 'Last 30 days',
  last_12_months: 'Last 12 months',
  this_year: 'This year',
  last_year: 'Last year',
};
