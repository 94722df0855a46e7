import { useLocalSearchParams } from 'expo-router';

import { IdeaForm } from '../../components/ideas/IdeaForm';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useRetainedRow } from '../../hooks/useRetainedRow';
import { useRow } from '../../hooks/useRow';
import { findSession } from '../../services/database/sessionRepository';

/** Unlike the entries of `EntryRoute`, an idea needs no session. */
export default function IdeaEntryRoute() {
  const { entryId, sessionId } = useLocalSearchParams<{ entryId?: string; sessionId?: string }>();
  const idea = useRetainedRow(useRow('ideaEntries', entryId));
  const session = useDiaryQuery(findSession, idea ? idea.sessionId : sessionId);
  if (entryId !== undefined && !idea) return <NotFoundScreen />;
  return <IdeaForm session={session} entry={idea} />;
}
