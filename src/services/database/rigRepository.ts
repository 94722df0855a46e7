import type { Catch } from '../../domain/catches/catch';
import type { RigComponents } from '../../domain/rigs/rigComponents';
import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import type { Discipline } from '../../domain/session/session';
import { deduplicateTexts } from '../../domain/text/normalizeText';
import type { Database } from './Database';

/** Bounds the cost of the suggestion queries in a large diary. */
const RECENT_RIG_ENTRY_COUNT = 100;

interface RigRecord {
  landedCount: number;
  lostCount: number;
  /** Null when no catch was weighed. */
  maxWeightKg: number | null;
}

interface RigCatch extends Pick<Catch, 'id' | 'at' | 'species' | 'weightKg' | 'photoPath'> {
  venueName: string;
}

/** The templates of `firstDiscipline` first; within a discipline, the last used or added first. */
export function listRigTemplates(
  database: Database,
  firstDiscipline: Discipline | null,
): RigTemplate[] {
  return database.getAllSync(
    `SELECT * FROM rigTemplates
     ORDER BY discipline IS ? DESC,
       max(unixepoch(createdAt), (
         SELECT coalesce(max(unixepoch(at)), 0) FROM rigEntries
         WHERE rigTemplateId = rigTemplates.id
       )) DESC,
       rowid`,
    [firstDiscipline],
  );
}

/** A lost fish counts for the rig entry that last precedes it on its rod, in timeline order. */
export function getRigRecord(database: Database, rigTemplateId: string): RigRecord {
  const [record] = database.getAllSync<RigRecord>(
    `SELECT count(*) AS landedCount, max(weightKg) AS maxWeightKg, (
       SELECT count(*) FROM rodEvents AS loss
       WHERE loss.type = 'lost_fish' AND ?1 = (
         SELECT rig.rigTemplateId FROM rigEntries AS rig
         WHERE rig.sessionId = loss.sessionId AND rig.rodNo = loss.rodNo
           AND (unixepoch(rig.at), rig.sequence) <= (unixepoch(loss.at), loss.sequence)
         ORDER BY unixepoch(rig.at) DESC, rig.sequence DESC LIMIT 1
       )
     ) AS lostCount
     FROM catches WHERE rigTemplateId = ?1`,
    [rigTemplateId],
  );
  return record;
}

/** The latest `maxCount` catches on the template, newest first. */
export function listRigCatches(
  database: Database,
  rigTemplateId: string,
  maxCount: number,
): RigCatch[] {
  return database.getAllSync(
    `SELECT catches.id, at, species, weightKg, photoPath, venues.name AS venueName
     FROM catches
     JOIN sessions ON sessions.id = catches.sessionId
     JOIN swims ON swims.id = sessions.swimId
     JOIN venues ON venues.id = swims.venueId
     WHERE rigTemplateId = ?
     ORDER BY unixepoch(at) DESC, sequence DESC LIMIT ?`,
    [rigTemplateId, maxCount],
  );
}

/** Omits the templates that have no catch. */
export function countCatchesByTemplateId(database: Database): Map<string, number> {
  const rows = database.getAllSync<{ rigTemplateId: string; catchCount: number }>(
    `SELECT rigTemplateId, count(*) AS catchCount FROM catches
     WHERE rigTemplateId IS NOT NULL GROUP BY rigTemplateId`,
    [],
  );
  return new Map(rows.map(({ rigTemplateId, catchCount }) => [rigTemplateId, catchCount]));
}

/** The distinct values of a component in the latest entries and the templates, newest first. */
export function listComponentValues<Name extends keyof RigComponents>(
  database: Database,
  columnName: Name,
): NonNullable<RigComponents[Name]>[] {
  const rows = database.getAllSync<{ value: NonNullable<RigComponents[Name]> }>(
    `WITH recentEntries AS (
       SELECT ${columnName} AS value, unixepoch(at) AS instant FROM rigEntries
       ORDER BY unixepoch(at) DESC LIMIT ?
     )
     SELECT value FROM (
       SELECT * FROM recentEntries
       UNION ALL SELECT ${columnName}, unixepoch(createdAt) FROM rigTemplates
     )
     WHERE value IS NOT NULL GROUP BY value ORDER BY max(instant) DESC`,
    [RECENT_RIG_ENTRY_COUNT],
  );
  return rows.map(({ value }) => value);
}

/** The names in the latest entries that have no template, newest first. */
export function listTypedRigNames(database: Database): string[] {
  const rows = database.getAllSync<{ rigName: string }>(
    `SELECT rigName FROM rigEntries WHERE rigTemplateId IS NULL
     ORDER BY unixepoch(at) DESC LIMIT ?`,
    [RECENT_RIG_ENTRY_COUNT],
  );
  return deduplicateTexts(rows.map(({ rigName }) => rigName));
}
