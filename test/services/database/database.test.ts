import { TABLE_NAMES, TABLE_SCHEMAS } from '../../../src/domain/diary/diary';
import { getTimeline, saveEntry } from '../../../src/services/database/entryRepository';
import { migrateDatabase } from '../../../src/services/database/migrateDatabase';
import { deleteRow, findRow, saveRow } from '../../../src/services/database/rows';
import { runInTransaction } from '../../../src/services/database/runInTransaction';
import { getSettings, saveSettings } from '../../../src/services/database/settingsRepository';
import { listRecentValues } from '../../../src/services/database/suggestionRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import { addEntry, addHotspot, addSession, addSwim, addVenue } from '../../support/factories';
import { listRows } from '../../support/listRows';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('migrateDatabase', () => {
  it.each(TABLE_NAMES)('gives %s one column per schema field', (tableName) => {
    const columns = database.getAllSync('SELECT name FROM pragma_table_info(?)', [tableName]);
    expect(columns.map(({ name }) => name).sort()).toEqual(
      Object.keys(TABLE_SCHEMAS[tableName].fields).sort(),
    );
  });

  it('keeps the rows of a migrated database', () => {
    const venue = addVenue(database);
    migrateDatabase(database);
    expect(listRows(database, 'venues')).toEqual([venue]);
  });

  it('refuses a newer user_version', () => {
    database.execSync('PRAGMA user_version = 3');
    expect(() => migrateDatabase(database)).toThrow(
      'Unsupported user_version 3; expected at most 1',
    );
  });
});

describe('constraints', () => {
  it('refuses a second active session', () => {
    addSession(database);
    expect(() => addSession(database)).toThrow('UNIQUE constraint failed');
  });

  it('sets hotspotId to null when the hotspot is deleted', () => {
    const hotspot = addHotspot(database);
    const { id } = addEntry(database, 'catch', { hotspotId: hotspot.id });
    deleteRow(database, 'hotspots', hotspot.id);
    expect(findRow(database, 'catches', id).hotspotId).toBeNull();
  });

  it('cascades a venue delete to its entries', () => {
    addEntry(database, 'catch');
    deleteRow(database, 'venues', listRows(database, 'venues')[0].id);
    expect(listRows(database, 'catches')).toEqual([]);
  });
});

describe('saveRow', () => {
  it('keeps the children of an updated row', () => {
    const venue = addVenue(database);
    const swim = addSwim(database, { venueId: venue.id });
    saveRow(database, 'venues', { ...venue, name: 'South Lake' });
    expect(listRows(database, 'swims')).toEqual([swim]);
  });

  it('stores SQL syntax as text', () => {
    const name = `O'Neill's"); DROP TABLE venues; --`;
    expect(findRow(database, 'venues', addVenue(database, { name }).id).name).toBe(name);
  });

  it('round-trips booleans', () => {
    const { id } = addEntry(database, 'catch', { released: false, isTallied: true });
    expect(findRow(database, 'catches', id)).toMatchObject({ released: false, isTallied: true });
  });

  it('refuses a value outside its range', () => {
    expect(() => addSwim(database, { wrapLengthM: 11 })).toThrow('wrapLengthM');
  });
});

describe('runInTransaction', () => {
  it('rolls back and throws the first error on a full disk', () => {
    database.execSync('PRAGMA max_page_count = 1');
    const addVenues = () =>
      Array.from({ length: 20 }, () => addVenue(database, { notes: 'x'.repeat(2000) }));
    expect(() => runInTransaction(database, addVenues)).toThrow('database or disk is full');
    expect(listRows(database, 'venues')).toEqual([]);
  });
});

describe('entries', () => {
  let sessionId;
  const listKinds = () => getTimeline(database, sessionId).map(({ kind }) => kind);

  beforeEach(() => {
    sessionId = addSession(database).id;
  });

  it('orders a timeline by instant, not by timestamp text', () => {
    addEntry(database, 'idea', { sessionId, at: '2027-10-31T02:10:00+01:00' });
    addEntry(database, 'catch', { sessionId, at: '2027-10-31T02:50:00+02:00' });
    expect(listKinds()).toEqual(['catch', 'idea']);
  });

  it('orders simultaneous entries by insertion, across tables', () => {
    for (const kind of ['rod', 'catch', 'feeding']) addEntry(database, kind, { sessionId });
    expect(listKinds()).toEqual(['rod', 'catch', 'feeding']);
  });

  it('keeps the position of an edited entry', () => {
    const idea = addEntry(database, 'idea', { sessionId });
    addEntry(database, 'catch', { sessionId });
    saveEntry(database, 'idea', { ...idea, text: 'Edited' });
    expect(listKinds()).toEqual(['idea', 'catch']);
  });

  it('lists recent values once each, most recent first', () => {
    for (const bait of ['boilie', 'Corn', 'Boilie'])
      addEntry(database, 'bait', { sessionId, bait });
    expect(listRecentValues(database, 'bait', 'bait')).toEqual(['Boilie', 'Corn']);
  });
});

describe('settings', () => {
  it('has defaults in a new database', () => {
    expect(getSettings(database)).toMatchObject({
      weightUnit: 'kg',
      lengthUnit: 'm',
      defaultWrapM: 3.6,
    });
  });

  it('keeps other settings when one is saved', () => {
    saveSettings(database, { weightUnit: 'lb' });
    saveSettings(database, { isLeftHanded: true });
    expect(getSettings(database)).toMatchObject({ weightUnit: 'lb', isLeftHanded: true });
  });
});
