import type { Catch } from '../../domain/catches/catch';
import type { Database } from './Database';
import { findRow } from './rows';

/** The unvalidated values of a Catch form: even a required field can be null. */
export type CatchDraft = Catch;

/** `sequence` is 0 until a catch has been saved. */
export function isDraftOfEdit(draft: CatchDraft): boolean {
  return draft.sequence > 0;
}

export function saveCatchDraft(database: Database, { photoPath, ...values }: CatchDraft): void {
  database.runSync(
    `INSERT INTO catchDrafts (sessionId, photoPath, valuesJson) VALUES (?, ?, ?)
     ON CONFLICT (sessionId) DO UPDATE
     SET photoPath = excluded.photoPath, valuesJson = excluded.valuesJson`,
    [values.sessionId, photoPath, JSON.stringify(values)],
  );
}

/** Throws when `sessionId` has no draft, as happens once its form has been discarded. */
export function setCatchDraftPhoto(database: Database, sessionId: string, photoPath: string): void {
  const draft = findSessionDraft(database, sessionId);
  if (!draft) throw new Error(`No catch draft for sessionId ${sessionId}`);
  saveCatchDraft(database, { ...draft, photoPath });
}

export function deleteCatchDraft(database: Database, sessionId: string): void {
  database.runSync('DELETE FROM catchDrafts WHERE sessionId = ?', [sessionId]);
}

/** Oldest first. Foreign keys do not reach into `valuesJson`, so its references are checked here. */
export function listCatchDrafts(database: Database): CatchDraft[] {
  const rows = database.getAllSync<{ photoPath: string | null; valuesJson: string }>(
    'SELECT photoPath, valuesJson FROM catchDrafts ORDER BY rowid',
    [],
  );
  return rows.map(({ photoPath, valuesJson }) => {
    const values: Omit<CatchDraft, 'photoPath'> = JSON.parse(valuesJson);
    return {
      ...values,
      photoPath,
      hotspotId: findRow(database, 'hotspots', values.hotspotId)?.id ?? null,
      rigTemplateId: findRow(database, 'rigTemplates', values.rigTemplateId)?.id ?? null,
    };
  });
}

function findSessionDraft(database: Database, sessionId: string): CatchDraft | undefined {
  return listCatchDrafts(database).find((draft) => draft.sessionId === sessionId);
}

/** The draft of an edit of `catchId`, or of a new catch in `sessionId` when `catchId` is null. */
export function findCatchDraft(
  database: Database,
  sessionId: string,
  catchId: string | null,
): CatchDraft | null {
  const draft = findSessionDraft(database, sessionId);
  if (!draft) return null;
  const editedCatchId = isDraftOfEdit(draft) ? draft.id : null;
  return editedCatchId === catchId ? draft : null;
}

/** The photo paths of the catches and the draft of `sessionId`. */
export function listSessionPhotoPaths(database: Database, sessionId: string): string[] {
  const rows = database.getAllSync<{ photoPath: string }>(
    `SELECT photoPath FROM catches WHERE sessionId = ?1 AND photoPath IS NOT NULL
     UNION ALL
     SELECT photoPath FROM catchDrafts WHERE sessionId = ?1 AND photoPath IS NOT NULL`,
    [sessionId],
  );
  return rows.map(({ photoPath }) => photoPath);
}
