import { StyleSheet } from 'react-native';

import { useDeferredDiaryQuery } from '../../hooks/useDeferredDiaryQuery';
import { getOverview } from '../../services/analysis/getOverview';
import { DeferredContent } from '../ui/DeferredContent';
import { Row } from '../ui/layout';
import { BestCard } from './BestCard';
import { LoadingFigures } from './LoadingFigures';
import { PressureCard } from './PressureCard';
import type { SectionProps } from './SectionProps';
import { SessionsCard } from './SessionsCard';
import { SetupCard } from './SetupCard';
import { SummaryCard } from './SummaryCard';

export function OverviewSection({ filter, nowMs }: SectionProps) {
  const overview = useDeferredDiaryQuery(getOverview, filter, nowMs);
  if (!overview) return <LoadingFigures />;

  const { fishCount, sessionCounts, baitGroups, hotspotGroups, pressure } = overview;
  return (
    <>
      <SummaryCard overview={overview} filter={filter} />
      <Row gap="md" style={styles.bestCards}>
        <BestCard dimension="bait" groups={baitGroups} totalFishCount={fishCount} filter={filter} />
        <BestCard
          dimension="hotspot"
          groups={hotspotGroups}
          totalFishCount={fishCount}
          filter={filter}
        />
      </Row>
      <DeferredContent fallback={<LoadingFigures />}>
        <SessionsCard sessionCounts={sessionCounts} filter={filter} />
        <SetupCard dimension="bait" countGroups={baitGroups} filter={filter} nowMs={nowMs} />
        <DeferredContent>
          <SetupCard
            dimension="hotspot"
            countGroups={hotspotGroups}
            filter={filter}
            nowMs={nowMs}
          />
          <PressureCard summary={pressure} filter={filter} />
        </DeferredContent>
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({ bestCards: { flexWrap: 'wrap' } });
