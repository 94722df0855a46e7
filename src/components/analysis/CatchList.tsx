import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { StoredSelection } from '../../domain/analysis/catchSelection';
import { joinParts } from '../../domain/text/joinParts';
import { formatFullDateAndTime } from '../../domain/time/formatTime';
import { formatOptionalWeight } from '../../domain/units/formatWeight';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useSetting } from '../../hooks/useSetting';
import {
  getSelectionTotals,
  listSelectedCatches,
  type ListedCatch,
} from '../../services/database/catchListRepository';
import { CatchRow } from '../catches/CatchRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, layoutStyles } from '../ui/layout';
import { SectionHeader } from '../ui/SectionHeader';
import { StatStrip } from '../ui/StatStrip';

const PAGE_SIZE = 50;

function describeCatch({ at, swimName, bait }: ListedCatch): string {
  return `${formatFullDateAndTime(at)}\n${joinParts([swimName, bait])}`;
}

export function CatchList({
  filter,
  selection,
}: {
  filter: AnalysisFilter;
  selection: StoredSelection;
}) {
  const weightUnit = useSetting('weightUnit');
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const order = selection.dimension === 'species' ? 'heaviest' : 'latest';
  const catches = useDiaryQuery(listSelectedCatches, filter, selection, order, maxCount);
  const totals = useDiaryQuery(getSelectionTotals, filter, selection);
  if (catches.length === 0) {
    return (
      <EmptyState icon="fish" title="No catches here" hint="They have been changed or deleted." />
    );
  }

  const stats = [
    { label: 'Fish', value: String(totals.fishCount) },
    { label: 'Heaviest', value: formatOptionalWeight(totals.heaviestWeightKg, weightUnit) },
    { label: 'Average', value: formatOptionalWeight(totals.averageWeightKg, weightUnit) },
  ];
  return (
    <FlatList
      data={catches}
      contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
      ListHeaderComponent={
        <Column gap="md">
          <Card hasPadding={false}>
            <StatStrip stats={stats} />
          </Card>
          <SectionHeader title={order === 'heaviest' ? 'Heaviest first' : 'Latest first'} />
        </Column>
      }
      renderItem={({ item }) => (
        <CatchRow
          fishCatch={item}
          subtitle={describeCatch(item)}
          onPress={() => router.navigate(`/sessions/${item.sessionId}`)}
        />
      )}
      onEndReached={() => {
        if (catches.length < totals.fishCount) setMaxCount(catches.length + PAGE_SIZE);
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
