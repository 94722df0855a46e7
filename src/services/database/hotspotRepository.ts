import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { HotspotRecord } from '../../domain/hotspots/hotspotRecord';
import type { Database } from './Database';

export function listHotspots(database: Database, swimId: string): Hotspot[] {
  return database.getAllSync('SELECT * FROM hotspots WHERE swimId = ? ORDER BY rowid', [swimId]);
}

export function countHotspotCatches(database: Database, hotspotId: string): number {
  const [{ catchCount }] = database.getAllSync<{ catchCount: number }>(
    'SELECT count(*) AS catchCount FROM catches WHERE hotspotId = ?',
    [hotspotId],
  );
  return catchCount;
}

export function getHotspotRecord(database: Database, hotspotId: string): HotspotRecord {
  const [record] = database.getAllSync<HotspotRecord>(
    `SELECT *,
       (SELECT at FROM (
          SELECT at FROM catches WHERE hotspotId = ?1
          UNION ALL SELECT at FROM feedingEntries WHERE hotspotId = ?1
          UNION ALL SELECT at FROM rodEvents WHERE hotspotId = ?1
        ) ORDER BY unixepoch(at) DESC LIMIT 1) AS lastFishedAt
     FROM
       (SELECT count(*) AS catchCount, max(weightKg) AS maxWeightKg
        FROM catches WHERE hotspotId = ?1),
       (SELECT count(*) AS feedingCount, count(*) - count(quantityKg) AS unweighedFeedingCount,
          total(quantityKg) AS feedQuantityKg
        FROM feedingEntries WHERE hotspotId = ?1),
       (SELECT count(*) AS rodEventCount FROM rodEvents WHERE hotspotId = ?1)`,
    [hotspotId],
  );
  return record;
}
