import { findLastFeeding } from '../../../src/services/database/feedingRepository';
import { listIdeas } from '../../../src/services/database/ideaRepository';
import { listPersonalBestCatchIds } from '../../../src/services/database/personalBestRepository';
import { listRecentBaits } from '../../../src/services/database/suggestionRepository';
import { createSessionFixture } from '../../support/createSessionFixture';
import { createTestDatabase } from '../../support/createTestDatabase';
import { addEntry, addSession } from '../../support/factories';
import { getTestTimestamp } from '../../support/testTimes';

const MAY_SESSION = { startAt: '2027-05-01T06:00:00+02:00', endAt: '2027-05-01T18:00:00+02:00' };

// The query uses a different index above 200 earlier catches.
describe.each([1, 201])(
  'listPersonalBestCatchIds after %i earlier 10 kg mirror carp',
  (earlierCatchCount) => {
    function listBestIds(catches) {
      const { database, sessionId, addSessionEntry } = createSessionFixture();
      const earlierCatch = {
        sessionId: addSession(database, MAY_SESSION).id,
        at: MAY_SESSION.startAt,
        weightKg: 10,
      };
      for (let index = 0; index < earlierCatchCount; index++)
        addEntry(database, 'catch', earlierCatch);
      for (const values of catches) addSessionEntry('catch', values);
      return listPersonalBestCatchIds(database, sessionId).sort();
    }

    it('excludes a fish that only equals the best', () => {
      expect(listBestIds([{ weightKg: 10 }])).toEqual([]);
    });

    it('compares within the species', () => {
      expect(listBestIds([{ id: 'a', species: 'roach', weightKg: 0.2 }])).toEqual(['a']);
    });

    it('excludes an unweighed fish', () => {
      expect(listBestIds([{ species: 'roach' }])).toEqual([]);
    });

    it('keeps a best that was beaten later', () => {
      expect(
        listBestIds([
          { id: 'a', weightKg: 11 },
          { id: 'b', weightKg: 12 },
        ]),
      ).toEqual(['a', 'b']);
    });

    it('orders catches by instant, whatever their UTC offset and insertion order', () => {
      const catches = [
        { id: 'later', weightKg: 11, at: '2027-06-01T09:30:00+01:00' },
        { id: 'earlier', weightKg: 12, at: '2027-06-01T10:00:00+02:00' },
      ];
      expect(listBestIds(catches)).toEqual(['earlier']);
    });

    it('selects the first saved of two equal fish at one instant', () => {
      expect(
        listBestIds([
          { id: 'a', weightKg: 11 },
          { id: 'b', weightKg: 11 },
        ]),
      ).toEqual(['a']);
    });
  },
);

describe('listRecentBaits', () => {
  it('lists the baits of entries and catches once each, most recent first', () => {
    const { database, addSessionEntry } = createSessionFixture();
    addSessionEntry('bait', { bait: 'Worm', at: getTestTimestamp('11:00') });
    addSessionEntry('catch', { bait: 'Bread', at: getTestTimestamp('10:00') });
    addSessionEntry('bait', { bait: 'worm', at: getTestTimestamp('08:00') });
    expect(listRecentBaits(database, 'carp')).toEqual(['Worm', 'Bread']);
  });

  it('lists the baits of the given discipline before more recent ones', () => {
    const { database, addSessionEntry } = createSessionFixture();
    const feederSession = addSession(database, { ...MAY_SESSION, discipline: 'feeder' });
    addEntry(database, 'bait', {
      sessionId: feederSession.id,
      at: MAY_SESSION.startAt,
      bait: 'Maggot',
    });
    addSessionEntry('bait', { bait: 'Boilie' });
    expect(listRecentBaits(database, 'feeder')).toEqual(['Maggot', 'Boilie']);
  });
});

describe('findLastFeeding', () => {
  it('returns the latest feeding by time, not by insertion order', () => {
    const database = createTestDatabase();
    const session = addSession(database);
    const expectedFeeding = addEntry(database, 'feeding', {
      sessionId: session.id,
      at: getTestTimestamp('11:00'),
    });
    addEntry(database, 'feeding', { sessionId: session.id, at: getTestTimestamp('08:00') });
    expect(findLastFeeding(database, session)).toEqual(expectedFeeding);
  });

  it('falls back to an earlier session in the same swim', () => {
    const database = createTestDatabase();
    const { id: sessionId, swimId } = addSession(database, MAY_SESSION);
    const expectedFeeding = addEntry(database, 'feeding', { sessionId, at: MAY_SESSION.startAt });
    expect(findLastFeeding(database, addSession(database, { swimId }))).toEqual(expectedFeeding);
  });

  it('ignores other swims', () => {
    const database = createTestDatabase();
    addEntry(database, 'feeding', {
      sessionId: addSession(database, MAY_SESSION).id,
      at: MAY_SESSION.startAt,
    });
    expect(findLastFeeding(database, addSession(database))).toBeNull();
  });
});

describe('listIdeas', () => {
  it('lists ideas with and without a session, newest first', () => {
    const { database, addSessionEntry } = createSessionFixture();
    addSessionEntry('idea', { sessionId: null, at: getTestTimestamp('11:00') });
    addSessionEntry('idea', { at: getTestTimestamp('08:00') });
    expect(listIdeas(database).map(({ venueName }) => venueName)).toEqual([null, 'North Lake']);
  });
});
