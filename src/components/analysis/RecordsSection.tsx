import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { SPECIES_LABELS } from '../../data/species';
import { isFilterActive } from '../../domain/analysis/analysisFilter';
import { openCatchList } from '../../hooks/openCatchList';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listSpeciesRecords } from '../../services/database/catchListRepository';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { RecordCard } from './RecordCard';
import type { SectionProps } from './SectionProps';

const CELL_PADDING = SPACING.md / 2;

export function RecordsSection({ filter }: SectionProps) {
  const records = useDiaryQuery(listSpeciesRecords, filter);
  if (records.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title="No weighed fish"
        hint="Add the weight when you log a catch to see your best of each species."
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={isFilterActive(filter) ? 'Bests in this selection' : 'Personal bests'}
      />
      <View style={styles.grid}>
        {records.map((record, index) => (
          <View key={record.species} style={index === 0 ? styles.featuredCell : styles.cell}>
            <RecordCard
              record={record}
              isFeatured={index === 0}
              onPress={() =>
                openCatchList(SPECIES_LABELS[record.species], filter, {
                  dimension: 'species',
                  values: [record.species],
                })
              }
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  featuredCell: { width: '100%', padding: CELL_PADDING },
});
