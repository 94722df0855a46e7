import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { StoredDimension } from '../../domain/analysis/catchSelection';
import type { Database, SqlValue } from './Database';

/** The value of each dimension for a row of `filteredCatches`; '' is MISSING_VALUE. */
export const DIMENSION_SQL: Record<StoredDimension, string> = {
  id: 'id',
  session: 'sessionId',
  species: 'species',
  hour: 'substr(at, 12, 2)',
  bait: "coalesce(bait, '')",
  rig: "coalesce(rigTemplateId, rig, '')",
  hotspot: "coalesce(hotspotId, '')",
};

/** True when the recorded local date of the column `at` is in the filter's date range. */
export const IS_IN_DATE_RANGE_SQL = '(?3 IS NULL OR substr(at, 1, 10) BETWEEN ?3 AND ?4)';

// A catch recorded at another UTC offset can have a local date outside its session's dates,
// so filteredSessions also tests for catches.
const FILTERED_TABLES_SQL = `
  WITH candidateSessions AS NOT MATERIALIZED (
    SELECT * FROM sessions
    WHERE (?1 IS NULL OR swimId IN (SELECT id FROM swims WHERE venueId = ?1))
      AND (?2 IS NULL OR discipline = ?2)
  ),
  filteredCatches AS NOT MATERIALIZED (
    SELECT * FROM catches
    WHERE (coalesce(?1, ?2) IS NULL OR sessionId IN (SELECT id FROM candidateSessions))
      AND ${IS_IN_DATE_RANGE_SQL}
  ),
  filteredSessions AS (
    SELECT * FROM candidateSessions
    WHERE ?3 IS NULL
      OR (substr(startAt, 1, 10) <= ?4 AND (endAt IS NULL OR substr(endAt, 1, 10) >= ?3))
      OR id IN (SELECT sessionId FROM filteredCatches)
  )`;

/**
 * Runs `sql`, which can read the tables `filteredSessions` and `filteredCatches`.
 * The filter binds ?1 to ?4, so `parameters` start at ?5.
 */
export function queryFiltered<Row>(
  database: Database,
  { venueId, discipline, dateRange }: AnalysisFilter,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  return database.getAllSync(`${FILTERED_TABLES_SQL} ${sql}`, [
    venueId,
    discipline,
    dateRange?.firstDate ?? null,
    dateRange?.lastDate ?? null,
    ...parameters,
  ]);
}
