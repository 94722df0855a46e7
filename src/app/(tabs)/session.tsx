import { ActiveSessionScreen } from '../../components/session/ActiveSessionScreen';
import { IdleSessionScreen } from '../../components/session/IdleSessionScreen';
import { useActiveSession } from '../../hooks/useActiveSession';

export default function SessionRoute() {
  const session = useActiveSession();
  if (!session) return <IdleSessionScreen />;
  return <ActiveSessionScreen key={session.id} session={session} />;
}
