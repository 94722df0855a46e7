import type { Hotspot } from '../../domain/hotspots/hotspot';
import type { Database } from './Database';

export function listHotspots(database: Database, swimId: string): Hotspot[] {
  return database.getAllSync('SELECT * FROM hotspots WHERE swimId = ? ORDER BY rowid', [swimId]);
}
