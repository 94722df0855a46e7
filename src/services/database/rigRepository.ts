import type { Catch } from '../../domain/catches/catch';
import type { RigTemplate } from '../../domain/rigs/rigTemplate';
import type { Discipline } from '../../domain/session/session';
import type { Database } from './Database';

export interface RigRecord {
  landedCount: number;
  lostCount: number;
  /** Null when no catch was weighed. */
  maxWeightKg: number | null;
}

export interface RigCatch extends Pick<Catch, 'id' | 'at' | 'species' | 'weightKg' | 'photoPath'> {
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

/** The latest `limit` catches on the template, newest first. */
export function listRigCatches(
  database: Database,
  rigTemplateId: string,
  limit: number,
): RigCatch[] {
  return database.getAllSync(
    `SELECT catches.id, at, species, weightKg, photoPath, venues.name AS venueName
     FROM catches
     JOIN sessions ON sessions.id = catches.sessionId
     JOIN swims ON swims.id = sessions.swimId
     JOIN venues ON venues.id = swims.venueId
     WHERE rigTemplateId = ?
     ORDER BY unixepoch(at) DESC, sequence DESC LIMIT ?`,
    [rigTemplateId, limit],
  );
}
