import { groupBy } from '../../domain/collections/groupBy';
import type { DependentCounts } from '../../domain/venues/describeDeletion';
import type { Swim } from '../../domain/venues/swim';
import type { Venue } from '../../domain/venues/venue';
import {
  sortByRecentUse,
  summarizeVenue,
  type SwimSummary,
  type VenueSummary,
} from '../../domain/venues/venueSummary';
import { convertPositions, type SwimPositions } from '../../domain/venues/wrapLengthChange';
import type { Database } from './Database';
import { listHotspots } from './hotspotRepository';
import { listReadings } from './readingRepository';
import { saveRow, upsertRows } from './rows';

/** Runs at start-up. The nested max() is one index seek per session; a join would visit each catch. */
const SWIM_SUMMARY_SQL = `
  SELECT swims.*,
    (SELECT count(*) FROM readings WHERE swimId = swims.id) AS readingCount,
    (SELECT count(*) FROM hotspots WHERE swimId = swims.id) AS hotspotCount,
    (SELECT count(*) FROM sessions WHERE swimId = swims.id) AS sessionCount,
    (SELECT startAt FROM sessions WHERE swimId = swims.id
     ORDER BY unixepoch(startAt) DESC LIMIT 1) AS lastSessionAt,
    (SELECT max((SELECT max(weightKg) FROM catches WHERE sessionId = sessions.id))
     FROM sessions WHERE swimId = swims.id) AS heaviestFishKg
  FROM swims`;

export function listVenues(database: Database): Venue[] {
  return database.getAllSync('SELECT * FROM venues ORDER BY name COLLATE NOCASE', []);
}

export function listVenueSummaries(database: Database): VenueSummary[] {
  const swims = database.getAllSync<SwimSummary>(SWIM_SUMMARY_SQL, []);
  const swimsByVenueId = groupBy(swims, ({ venueId }) => venueId);
  const summaries = listVenues(database).map((venue) =>
    summarizeVenue(venue, swimsByVenueId.get(venue.id) ?? []),
  );
  return sortByRecentUse(summaries);
}

export function listSwimSummaries(database: Database, venueId: string): SwimSummary[] {
  const sql = `${SWIM_SUMMARY_SQL} WHERE venueId = ? ORDER BY name COLLATE NOCASE`;
  return sortByRecentUse(database.getAllSync<SwimSummary>(sql, [venueId]));
}

/** Counts the swims whose `columnName` equals `id`, and the rows that belong to them. */
function countSwimRows(database: Database, columnName: 'id' | 'venueId', id: string) {
  const [counts] = database.getAllSync<DependentCounts>(
    `WITH swimIds AS (SELECT id FROM swims WHERE ${columnName} = ?),
       swimSessions AS (SELECT id, status FROM sessions WHERE swimId IN swimIds)
     SELECT
       (SELECT count(*) FROM swimIds) AS swimCount,
       (SELECT count(*) FROM readings WHERE swimId IN swimIds) AS readingCount,
       (SELECT count(*) FROM hotspots WHERE swimId IN swimIds) AS hotspotCount,
       (SELECT count(*) FROM swimSessions) AS sessionCount,
       (SELECT count(*) FROM swimSessions WHERE status = 'active') AS activeSessionCount,
       count(*) AS catchCount,
       count(photoPath) AS photoCount
     FROM catches WHERE sessionId IN (SELECT id FROM swimSessions)`,
    [id],
  );
  return counts;
}

export function countVenueDependents(database: Database, venueId: string): DependentCounts {
  return countSwimRows(database, 'venueId', venueId);
}

export function countSwimDependents(database: Database, swimId: string): DependentCounts {
  return { ...countSwimRows(database, 'id', swimId), swimCount: 0 };
}

export function getSwimPositions(database: Database, swimId: string): SwimPositions {
  return { readings: listReadings(database, swimId), hotspots: listHotspots(database, swimId) };
}

/** Saves `swim` and recalculates its wrap counts. `getConversionError` must have returned null. */
export function saveSwimKeepingDistances(
  database: Database,
  swim: Swim,
  oldWrapLengthM: number,
): void {
  const { readings, hotspots } = convertPositions(getSwimPositions(database, swim.id), {
    oldWrapLengthM,
    newWrapLengthM: swim.wrapLengthM,
  });
  saveRow(database, 'swims', swim);
  upsertRows(database, 'readings', readings);
  upsertRows(database, 'hotspots', hotspots);
}
