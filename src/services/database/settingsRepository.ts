import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings/settings';
import type { Database } from './Database';

/** A setting without a row has its default value. */
export function getSettings(database: Database): Settings {
  const rows = database.getAllSync<{ name: string; valueJson: string }>(
    'SELECT name, valueJson FROM settings',
    [],
  );
  const storedEntries = rows.map(({ name, valueJson }) => [name, JSON.parse(valueJson)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export function saveSettings(database: Database, changes: Partial<Settings>): void {
  settingsSchema.validateSync(changes);
  for (const [name, value] of Object.entries(changes)) {
    database.runSync(
      `INSERT INTO settings (name, valueJson) VALUES (?, ?)
       ON CONFLICT (name) DO UPDATE SET valueJson = excluded.valueJson`,
      [name, JSON.stringify(value)],
    );
  }
}
