import { useLocalSearchParams } from 'expo-router';

import { MatchForm } from '../../../components/match/MatchForm';
import { NotFoundScreen } from '../../../components/shell/NotFoundScreen';
import { useDiaryQuery } from '../../../hooks/useDiaryQuery';
import { findSession } from '../../../services/database/sessionRepository';

export default function MatchRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useDiaryQuery(findSession, sessionId);
  return session ? <MatchForm session={session} /> : <NotFoundScreen />;
}
