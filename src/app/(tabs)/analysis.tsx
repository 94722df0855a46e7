import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { AnalysisSections } from '../../components/analysis/AnalysisSections';
import { FilterBar } from '../../components/analysis/FilterBar';
import { NoCatches } from '../../components/analysis/NoCatches';
import { Button } from '../../components/ui/Button';
import { layoutStyles } from '../../components/ui/layout';
import { TabScreen } from '../../components/ui/Screen';
import { isFilterActive } from '../../domain/analysis/analysisFilter';
import { useAnalysisFilter } from '../../hooks/useAnalysisFilter';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useFocusTimeMs } from '../../hooks/useFocusTimeMs';
import { findDefaultSessionPair } from '../../services/analysis/sessionComparison';
import { hasCatches } from '../../services/database/analysisRepository';

export default function AnalysisRoute() {
  const nowMs = useFocusTimeMs();
  const filterState = useAnalysisFilter(nowMs);
  const { filter, venues, clearFilter } = filterState;
  const hasFilteredCatches = useDiaryQuery(hasCatches, filter);
  const sessionPair = useDiaryQuery(findDefaultSessionPair, filter);
  return (
    <TabScreen
      title="Analysis"
      headerAction={
        sessionPair && (
          <Button
            label="Compare"
            aria-label="Compare sessions"
            icon="compare-horizontal"
            variant="secondary"
            isCompact
            onPress={() => router.navigate({ pathname: '/findings/compare', params: sessionPair })}
          />
        )
      }
    >
      {venues.length > 0 && <FilterBar state={filterState} />}
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        {hasFilteredCatches ? (
          <AnalysisSections filter={filter} nowMs={nowMs} />
        ) : (
          <NoCatches isFiltered={isFilterActive(filter)} onClearFilter={clearFilter} />
        )}
      </ScrollView>
    </TabScreen>
  );
}
