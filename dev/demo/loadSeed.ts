import { TABLE_NAMES } from '../../src/domain/diary/diary';
import type { Database } from '../../src/services/database/Database';
import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import { upsertRows } from '../../src/services/database/rows';
import { runInTransaction } from '../../src/services/database/runInTransaction';
import { saveSettings } from '../../src/services/database/settingsRepository';
import type { FileStore } from '../../src/services/FileStore';
import type { DiarySeed } from './DiarySeed';

export async function loadSeed(
  database: Database,
  fileStore: FileStore,
  { diary = {}, settings = {}, photos = {} }: DiarySeed,
): Promise<void> {
  migrateDatabase(database);
  runInTransaction(database, () => {
    for (const tableName of TABLE_NAMES) upsertRows(database, tableName, diary[tableName] ?? []);
    saveSettings(database, settings);
  });
  const photoDirectoryUri = `${fileStore.documentDirectoryUri}photos/`;
  await fileStore.createDirectory(photoDirectoryUri);
  for (const [photoPath, svg] of Object.entries(photos))
    await fileStore.appendText(photoDirectoryUri + photoPath, svg);
}
