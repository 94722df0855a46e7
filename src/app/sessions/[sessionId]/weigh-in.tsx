import { WeighInForm } from '../../../components/match/WeighInForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRouteSession } from '../../../hooks/useRouteSession';

export default function WeighInRoute() {
  const session = useRouteSession();
  return session ? <WeighInForm session={session} /> : <NotFoundScreen />;
}
