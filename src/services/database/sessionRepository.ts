import type { Discipline, SessionWithLocation } from '../../domain/session/session';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Database, SqlValue } from './Database';
import { queryRows } from './rows';

const LOCATED_SESSION_COLUMNS =
  'sessions.*, swims.name AS swimName, venues.id AS venueId, venues.name AS venueName';
const LOCATED_SESSION_TABLES = `sessions
  JOIN swims ON swims.id = sessions.swimId
  JOIN venues ON venues.id = swims.venueId`;
const LATEST_FIRST = 'ORDER BY unixepoch(startAt) DESC, sessions.rowid DESC';

export interface SessionOverview extends SessionWithLocation {
  endAt: Timestamp;
  fishCount: number;
  weighedFishKg: number;
  /** The photo of the heaviest photographed fish. */
  bestPhotoPath: string | null;
}

export interface SwimChoice {
  id: string;
  name: string;
  venueName: string;
  /** Null for a swim without sessions. */
  lastStartAt: Timestamp | null;
}

/** `clauses` is the constant SQL that follows the joins: WHERE, ORDER BY, LIMIT. */
export function querySessions(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): SessionWithLocation[] {
  const sql = `SELECT ${LOCATED_SESSION_COLUMNS} FROM ${LOCATED_SESSION_TABLES} ${clauses}`;
  return queryRows<'sessions', SessionWithLocation>(database, 'sessions', sql, parameters);
}

export function findSession(
  database: Database,
  sessionId: string | null | undefined,
): SessionWithLocation | null {
  return querySessions(database, 'WHERE sessions.id = ?', [sessionId ?? null]).at(0) ?? null;
}

export function findActiveSession(database: Database): SessionWithLocation | null {
  return querySessions(database, "WHERE sessions.status = 'active'", []).at(0) ?? null;
}

/** The session with the latest start, active or ended. */
export function findLatestSession(database: Database): SessionWithLocation | null {
  const latestIdSql = `SELECT id FROM sessions ${LATEST_FIRST} LIMIT 1`;
  return querySessions(database, `WHERE sessions.id = (${latestIdSql})`, []).at(0) ?? null;
}

export function getDefaultDiscipline(database: Database): Discipline {
  return findLatestSession(database)?.discipline ?? 'carp';
}

/** The latest `maxCount` ended sessions, latest first. */
export function listEndedSessions(database: Database, maxCount: number): SessionOverview[] {
  return queryRows<'sessions', SessionOverview>(
    database,
    'sessions',
    `SELECT ${LOCATED_SESSION_COLUMNS},
       (SELECT count(*) FROM catches WHERE sessionId = sessions.id) AS fishCount,
       (SELECT total(weightKg) FROM catches WHERE sessionId = sessions.id) AS weighedFishKg,
       (SELECT photoPath FROM catches WHERE sessionId = sessions.id AND photoPath IS NOT NULL
        ORDER BY weightKg DESC LIMIT 1) AS bestPhotoPath
     FROM ${LOCATED_SESSION_TABLES}
     WHERE sessions.id IN (SELECT id FROM sessions WHERE status = 'ended' ${LATEST_FIRST} LIMIT ?)
     ${LATEST_FIRST}`,
    [maxCount],
  );
}

/** Every swim: the most recently fished first, then those without sessions, newest first. */
export function listSwimChoices(database: Database): SwimChoice[] {
  return database.getAllSync(
    `SELECT swims.id, swims.name, venues.name AS venueName,
       (SELECT startAt FROM sessions WHERE swimId = swims.id ${LATEST_FIRST} LIMIT 1) AS lastStartAt
     FROM swims JOIN venues ON venues.id = swims.venueId
     ORDER BY unixepoch(lastStartAt) DESC NULLS LAST, swims.rowid DESC`,
    [],
  );
}
