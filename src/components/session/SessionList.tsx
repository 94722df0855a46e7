import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { formatMonth } from '../../domain/time/formatTime';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listEndedSessions } from '../../services/database/sessionRepository';
import { Column } from '../ui/layout';
import { SectionHeader } from '../ui/SectionHeader';
import { SessionCard } from './SessionCard';

const RECENT_SESSION_COUNT = 3;
const PAGE_SIZE = 30;

interface SessionListProps {
  header?: ReactElement;
  emptyState: ReactElement;
}

/** Every ended session, latest first, read from the database a page at a time. */
export function SessionList({ header, emptyState }: SessionListProps) {
  const now = useCurrentTimestamp();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const sessions = useDiaryQuery(listEndedSessions, maxCount);
  const sectionTitles = sessions.map(({ startAt }, index) =>
    index < RECENT_SESSION_COUNT ? 'Recent sessions' : formatMonth(startAt),
  );
  return (
    <FlatList
      testID="session-list"
      data={sessions}
      renderItem={({ item, index }) => (
        <Column style={styles.row}>
          {sectionTitles[index] !== sectionTitles[index - 1] && (
            <SectionHeader title={sectionTitles[index]} />
          )}
          <SessionCard session={item} now={now} hasCover={index < RECENT_SESSION_COUNT} />
        </Column>
      )}
      onEndReached={() => setMaxCount(sessions.length + PAGE_SIZE)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  row: { paddingTop: SPACING.sm },
});
