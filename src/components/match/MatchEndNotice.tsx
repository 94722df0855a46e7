import type { Match } from '../../domain/match/match';
import type { Session } from '../../domain/session/session';
import { formatDayAndTime } from '../../domain/time/formatTime';
import { getInstantMs } from '../../domain/time/timestamp';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../ui/Notice';

export function MatchEndNotice({ match, session }: { match: Match; session: Session }) {
  const { clock } = useServices();
  const now = useCurrentTimestamp();
  // match.endAt has the UTC offset of the start, which a daylight saving transition can change.
  const endAt =
    session.status === 'active' ? clock.getTimestamp(getInstantMs(match.endAt)) : match.endAt;
  const message = `All out: ${formatDayAndTime(endAt, now)}`;
  return <Notice icon="flag-checkered" message={message} />;
}
