import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { StoredSelection } from '../../domain/analysis/catchSelection';
import { SPECIES, type Catch } from '../../domain/catches/catch';
import type { Database } from './Database';
import { DIMENSION_SQL, queryFiltered } from './queryFiltered';

export interface ListedCatch extends Pick<
  Catch,
  'id' | 'sessionId' | 'at' | 'species' | 'weightKg' | 'bait' | 'photoPath'
> {
  swimName: string;
  venueName: string;
}

export type WeighedCatch = ListedCatch & { weightKg: number };

const ORDER_SQL = {
  latest: 'unixepoch(at) DESC, sequence DESC',
  // Of two equal weights, the earlier catch holds the record.
  heaviest: 'weightKg DESC, unixepoch(at), sequence',
};
type CatchOrder = keyof typeof ORDER_SQL;

/** `idsSql` is a query for the ids of the catches to list. */
function getListSql(idsSql: string, order: CatchOrder): string {
  return `SELECT catches.id, sessionId, at, species, weightKg, bait, photoPath,
      swims.name AS swimName, venues.name AS venueName
    FROM catches
    JOIN sessions ON sessions.id = catches.sessionId
    JOIN swims ON swims.id = sessions.swimId
    JOIN venues ON venues.id = swims.venueId
    WHERE catches.id IN (${idsSql}) ORDER BY ${ORDER_SQL[order]}`;
}

function getSelectionSql({ dimension }: StoredSelection): string {
  return `filteredCatches WHERE ${DIMENSION_SQL[dimension]} IN (SELECT value FROM json_each(?5))`;
}

export function listSelectedCatches(
  database: Database,
  filter: AnalysisFilter,
  selection: StoredSelection,
  order: CatchOrder,
  maxCount: number,
): ListedCatch[] {
  const idsSql = `SELECT id FROM ${getSelectionSql(selection)} ORDER BY ${ORDER_SQL[order]} LIMIT ?6`;
  const parameters = [JSON.stringify(selection.values), maxCount];
  return queryFiltered(database, filter, getListSql(idsSql, order), parameters);
}

interface SelectionTotals {
  fishCount: number;
  /** Null when no selected fish was weighed. */
  heaviestWeightKg: number | null;
  averageWeightKg: number | null;
}

export function getSelectionTotals(
  database: Database,
  filter: AnalysisFilter,
  selection: StoredSelection,
): SelectionTotals {
  return queryFiltered<SelectionTotals>(
    database,
    filter,
    `SELECT count(*) AS fishCount, max(weightKg) AS heaviestWeightKg, avg(weightKg) AS averageWeightKg
     FROM ${getSelectionSql(selection)}`,
    [JSON.stringify(selection.values)],
  )[0];
}

export function countWeighedCatches(database: Database, filter: AnalysisFilter): number {
  const sql = 'SELECT count(weightKg) AS fishCount FROM filteredCatches';
  return queryFiltered<{ fishCount: number }>(database, filter, sql)[0].fishCount;
}

/** The heaviest catch of each species that has a weighed one, heaviest first. */
export function listSpeciesRecords(database: Database, filter: AnalysisFilter): WeighedCatch[] {
  const idsSql = `SELECT (
      SELECT id FROM filteredCatches WHERE species = speciesList.value AND weightKg > 0
      ORDER BY ${ORDER_SQL.heaviest} LIMIT 1
    ) FROM json_each(?5) AS speciesList`;
  return queryFiltered(database, filter, getListSql(idsSql, 'heaviest'), [JSON.stringify(SPECIES)]);
}
