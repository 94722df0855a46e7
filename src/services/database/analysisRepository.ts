import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { StoredDimension } from '../../domain/analysis/catchSelection';
import type { HotspotWithLocation } from '../../domain/analysis/categories';
import type { ValueTotal } from '../../domain/analysis/groupTotals';
import type { SessionObservations } from '../../domain/analysis/pressureSamples';
import type { Session } from '../../domain/session/session';
import type { Database } from './Database';
import { DIMENSION_SQL, IS_IN_DATE_RANGE_SQL, queryFiltered } from './queryFiltered';

export type SessionInterval = Pick<Session, 'id' | 'startAt' | 'endAt'>;

export function hasSeveralDisciplines(database: Database): boolean {
  return database.getAllSync('SELECT DISTINCT discipline FROM sessions LIMIT 2', []).length > 1;
}

export function hasCatches(database: Database, filter: AnalysisFilter): boolean {
  return queryFiltered(database, filter, 'SELECT 1 FROM filteredCatches LIMIT 1').length > 0;
}

export function listSessionIntervals(
  database: Database,
  filter: AnalysisFilter,
): SessionInterval[] {
  return queryFiltered(database, filter, 'SELECT id, startAt, endAt FROM filteredSessions');
}

export function listLatestSessionIds(
  database: Database,
  filter: AnalysisFilter,
  maxCount: number,
): string[] {
  const sql = 'SELECT id FROM filteredSessions ORDER BY unixepoch(startAt) DESC LIMIT ?5';
  return queryFiltered<{ id: string }>(database, filter, sql, [maxCount]).map(({ id }) => id);
}

export function countCatchesByValue(
  database: Database,
  filter: AnalysisFilter,
  dimension: StoredDimension,
): { value: string; fishCount: number }[] {
  return queryFiltered(
    database,
    filter,
    `SELECT ${DIMENSION_SQL[dimension]} AS value, count(*) AS fishCount
     FROM filteredCatches GROUP BY value ORDER BY value`,
  );
}

/** A lost fish counts for the latest rig entry of its rod that precedes it in the timeline. */
export function countLostFishByRig(database: Database, filter: AnalysisFilter): ValueTotal[] {
  return queryFiltered(
    database,
    filter,
    `SELECT count(*) AS lostCount, coalesce((
       SELECT coalesce(rigTemplateId, rigName) FROM rigEntries
       WHERE sessionId = loss.sessionId AND rodNo = loss.rodNo
         AND (unixepoch(at), sequence) < (unixepoch(loss.at), loss.sequence)
       ORDER BY unixepoch(at) DESC, sequence DESC LIMIT 1
     ), '') AS value
     FROM rodEvents AS loss
     WHERE type = 'lost_fish' AND sessionId IN (SELECT id FROM filteredSessions)
       AND ${IS_IN_DATE_RANGE_SQL}
     GROUP BY value ORDER BY value`,
  );
}

/** Oldest first. The entries arrive as JSON, which is faster to decode than a row for each. */
export function listSessionObservations(
  database: Database,
  filter: AnalysisFilter,
): SessionObservations[] {
  type Row = SessionInterval & { readingsJson: string; catchesJson: string };
  return queryFiltered<Row>(
    database,
    filter,
    `SELECT id, startAt, endAt,
       (SELECT json_group_array(
          json_object('id', id, 'instantMs', unixepoch(at) * 1000, 'pressureHpa', pressureHpa)
          ORDER BY unixepoch(at), sequence)
        FROM weatherEntries WHERE sessionId = session.id AND pressureHpa IS NOT NULL) AS readingsJson,
       (SELECT json_group_array(json_object('id', id, 'instantMs', unixepoch(at) * 1000))
        FROM catches WHERE sessionId = session.id AND ${IS_IN_DATE_RANGE_SQL}) AS catchesJson
     FROM filteredSessions AS session ORDER BY unixepoch(startAt)`,
  ).map(({ id, startAt, endAt, readingsJson, catchesJson }) => ({
    id,
    startAt,
    endAt,
    pressureReadings: JSON.parse(readingsJson),
    catches: JSON.parse(catchesJson),
  }));
}

export function listHotspotsWithLocation(database: Database): HotspotWithLocation[] {
  return database.getAllSync(
    `SELECT hotspots.*, swims.name AS swimName, swims.wrapLengthM, venues.name AS venueName
     FROM hotspots
     JOIN swims ON swims.id = hotspots.swimId
     JOIN venues ON venues.id = swims.venueId`,
    [],
  );
}
