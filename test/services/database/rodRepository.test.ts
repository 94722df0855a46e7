import { listPreviousRodSetups, listRodLines } from '../../../src/services/database/rodRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import { addEntry, addHotspot, addSession, addSwim } from '../../support/factories';

let database;
let swimId;

beforeEach(() => {
  database = createTestDatabase();
  swimId = addSwim(database).id;
});

function addEndedSession(date, values = {}) {
  const times = { startAt: `${date}T06:00:00+02:00`, endAt: `${date}T18:00:00+02:00` };
  return addSession(database, { swimId, ...times, ...values });
}

describe('listPreviousRodSetups', () => {
  function addRig({ id, startAt }, rigName) {
    addEntry(database, 'rig', { sessionId: id, at: startAt, rigName });
  }

  function listRigNames() {
    const setups = listPreviousRodSetups(database, addSession(database, { swimId }));
    return setups.map(({ rig }) => rig.rigName);
  }

  it('uses the latest session by start time', () => {
    addRig(addEndedSession('2027-05-20'), 'Chod');
    addRig(addEndedSession('2027-05-01'), 'Ronnie');
    expect(listRigNames()).toEqual(['Chod']);
  });

  it('skips a session without rod set-ups', () => {
    addRig(addEndedSession('2027-05-01'), 'Ronnie');
    addEntry(database, 'bait', { sessionId: addEndedSession('2027-05-20').id, rodNo: null });
    expect(listRigNames()).toEqual(['Ronnie']);
  });

  it('ignores other swims', () => {
    addRig(addEndedSession('2027-05-01', { swimId: addSwim(database).id }), 'Ronnie');
    expect(listRigNames()).toEqual([]);
  });
});

describe('listRodLines', () => {
  function addCast(session) {
    const hotspotId = addHotspot(database, { swimId }).id;
    addEntry(database, 'rod', { sessionId: session.id, hotspotId });
    return hotspotId;
  }

  it('lists only the rods that are cast to a hotspot', () => {
    const session = addSession(database, { swimId });
    const hotspotId = addCast(session);
    addEntry(database, 'rod', { sessionId: session.id, rodNo: 2 });
    expect(listRodLines(database, swimId)).toEqual([{ rodNo: 1, hotspotId }]);
  });

  it('omits a retrieved rod', () => {
    const session = addSession(database, { swimId });
    addCast(session);
    addEntry(database, 'rod', { sessionId: session.id, type: 'retrieve' });
    expect(listRodLines(database, swimId)).toEqual([]);
  });

  it('is empty after the session has ended', () => {
    addCast(addEndedSession('2027-06-01'));
    expect(listRodLines(database, swimId)).toEqual([]);
  });

  it('is empty for another swim', () => {
    addCast(addSession(database, { swimId }));
    expect(listRodLines(database, addSwim(database).id)).toEqual([]);
  });
});
