import { router } from 'expo-router';
import { useState } from 'react';

import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { formatDateRange } from '../../domain/time/formatDateRange';
import { formatDate } from '../../domain/time/formatTime';
import { openCatchList } from '../../hooks/openCatchList';
import type { SessionCount } from '../../services/analysis/getOverview';
import { ColumnChart } from '../charts/ColumnChart';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { ChartCard } from './ChartCard';

const TITLE = 'Catches per session';
const SESSIONS_PER_PAGE = 12;

interface SessionsCardProps {
  /** Oldest first; not empty. */
  sessionCounts: readonly SessionCount[];
  filter: AnalysisFilter;
}

/** Shows one page of sessions at a time, starting with the latest. */
export function SessionsCard({ sessionCounts, filter }: SessionsCardProps) {
  const [requestedOffset, setRequestedOffset] = useState(0);
  const maxOffset = Math.max(0, sessionCounts.length - SESSIONS_PER_PAGE);
  const offset = Math.min(requestedOffset, maxOffset);
  const startIndex = maxOffset - offset;
  const sessions = sessionCounts.slice(startIndex, startIndex + SESSIONS_PER_PAGE);

  function openSession({ id, startAt, fishCount }: SessionCount) {
    if (fishCount === 0) router.navigate(`/sessions/${id}`);
    else
      openCatchList(`Session of ${formatDate(startAt)}`, filter, {
        dimension: 'session',
        values: [id],
      });
  }

  const pageButtons = (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label="Earlier sessions"
        disabled={offset === maxOffset}
        onPress={() => setRequestedOffset(offset + SESSIONS_PER_PAGE)}
      />
      <IconButton
        icon="chevron-right"
        label="Later sessions"
        disabled={offset === 0}
        onPress={() => setRequestedOffset(Math.max(0, offset - SESSIONS_PER_PAGE))}
      />
    </Row>
  );

  return (
    <ChartCard
      title={TITLE}
      subtitle={formatDateRange(sessions[0].startAt, sessions[sessions.length - 1].startAt)}
      action={maxOffset > 0 && pageButtons}
    >
      <ColumnChart
        title={TITLE}
        columns={sessions.map(({ startAt, fishCount }) => ({
          axisLabel: formatDate(startAt, startAt),
          description: formatDate(startAt),
          count: fishCount,
        }))}
        onColumnPress={(index) => openSession(sessions[index])}
      />
    </ChartCard>
  );
}
