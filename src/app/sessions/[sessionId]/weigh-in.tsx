import { useLocalSearchParams } from 'expo-router';

import { WeighInForm } from '../../../components/match/WeighInForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { findSession } from '../../../services/database/sessionRepository';

export default function WeighInRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useDiaryQuery(findSession, sessionId);
  return session ? <WeighInForm session={session} /> : <NotFoundScreen />;
}
