import type { Database } from './Database';

/** The photo paths of all catches and catch drafts. */
export function listReferencedPhotoPaths(database: Database): string[] {
  return database
    .getAllSync<{ photoPath: string }>(
      `SELECT photoPath FROM catches WHERE photoPath IS NOT NULL
       UNION ALL
       SELECT photoPath FROM catchDrafts WHERE photoPath IS NOT NULL`,
      [],
    )
    .map(({ photoPath }) => photoPath);
}
