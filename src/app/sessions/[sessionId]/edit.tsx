import { EditSessionForm } from '../../../components/session/EditSessionForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRouteSession } from '../../../hooks/useRouteSession';

export default function EditSessionRoute() {
  const session = useRouteSession();
  return session ? <EditSessionForm session={session} /> : <NotFoundScreen />;
}
