import {
  getRigRecord,
  listComponentValues,
  listRigCatches,
  listRigTemplates,
} from '../../../src/services/database/rigRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import { addEntry, addRigTemplate, addSession } from '../../support/factories';
import { getTestTimestamp } from '../../support/testTimes';

let database;
let sessionId;

beforeEach(() => {
  database = createTestDatabase();
  sessionId = addSession(database).id;
  addRigTemplate(database, { id: 'ronnie' });
  addRigTemplate(database, { id: 'chod' });
});

function addEntryAt(clockTime, kind, values) {
  return addEntry(database, kind, { sessionId, at: getTestTimestamp(clockTime), ...values });
}

const listIds = (rows) => rows.map(({ id }) => id);

describe('getRigRecord', () => {
  function getLostCounts() {
    return {
      ronnie: getRigRecord(database, 'ronnie').lostCount,
      chod: getRigRecord(database, 'chod').lostCount,
    };
  }

  it('is empty for an unused template', () => {
    expect(getRigRecord(database, 'ronnie')).toEqual({
      landedCount: 0,
      lostCount: 0,
      maxWeightKg: null,
    });
  });

  it('counts the weighed and unweighed catches of the template only', () => {
    addEntryAt('09:00', 'catch', { rigTemplateId: 'ronnie', weightKg: 9.5 });
    addEntryAt('10:00', 'catch', { rigTemplateId: 'ronnie' });
    addEntryAt('11:00', 'catch', { rigTemplateId: 'chod', weightKg: 20 });
    expect(getRigRecord(database, 'ronnie')).toEqual({
      landedCount: 2,
      lostCount: 0,
      maxWeightKg: 9.5,
    });
  });

  it('counts a backdated lost fish for the rig that the rod had then', () => {
    addEntryAt('07:00', 'rig', { rigTemplateId: 'ronnie' });
    addEntryAt('10:00', 'rig', { rigTemplateId: 'chod' });
    addEntryAt('09:00', 'rod', { type: 'lost_fish' });
    expect(getLostCounts()).toEqual({ ronnie: 1, chod: 0 });
  });

  it('uses insertion order for a lost fish and a rig change at one instant', () => {
    addEntryAt('09:00', 'rig', { rigTemplateId: 'ronnie' });
    addEntryAt('09:00', 'rod', { type: 'lost_fish' });
    addEntryAt('09:00', 'rig', { rigTemplateId: 'chod' });
    expect(getLostCounts()).toEqual({ ronnie: 1, chod: 0 });
  });

  it('compares instants across UTC offsets', () => {
    addEntryAt('07:00', 'rig', { rigTemplateId: 'ronnie' });
    addEntryAt('10:00', 'rig', { rigTemplateId: 'chod' });
    addEntry(database, 'rod', { sessionId, type: 'lost_fish', at: '2027-06-01T09:30:00+01:00' });
    expect(getLostCounts()).toEqual({ ronnie: 0, chod: 1 });
  });

  it('ignores a fish lost on another rod', () => {
    addEntryAt('07:00', 'rig', { rigTemplateId: 'ronnie', rodNo: 1 });
    addEntryAt('09:00', 'rod', { type: 'lost_fish', rodNo: 2 });
    expect(getLostCounts()).toEqual({ ronnie: 0, chod: 0 });
  });

  it('ignores a fish lost after a typed rig replaced the template', () => {
    addEntryAt('07:00', 'rig', { rigTemplateId: 'ronnie' });
    addEntryAt('08:00', 'rig', { rigName: 'Zig' });
    addEntryAt('09:00', 'rod', { type: 'lost_fish' });
    expect(getLostCounts()).toEqual({ ronnie: 0, chod: 0 });
  });
});

describe('listRigCatches', () => {
  it('returns the latest catches up to the limit', () => {
    for (const clockTime of ['10:00', '08:00', '12:00'])
      addEntryAt(clockTime, 'catch', { id: clockTime, rigTemplateId: 'ronnie' });
    expect(listIds(listRigCatches(database, 'ronnie', 2))).toEqual(['12:00', '10:00']);
  });
});

describe('listRigTemplates', () => {
  it('orders by discipline and then by last use', () => {
    addRigTemplate(database, { id: 'cage', discipline: 'feeder' });
    addEntryAt('09:00', 'rig', { rigTemplateId: 'chod' });
    expect(listIds(listRigTemplates(database, 'feeder'))).toEqual(['cage', 'chod', 'ronnie']);
  });
});

describe('listComponentValues', () => {
  it('merges the values of entries and templates, newest first', () => {
    addRigTemplate(database, { hookSize: 6 });
    addEntryAt('08:00', 'rig', { hookSize: 8 });
    addEntryAt('09:00', 'rig', { hookSize: 4 });
    addEntryAt('10:00', 'rig', { hookSize: 8 });
    expect(listComponentValues(database, 'hookSize')).toEqual([8, 4, 6]);
  });
});
