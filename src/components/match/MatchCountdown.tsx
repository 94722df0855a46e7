import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMatchProgress } from '../../domain/match/getMatchProgress';
import type { Match } from '../../domain/match/match';
import type { Session } from '../../domain/session/session';
import { formatDuration, formatHoursMinutesSeconds } from '../../domain/time/formatDuration';
import { formatClockTime } from '../../domain/time/formatTime';
import { getInstantMs } from '../../domain/time/timestamp';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { Row } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface MatchCountdownProps {
  session: Session;
  match: Match;
  /** Shown below the progress bar while the match is running. */
  runningHint: string | null;
  /** Shown beside the time; a tick does not re-render it. */
  children: ReactNode;
}

export function MatchCountdown({ session, match, runningHint, children }: MatchCountdownProps) {
  const nowMs = useCurrentTimeMs();
  const { phase, remainingMs, elapsedFraction } = getMatchProgress(match, session, nowMs);
  const durationMs = getInstantMs(match.endAt) - getInstantMs(match.startAt);
  const captionsByPhase = {
    pending: `Match starts ${formatClockTime(match.startAt)}`,
    running: 'Match time left',
    finished: `${formatDuration(durationMs)} match`,
  };
  return (
    <>
      <Row>
        <View accessible style={styles.time}>
          <Text variant="stat" color={phase === 'running' ? 'primary' : 'text'}>
            {phase === 'finished' ? 'All out' : formatHoursMinutesSeconds(remainingMs)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {captionsByPhase[phase]}
          </Text>
        </View>
        {children}
      </Row>
      {session.status === 'active' && <ProgressBar fraction={elapsedFraction} />}
      {phase === 'running' && runningHint !== null && (
        <Text variant="secondary">{runningHint}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexShrink: 1 } });
