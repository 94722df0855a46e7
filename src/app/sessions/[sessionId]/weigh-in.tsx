import { useLocalSearchParams } from 'expo-router';

import { WeighInForm } from '../../../components/match/WeighInForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useRouteSession } from '../../../hooks/useRouteSession';

export default function WeighInRoute() {
  const session = useRouteSession();
  const { isQuestionDue } = useLocalSearchParams<{ isQuestionDue?: string }>();
  if (!session) return <NotFoundScreen />;
  return <WeighInForm session={session} isQuestionDue={isQuestionDue === 'true'} />;
}
