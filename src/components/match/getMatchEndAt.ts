import type { Match } from '../../domain/match/match';
import type { Session } from '../../domain/session/session';
import { getInstantMs, type Timestamp } from '../../domain/time/timestamp';
import type { Clock } from '../../services/Clock';

/**
 * The end time to display. In an active session it has the device's UTC offset at that instant,
 * which differs from the start's offset when the match spans a daylight saving transition.
 */
export function getMatchEndAt(match: Match, session: Session, clock: Clock): Timestamp {
  return session.status === 'active' ? clock.getTimestamp(getInstantMs(match.endAt)) : match.endAt;
}
