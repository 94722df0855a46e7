import type { Discipline, SessionWithLocation } from '../../domain/session/session';
import type { Database, SqlValue } from './Database';
import { queryRows } from './rows';

/** `clauses` is the constant SQL that follows the joins: WHERE, ORDER BY, LIMIT. */
export function querySessions(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): SessionWithLocation[] {
  return queryRows<'sessions', SessionWithLocation>(
    database,
    'sessions',
    `SELECT sessions.*, swims.name AS swimName, venues.id AS venueId, venues.name AS venueName
     FROM sessions
     JOIN swims ON swims.id = sessions.swimId
     JOIN venues ON venues.id = swims.venueId
     ${clauses}`,
    parameters,
  );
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
  const latestIdSql =
    'SELECT id FROM sessions ORDER BY unixepoch(startAt) DESC, rowid DESC LIMIT 1';
  return querySessions(database, `WHERE sessions.id = (${latestIdSql})`, []).at(0) ?? null;
}

export function getDefaultDiscipline(database: Database): Discipline {
  return findLatestSession(database)?.discipline ?? 'carp';
}
