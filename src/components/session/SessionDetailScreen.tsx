import { useState } from 'react';

import type { EntryItem } from '../../domain/session/buildTimelineItems';
import { formatSessionDates } from '../../domain/session/formatSessionTimes';
import { getSessionTotals } from '../../domain/session/getSessionTotals';
import type { SessionWithLocation } from '../../domain/session/session';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { getTimeline } from '../../services/database/entryRepository';
import { listHotspots } from '../../services/database/hotspotRepository';
import { MatchCard } from '../match/MatchCard';
import { PhotoGrid } from '../photos/PhotoGrid';
import { EmptyTimeline } from '../timeline/EmptyTimeline';
import { EntrySheet } from '../timeline/EntrySheet';
import { TimelineList } from '../timeline/TimelineList';
import { Column } from '../ui/layout';
import { StackScreen } from '../ui/Screen';
import { AddEntryButton } from './AddEntryButton';
import { FeedTotals } from './FeedTotals';
import { FishTotals } from './FishTotals';
import { ResumeCard } from './ResumeCard';
import { SessionMenu } from './SessionMenu';
import { SummaryHero } from './SummaryHero';

export function SessionDetailScreen({ session }: { session: SessionWithLocation }) {
  const now = useCurrentTimestamp();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const hotspots = useDiaryQuery(listHotspots, session.swimId);
  const [selectedItem, setSelectedItem] = useState<EntryItem | null>(null);
  const totals = getSessionTotals(session, timeline);
  return (
    <StackScreen
      title={session.status === 'active' ? 'Session so far' : 'Session summary'}
      subtitle={formatSessionDates(session, now)}
      headerAction={<SessionMenu session={session} />}
      footer={<AddEntryButton sessionId={session.id} />}
    >
      <TimelineList
        sessionId={session.id}
        timeline={timeline}
        hotspots={hotspots}
        header={
          <Column>
            <SummaryHero session={session} totals={totals} />
            <MatchCard session={session} timeline={timeline} />
            <ResumeCard sessionId={session.id} />
            <PhotoGrid timeline={timeline} />
            <FishTotals timeline={timeline} totals={totals} />
            <FeedTotals timeline={timeline} hotspots={hotspots} />
          </Column>
        }
        emptyState={<EmptyTimeline hint="Add the fish and notes you remember." />}
        onEntryPress={setSelectedItem}
      />
      {selectedItem && <EntrySheet item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </StackScreen>
  );
}
