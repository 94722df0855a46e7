import type { Venue } from '../../domain/venues/venue';
import type { Database } from './Database';

export function listVenues(database: Database): Venue[] {
  return database.getAllSync('SELECT * FROM venues ORDER BY name COLLATE NOCASE', []);
}
