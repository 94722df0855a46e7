import { StyleSheet } from 'react-native';

import { GUTTER, SIZES, SPACING } from '../../constants/theme';
import type { EntryItem } from '../../domain/session/buildTimelineItems';
import type { SessionWithLocation } from '../../domain/session/session';
import { openEntryForm } from '../../hooks/openEntryForm';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useTheme } from '../../hooks/useTheme';
import { getTimeline } from '../../services/database/entryRepository';
import { listHotspots } from '../../services/database/hotspotRepository';
import { FeederPad } from '../feeder/FeederPad';
import { MatchCard } from '../match/MatchCard';
import { RodPanel } from '../rods/RodPanel';
import { EmptyTimeline } from '../timeline/EmptyTimeline';
import { TimelineList } from '../timeline/TimelineList';
import { DeferredContent } from '../ui/DeferredContent';
import { Column } from '../ui/layout';
import { TabScreen } from '../ui/Screen';
import { EndSessionButton } from './EndSessionButton';
import { LIBRARY_LINKS } from './libraryLinks';
import { QuickAddBar } from './QuickAddBar';
import { SessionMenu, type MenuLink } from './SessionMenu';
import { TimerHero } from './TimerHero';

function editEntry({ entry }: EntryItem) {
  openEntryForm(entry.kind, { entryId: entry.id });
}

export function ActiveSessionScreen({ session }: { session: SessionWithLocation }) {
  const menuLinks: MenuLink[] = [
    ...LIBRARY_LINKS,
    {
      label: 'Totals and photos',
      description: 'This session so far',
      icon: 'image-multiple-outline',
      path: `/sessions/${session.id}`,
    },
    {
      label: 'Past sessions',
      description: 'Look back, or add an old trip',
      icon: 'history',
      path: '/sessions',
    },
  ];
  return (
    <TabScreen
      title="Session"
      headerAction={
        <>
          <EndSessionButton sessionId={session.id} />
          <SessionMenu session={session} extraLinks={menuLinks} />
        </>
      }
    >
      <ActiveSessionContent session={session} />
    </TabScreen>
  );
}

/** Reads the timeline below the header, so that a new entry does not render the header again. */
function ActiveSessionContent({ session }: { session: SessionWithLocation }) {
  const { colors } = useTheme();
  const timeline = useDiaryQuery(getTimeline, session.id);
  const hotspots = useDiaryQuery(listHotspots, session.swimId);
  const isFeeder = session.discipline === 'feeder';
  const isCompact = useIsCompactWindow() || isFeeder;
  return (
    <>
      <TimelineList
        sessionId={session.id}
        timeline={timeline}
        hotspots={hotspots}
        header={
          <Column>
            <TimerHero session={session} timeline={timeline} isCompact={isCompact} />
            <DeferredContent>
              <MatchCard session={session} timeline={timeline} />
              <RodPanel session={session} timeline={timeline} hotspots={hotspots} />
            </DeferredContent>
          </Column>
        }
        emptyState={<EmptyTimeline hint="Use the buttons below. Tight lines!" />}
        onEntryPress={editEntry}
      />
      <Column style={[styles.controls, { borderColor: colors.border }]}>
        {isFeeder && <FeederPad session={session} timeline={timeline} />}
        <QuickAddBar sessionId={session.id} isCompact={isCompact} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    borderTopWidth: SIZES.border,
  },
});
