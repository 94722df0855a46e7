import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { PERIOD_LABELS } from '../../data/periods';
import { PERIOD_PRESETS, type PeriodPreset } from '../../domain/analysis/dateRange';
import type { Discipline } from '../../domain/session/session';
import { formatDateRange } from '../../domain/time/formatDateRange';
import type { AnalysisFilterState } from '../../hooks/useAnalysisFilter';
import { DISCIPLINE_OPTIONS } from '../session/disciplineOptions';
import { ChipRow } from '../ui/ChipRow';
import { createOptions, type Option } from '../ui/options';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';

/** Keeps the period chip in view beside a long venue name. */
const MAX_VENUE_CHIP_WIDTH = 208;

const PERIOD_OPTIONS: Option<PeriodPreset | 'custom'>[] = [
  ...createOptions(PERIOD_PRESETS, PERIOD_LABELS),
  { value: 'custom', label: 'Choose dates…' },
];

const DISCIPLINE_FILTER_OPTIONS: Option<Discipline | null>[] = [
  { value: null, label: 'Carp and feeder' },
  ...DISCIPLINE_OPTIONS,
];

export function FilterBar({ state }: { state: AnalysisFilterState }) {
  const { filter, period, venues } = state;
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const isPreset = typeof period === 'string';
  return (
    <View style={styles.bar}>
      <ChipRow isScrollable>
        <FilterChip
          title="Venue"
          // Three chips fit a 360 dp screen only with the shorter text.
          placeholder={state.canFilterDiscipline ? 'Venue' : undefined}
          options={[
            { value: null, label: 'All venues' },
            ...venues.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.venueId}
          onChange={state.setVenueId}
          style={styles.venueChip}
        />
        <FilterChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={isPreset ? period : 'custom'}
          label={isPreset ? undefined : formatDateRange(period.firstDate, period.lastDate)}
          onChange={(value) =>
            value === 'custom' ? setIsChoosingDates(true) : state.setPeriod(value)
          }
        />
        {state.canFilterDiscipline && (
          <FilterChip
            title="Style"
            placeholder="Style"
            options={DISCIPLINE_FILTER_OPTIONS}
            value={filter.discipline}
            onChange={state.setDiscipline}
          />
        )}
        {isChoosingDates && (
          <DateRangeSheet
            initialRange={filter.dateRange}
            onApply={state.setPeriod}
            onClose={() => setIsChoosingDates(false)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
  venueChip: { maxWidth: MAX_VENUE_CHIP_WIDTH },
});
