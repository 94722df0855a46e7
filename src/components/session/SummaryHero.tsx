import { DISCIPLINE_LABELS } from '../../data/labels';
import { formatSessionTimes } from '../../domain/session/formatSessionTimes';
import type { SessionTotals } from '../../domain/session/getSessionTotals';
import { getSessionDurationMs, type SessionWithLocation } from '../../domain/session/session';
import { formatDuration } from '../../domain/time/formatDuration';
import { MS_PER_MINUTE } from '../../domain/time/timestamp';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useSetting } from '../../hooks/useSetting';
import { Text } from '../ui/Text';
import { createSessionStats } from './createSessionStats';
import { HeroCard } from './HeroCard';

interface SummaryHeroProps {
  session: SessionWithLocation;
  totals: SessionTotals;
}

export function SummaryHero({ session, totals }: SummaryHeroProps) {
  const weightUnit = useSetting('weightUnit');
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  return (
    <HeroCard
      session={session}
      stats={createSessionStats(totals, weightUnit)}
      accessory={
        <Text variant="label" color="textMuted">
          {DISCIPLINE_LABELS[session.discipline]}
        </Text>
      }
    >
      <Text variant="value">{formatDuration(getSessionDurationMs(session, nowMs))}</Text>
      <Text variant="secondary" color="textMuted">
        {formatSessionTimes(session)}
      </Text>
    </HeroCard>
  );
}
