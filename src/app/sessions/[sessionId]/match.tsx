import { MatchForm } from '../../../components/match/MatchForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRouteSession } from '../../../hooks/useRouteSession';

export default function MatchRoute() {
  const session = useRouteSession();
  return session ? <MatchForm session={session} /> : <NotFoundScreen />;
}
