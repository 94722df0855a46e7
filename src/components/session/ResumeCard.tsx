import { formatClockTime } from '../../domain/time/formatTime';
import { MS_PER_MINUTE } from '../../domain/time/timestamp';
import { openSessionTab } from '../../hooks/openSessionTab';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useServices } from '../../hooks/useServices';
import { useTryWriteDiary } from '../../hooks/useTryWriteDiary';
import { findResumableSession, resumeSession } from '../../services/database/sessionLifecycle';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Offers the resumable session, if there is one and `sessionId` is omitted or names it. */
export function ResumeCard({ sessionId }: { sessionId?: string }) {
  const { createId } = useServices();
  const tryWriteDiary = useTryWriteDiary();
  const session = useDiaryQuery(findResumableSession, useCurrentTimeMs(MS_PER_MINUTE));
  if (!session?.endAt || (sessionId !== undefined && sessionId !== session.id)) return null;
  return (
    <Card hasPadding={false}>
      <ListRow
        title="Still fishing?"
        subtitle={`Ended ${formatClockTime(session.endAt)} · ${session.swimName}`}
        numberOfLines={2}
        leading={<IconTile icon="timer-play-outline" />}
        trailing={
          <Button
            label="Resume"
            aria-label="Resume session"
            variant="secondary"
            isCompact
            onPress={() => {
              const isResumed = tryWriteDiary((database) =>
                resumeSession(database, session.id, createId),
              );
              if (isResumed) openSessionTab();
            }}
          />
        }
      />
    </Card>
  );
}
