import { SessionDetailScreen } from '../../../components/session/SessionDetailScreen';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRouteSession } from '../../../hooks/useRouteSession';

export default function SessionDetailRoute() {
  const session = useRouteSession();
  return session ? <SessionDetailScreen session={session} /> : <NotFoundScreen />;
}
