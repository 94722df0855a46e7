import type { Timeline } from '../../domain/entries/timeline';
import { getSessionTotals } from '../../domain/session/getSessionTotals';
import type { SessionWithLocation } from '../../domain/session/session';
import { formatHoursMinutesSeconds } from '../../domain/time/formatDuration';
import { getInstantMs } from '../../domain/time/timestamp';
import { getLatestPressure } from '../../domain/weather/pressureTrend';
import { useSetting } from '../../hooks/useSetting';
import { createSessionStats } from './createSessionStats';
import { DisciplineSwitch } from './DisciplineSwitch';
import { ElapsedTime } from './ElapsedTime';
import { HeroCard } from './HeroCard';

interface TimerHeroProps {
  session: SessionWithLocation;
  timeline: Timeline;
  isCompact: boolean;
}

export function TimerHero({ session, timeline, isCompact }: TimerHeroProps) {
  const weightUnit = useSetting('weightUnit');
  const totals = getSessionTotals(session, timeline);
  return (
    <HeroCard
      session={session}
      stats={createSessionStats(totals, weightUnit, getLatestPressure(timeline))}
      accessory={<DisciplineSwitch session={session} />}
    >
      <ElapsedTime
        role="timer"
        startMs={getInstantMs(session.startAt)}
        formatElapsed={formatHoursMinutesSeconds}
        variant={isCompact ? 'value' : 'timer'}
        maxFontSizeMultiplier={1.2}
      />
    </HeroCard>
  );
}
