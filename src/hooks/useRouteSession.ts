import { useLocalSearchParams } from 'expo-router';

import type { SessionWithLocation } from '../domain/session/session';
import { findSession } from '../services/database/sessionRepository';
import { useDiaryQuery } from './useDiaryQuery';
import { useRetainedRow } from './useRetainedRow';

/** The session that the route's `sessionId` parameter names, or null when it names none. */
export function useRouteSession(): SessionWithLocation | null {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return useRetainedRow(useDiaryQuery(findSession, sessionId));
}
