import { countSessionsAfter } from '../../../src/services/database/diaryRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import { addEntry, addSession } from '../../support/factories';

describe('countSessionsAfter', () => {
  const time = '2027-06-01T12:00:00+02:00';

  it.each([
    ['ended earlier', { endAt: '2027-06-01T11:59:00+02:00' }, 0],
    ['ended later, at another UTC offset', { endAt: '2027-06-01T10:01:00Z' }, 1],
    ['started later', { startAt: '2027-06-01T12:01:00+02:00' }, 1],
    ['is active without a later entry', {}, 0],
  ])('handles a session that %s', (_, sessionValues, expectedCount) => {
    const database = createTestDatabase();
    addSession(database, sessionValues);
    expect(countSessionsAfter(database, time)).toBe(expectedCount);
  });

  it('counts an active session with a later entry', () => {
    const database = createTestDatabase();
    addEntry(database, 'weather', { at: '2027-06-01T12:01:00+02:00' });
    expect(countSessionsAfter(database, time)).toBe(1);
  });
});
