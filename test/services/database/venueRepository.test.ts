import {
  countSwimDependents,
  listSwimSummaries,
  listVenueSummaries,
} from '../../../src/services/database/venueRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import {
  addEntry,
  addHotspot,
  addReading,
  addSession,
  addSwim,
  addVenue,
} from '../../support/factories';

let database;
let venueId;

beforeEach(() => {
  database = createTestDatabase();
  venueId = addVenue(database).id;
  addSwim(database, { id: 'first', venueId });
  addSwim(database, { id: 'second', venueId });
});

function addEndedSession(swimId, startAt = '2027-05-01T06:00:00+02:00') {
  return addSession(database, { swimId, startAt, endAt: startAt });
}

function addCatch(swimId, weightKg) {
  addEntry(database, 'catch', { sessionId: addEndedSession(swimId).id, weightKg });
}

describe('listVenueSummaries', () => {
  it('sums the counts of the swims', () => {
    for (const swimId of ['first', 'first', 'second']) addReading(database, { swimId });
    addHotspot(database, { swimId: 'second' });
    expect(listVenueSummaries(database)).toMatchObject([
      { swimCount: 2, readingCount: 3, hotspotCount: 1 },
    ]);
  });

  it('finds the heaviest weighed fish of any swim', () => {
    addCatch('first', 9.8);
    addCatch('second', 14.2);
    addCatch('second', null);
    expect(listVenueSummaries(database)[0].heaviestFishKg).toBe(14.2);
  });

  it.each(['first', 'second'])(
    'compares session instants, with the later in swim "%s"',
    (swimId) => {
      addEndedSession('first', '2027-05-02T00:30:00+02:00');
      addEndedSession(swimId, '2027-05-01T23:45:00+01:00');
      expect(listVenueSummaries(database)[0].lastSessionAt).toBe('2027-05-01T23:45:00+01:00');
    },
  );

  it('takes the thumbnail from the swim with the most readings', () => {
    addReading(database, { swimId: 'second' });
    expect(listVenueSummaries(database)[0].thumbnailSwimId).toBe('second');
  });

  it('orders venues by their last session, or by createdAt without one', () => {
    addEndedSession('first');
    addVenue(database, { name: 'Older', createdAt: '2027-04-01T06:00:00+02:00' });
    addVenue(database, { name: 'Recent', createdAt: '2027-05-20T06:00:00+02:00' });
    expect(listVenueSummaries(database).map(({ name }) => name)).toEqual([
      'Recent',
      'North Lake',
      'Older',
    ]);
  });

  it('scans only venues and swims, and searches every other table by index', () => {
    const getAllSync = jest.spyOn(database, 'getAllSync');
    listVenueSummaries(database);
    const scans = [...getAllSync.mock.calls]
      .flatMap(([sql]) => database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, []))
      .map(({ detail }) => detail)
      .filter((detail) => detail.startsWith('SCAN'));
    expect(scans).toEqual(['SCAN swims', 'SCAN venues']);
  });
});

describe('listSwimSummaries', () => {
  it('omits the swims of other venues', () => {
    addSwim(database);
    expect(listSwimSummaries(database, venueId).map(({ id }) => id)).toEqual(['first', 'second']);
  });
});

describe('countSwimDependents', () => {
  it('omits the rows of other swims', () => {
    for (const swimId of ['first', 'second']) {
      addReading(database, { swimId });
      addCatch(swimId, 5);
    }
    expect(countSwimDependents(database, 'first')).toMatchObject({
      readingCount: 1,
      sessionCount: 1,
      catchCount: 1,
    });
  });
});
