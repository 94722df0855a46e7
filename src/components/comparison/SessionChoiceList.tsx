import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { SessionWithLocation } from '../../domain/session/session';
import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listEndedSessions } from '../../services/database/sessionRepository';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { layoutStyles } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

const PAGE_SIZE = 50;

type SessionChoice = SessionWithLocation & { fishCount?: number };

interface SessionChoiceListProps {
  selectedId: string;
  /** The session on the other side of the comparison. */
  excludedId: string;
  onSelect: (sessionId: string) => void;
}

export function SessionChoiceList({ selectedId, excludedId, onSelect }: SessionChoiceListProps) {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const activeSession = useActiveSession();
  const endedSessions = useDiaryQuery(listEndedSessions, maxCount);
  const sessions: SessionChoice[] = activeSession
    ? [activeSession, ...endedSessions]
    : endedSessions;
  return (
    <FlatList
      data={sessions.filter(({ id }) => id !== excludedId)}
      contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
      renderItem={({ item }) => (
        <Card hasPadding={false}>
          <ListRow
            role="radio"
            aria-checked={item.id === selectedId}
            title={formatDate(item.startAt)}
            subtitle={joinParts([item.swimName, item.venueName])}
            numberOfLines={1}
            leading={
              item.id === selectedId ? (
                <IconTile icon="check" />
              ) : (
                <IconTile icon="calendar-blank-outline" accent="textMuted" />
              )
            }
            trailing={
              item.status === 'active' ? (
                <Badge label="Fishing now" color="primary" />
              ) : (
                <Badge
                  label={`${item.fishCount} fish`}
                  color={item.fishCount ? 'highlight' : 'textMuted'}
                />
              )
            }
            onPress={() => onSelect(item.id)}
          />
        </Card>
      )}
      onEndReached={() => setMaxCount(endedSessions.length + PAGE_SIZE)}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
