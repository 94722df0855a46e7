import { randomUUID } from 'node:crypto';

import {
  endActiveSession,
  findResumableSession,
  resumeSession,
  startSession,
} from '../../../src/services/database/sessionLifecycle';
import {
  findSession,
  listEndedSessions,
  listSwimChoices,
} from '../../../src/services/database/sessionRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import { TEST_NOW } from '../../support/createTestServices';
import { addEntry, addSession, addSwim } from '../../support/factories';
import { listRows } from '../../support/listRows';

const END_AT = '2027-06-01T12:00:00+02:00';
const EARLIER_TIMES = { startAt: '2027-05-01T06:00:00+02:00', endAt: '2027-05-01T12:00:00+02:00' };

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('startSession', () => {
  function startInNewSwim() {
    return startSession(database, {
      id: randomUUID(),
      swimId: addSwim(database).id,
      startAt: TEST_NOW,
    });
  }

  it('starts the first session as a carp session', () => {
    expect(startInNewSwim()).toMatchObject({ status: 'active', discipline: 'carp' });
  });

  it('takes the discipline of the latest session, not of a past trip added since', () => {
    addSession(database, { endAt: END_AT, discipline: 'feeder' });
    addSession(database, { ...EARLIER_TIMES, discipline: 'carp' });
    expect(startInNewSwim().discipline).toBe('feeder');
  });

  it('ends the active session at the new startAt', () => {
    const { id } = addSession(database);
    startInNewSwim();
    expect(findSession(database, id)).toMatchObject({ status: 'ended', endAt: TEST_NOW });
  });
});

describe('endActiveSession after the device clock is set back', () => {
  it('ends at the last entry', () => {
    const { sessionId, at } = addEntry(database, 'catch', { at: TEST_NOW });
    endActiveSession(database, END_AT);
    expect(findSession(database, sessionId).endAt).toBe(at);
  });

  it('ends a session without entries at its start', () => {
    const { id } = addSession(database, { startAt: TEST_NOW });
    endActiveSession(database, END_AT);
    expect(findSession(database, id).endAt).toBe(TEST_NOW);
  });
});

describe('findResumableSession', () => {
  const findResumableAt = (timestamp) => findResumableSession(database, Date.parse(timestamp));

  it('finds the latest session 12 hours after its end', () => {
    const { id } = addSession(database, { endAt: END_AT });
    expect(findResumableAt('2027-06-02T00:00:00+02:00').id).toBe(id);
  });

  it('finds none one second later', () => {
    addSession(database, { endAt: END_AT });
    expect(findResumableAt('2027-06-02T00:00:01+02:00')).toBeNull();
  });

  it('finds only the later of two recently ended sessions', () => {
    const { id } = addSession(database, { startAt: END_AT, endAt: TEST_NOW });
    addSession(database, { endAt: END_AT });
    expect(findResumableAt(TEST_NOW).id).toBe(id);
  });

  it('finds none while a session that started earlier is active', () => {
    addSession(database, { endAt: END_AT });
    addSession(database, { startAt: EARLIER_TIMES.startAt });
    expect(findResumableAt(TEST_NOW)).toBeNull();
  });
});

describe('resumeSession', () => {
  function resumeAfter(entries) {
    const { id: sessionId } = addSession(database, { endAt: END_AT });
    for (const { kind, ...values } of entries) addEntry(database, kind, { sessionId, ...values });
    resumeSession(database, sessionId, randomUUID);
    return sessionId;
  }

  const listEventsAtEnd = () => listRows(database, 'rodEvents').filter(({ at }) => at === END_AT);

  it('makes the session active', () => {
    expect(findSession(database, resumeAfter([]))).toMatchObject({ status: 'active', endAt: null });
  });

  it('records a retrieve at the old endAt for each fishing rod', () => {
    resumeAfter([
      { kind: 'rod', rodNo: 1 },
      { kind: 'rod', rodNo: 3 },
      { kind: 'catch', rodNo: 3 },
    ]);
    expect(listEventsAtEnd()).toMatchObject([
      { rodNo: 1, type: 'retrieve' },
      { rodNo: 3, type: 'retrieve' },
    ]);
  });

  it('records nothing for a rod that was retrieved or never cast', () => {
    resumeAfter([{ kind: 'rod' }, { kind: 'rod', type: 'retrieve' }, { kind: 'rig', rodNo: 2 }]);
    expect(listEventsAtEnd()).toEqual([]);
  });

  it('changes nothing on a second call', () => {
    const sessionId = resumeAfter([{ kind: 'rod' }]);
    resumeSession(database, sessionId, randomUUID);
    expect(listEventsAtEnd()).toHaveLength(1);
  });
});

describe('listEndedSessions', () => {
  function getOverview(catches) {
    const { id: sessionId } = addSession(database, { endAt: END_AT });
    for (const values of catches) addEntry(database, 'catch', { sessionId, ...values });
    return listEndedSessions(database, 1)[0];
  }

  it('returns the latest maxCount ended sessions, ordered by instant', () => {
    const later = addSession(database, { startAt: '2027-06-01T05:30:00+01:00', endAt: END_AT });
    const earlier = addSession(database, { startAt: '2027-06-01T06:00:00+02:00', endAt: END_AT });
    addSession(database, EARLIER_TIMES);
    addSession(database, { startAt: TEST_NOW });
    expect(listEndedSessions(database, 2).map(({ id }) => id)).toEqual([later.id, earlier.id]);
  });

  it('counts every fish and sums the weighed ones', () => {
    expect(getOverview([{ weightKg: 12.5 }, { weightKg: 4 }, {}])).toMatchObject({
      fishCount: 3,
      weighedFishKg: 16.5,
    });
  });

  it('takes the photo of the heaviest photographed fish', () => {
    const { bestPhotoPath } = getOverview([
      { photoPath: 'unweighed.jpg' },
      { weightKg: 9, photoPath: 'nine.jpg' },
      { weightKg: 4, photoPath: 'four.jpg' },
      { weightKg: 15 },
    ]);
    expect(bestPhotoPath).toBe('nine.jpg');
  });
});

describe('listSwimChoices', () => {
  it('lists the last fished swim first, and swims without sessions last', () => {
    addSession(database, { swimId: addSwim(database, { name: 'June' }).id, endAt: END_AT });
    addSession(database, { swimId: addSwim(database, { name: 'May' }).id, ...EARLIER_TIMES });
    addSwim(database, { name: 'Never' });
    expect(listSwimChoices(database).map(({ name }) => name)).toEqual(['June', 'May', 'Never']);
  });
});
