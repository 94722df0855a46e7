import { EMPTY_FILTER, type AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { summarizeSession, type SessionSummary } from '../../domain/analysis/summarizeSession';
import type { SessionWithLocation } from '../../domain/session/session';
import { listLatestSessionIds } from '../database/analysisRepository';
import type { Database } from '../database/Database';
import { getTimeline } from '../database/entryRepository';
import { listHotspots } from '../database/hotspotRepository';
import { findSession } from '../database/sessionRepository';

export type SessionPair = { leftId: string; rightId: string };

export interface ComparedSession extends SessionSummary {
  session: SessionWithLocation;
}

function findLatestPair(database: Database, filter: AnalysisFilter): SessionPair | null {
  const sessionIds = listLatestSessionIds(database, filter, 2);
  return sessionIds.length === 2 ? { leftId: sessionIds[1], rightId: sessionIds[0] } : null;
}

/** The latest two sessions within `filter` or, when it has fewer, within the whole diary. */
export function findDefaultSessionPair(
  database: Database,
  filter: AnalysisFilter,
): SessionPair | null {
  return findLatestPair(database, filter) ?? findLatestPair(database, EMPTY_FILTER);
}

export function findComparedSession(database: Database, sessionId: string): ComparedSession | null {
  const session = findSession(database, sessionId);
  if (!session) return null;
  const timeline = getTimeline(database, sessionId);
  return {
    session,
    ...summarizeSession(session, timeline, listHotspots(database, session.swimId)),
  };
}
