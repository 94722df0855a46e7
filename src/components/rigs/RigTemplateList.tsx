import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useUnitSettings } from '../../hooks/useSetting';
import { countCatchesByTemplateId } from '../../services/database/rigRepository';
import { DISCIPLINE_OPTIONS } from '../session/disciplineOptions';
import { EmptyState } from '../ui/EmptyState';
import { Column, layoutStyles } from '../ui/layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextInput } from '../ui/TextInput';
import { filterRigTemplates, type RigFilter } from './filterRigTemplates';
import { RigTemplateRow } from './RigTemplateRow';

const EMPTY_RIG_FILTER: RigFilter = { searchText: '', discipline: null };
const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...DISCIPLINE_OPTIONS];
const INITIAL_ROW_COUNT = 6;

export function RigTemplateList({ templates }: { templates: readonly RigTemplate[] }) {
  const [filter, setFilter] = useState(EMPTY_RIG_FILTER);
  const unitSettings = useUnitSettings();
  const catchCounts = useDiaryQuery(countCatchesByTemplateId);
  return (
    <>
      <Column style={styles.filters}>
        <TextInput
          aria-label="Search rigs"
          icon="magnify"
          placeholder="Name, hook, hooklink…"
          autoCorrect={false}
          enterKeyHint="search"
          value={filter.searchText}
          onChangeText={(searchText) => setFilter({ ...filter, searchText })}
        />
        <SegmentedControl
          label="Style"
          options={FILTER_OPTIONS}
          value={filter.discipline}
          onChange={(discipline) => setFilter({ ...filter, discipline })}
        />
      </Column>
      <FlatList
        data={filterRigTemplates(templates, filter, unitSettings)}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item }) => (
          <RigTemplateRow
            template={item}
            landedCount={catchCounts.get(item.id) ?? 0}
            onPress={() => router.navigate(`/rigs/${item.id}`)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No rigs match"
            hint="Try fewer words, or the other style."
            action={{ label: 'Show all rigs', onPress: () => setFilter(EMPTY_RIG_FILTER) }}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.scrollContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
