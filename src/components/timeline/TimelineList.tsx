import { dequal } from 'dequal';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import type { Timeline } from '../../domain/entries/timeline';
import type { Hotspot } from '../../domain/hotspots/hotspot';
import {
  buildTimelineItems,
  type EntryItem,
  type TimelineItem,
} from '../../domain/session/buildTimelineItems';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listPersonalBestCatchIds } from '../../services/database/personalBestRepository';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { RunRow } from './RunRow';

/** In screen heights. FlatList's default of 21 would keep a whole match mounted. */
const RENDER_WINDOW_SIZE = 3;

interface TimelineListProps {
  sessionId: string;
  timeline: Timeline;
  hotspots: readonly Hotspot[];
  /** Scrolls with the rows. */
  header: ReactElement;
  emptyState: ReactElement;
  /** Must keep its identity between renders; a new function renders every row again. */
  onEntryPress: (item: EntryItem) => void;
}

export function TimelineList({
  sessionId,
  timeline,
  hotspots,
  header,
  emptyState,
  onEntryPress,
}: TimelineListProps) {
  const personalBestCatchIds = useDiaryQuery(listPersonalBestCatchIds, sessionId);
  const [expandedRunKeys, setExpandedRunKeys] = useState<string[]>([]);

  // The rows mount just after the header, so that the screen opens at once.
  const areRowsShown = useDeferredValue(true, false);
  const items = areRowsShown
    ? buildTimelineItems(timeline, { hotspots, personalBestCatchIds, expandedRunKeys })
    : [];

  function toggleRun(runKey: string) {
    setExpandedRunKeys((keys) =>
      keys.includes(runKey) ? keys.filter((key) => key !== runKey) : [...keys, runKey],
    );
  }

  return (
    <FlatList
      testID="timeline"
      data={items}
      renderItem={({ item }) => (
        <TimelineRow item={item} onEntryPress={onEntryPress} onRunPress={toggleRun} />
      )}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={timeline.length === 0 ? emptyState : null}
      contentContainerStyle={styles.content}
    />
  );
}

interface TimelineRowProps extends Pick<TimelineListProps, 'onEntryPress'> {
  item: TimelineItem;
  onRunPress: (runKey: string) => void;
}

// Every commit reads the timeline again, so items are compared by value.
const TimelineRow = memo(function TimelineRow({
  item,
  onEntryPress,
  onRunPress,
}: TimelineRowProps) {
  return (
    <View style={[styles.row, item.type === 'entry' && item.isInRun && styles.indented]}>
      {item.type === 'day' && <DayHeader date={item.date} />}
      {item.type === 'run' && <RunRow item={item} onPress={() => onRunPress(item.key)} />}
      {item.type === 'entry' && <EntryRow item={item} onPress={() => onEntryPress(item)} />}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  // Rows carry their own spacing: FlatList leaves a container's gap out of its offsets.
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  row: { paddingTop: SPACING.sm },
  indented: { paddingLeft: SPACING.xl },
});
