import { EMPTY_FILTER } from '../../../src/domain/analysis/analysisFilter';
import { runComputation } from '../../../src/domain/computation/Computation';
import { listCountGroups, listRateGroups } from '../../../src/services/analysis/setupGroups';
import {
  createAnalysisDiary,
  createDateFilter,
  getTimeAtHour,
} from '../../support/createAnalysisDiary';
import { addHotspot, addRigTemplate } from '../../support/factories';

const NOW_MS = Date.parse(getTimeAtHour(200));

let database, swim, addTimedSession;

beforeEach(() => {
  ({ database, swim, addTimedSession } = createAnalysisDiary());
});

describe('catches by rig', () => {
  const listRigs = (filter = EMPTY_FILTER) =>
    listCountGroups(database, filter, 'rig').map(
      ({ label, fishCount, lostCount }) => `${label}: ${fishCount} landed, ${lostCount} lost`,
    );

  it('groups by rigTemplateId, under the current name', () => {
    const { id: rigTemplateId } = addRigTemplate(database, { name: 'Spinner' });
    const session = addTimedSession(0, 8);
    session.logCatches(1, { rigTemplateId, rig: 'Ronnie' });
    session.logCatches(1, { rigTemplateId, rig: 'Winter Ronnie' });
    expect(listRigs()).toEqual(['Spinner: 2 landed, 0 lost']);
  });

  it('merges typed names that differ in letter case or spacing', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(2, { rig: 'Hair rig' });
    session.logCatches(1, { rig: 'hairrig' });
    expect(listRigs()).toEqual(['Hair rig: 3 landed, 0 lost']);
  });

  it('distinguishes a template from a typed rig of the same name', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(2, {
      rig: 'Chod',
      rigTemplateId: addRigTemplate(database, { name: 'Chod' }).id,
    });
    session.logCatches(1, { rig: 'Chod' });
    expect(listRigs()).toEqual(['Chod (rig box): 2 landed, 0 lost', 'Chod: 1 landed, 0 lost']);
  });

  it('counts a lost fish for the rig that its rod had at the time', () => {
    const session = addTimedSession(0, 8);
    session.logEntry('rig', 0, { rodNo: 1, rigName: 'Chod' });
    session.logEntry('rig', 1, { rodNo: 2, rigName: 'Zig' });
    session.logEntry('catch', 1, { rig: 'Chod' });
    session.logEntry('rod', 2, { rodNo: 1, type: 'lost_fish' });
    session.logEntry('rig', 2, { rodNo: 1, rigName: 'Ronnie' });
    expect(listRigs()).toEqual(['Chod: 1 landed, 1 lost']);
  });

  it('omits a lost fish outside the date range', () => {
    const session = addTimedSession(0, 48);
    session.logEntry('rig', 0, { rigName: 'Chod' });
    session.logEntry('rod', 2, { type: 'lost_fish' });
    session.logEntry('rod', 30, { type: 'lost_fish' });
    expect(listRigs(createDateFilter('2027-05-02'))).toEqual(['Chod: 0 landed, 1 lost']);
  });
});

describe('rates', () => {
  const listRates = (dimension = 'bait', filter = EMPTY_FILTER) =>
    runComputation(listRateGroups(database, filter, dimension, NOW_MS)).map(
      ({ label, fishCount, durationMs }) => `${label}: ${fishCount} in ${durationMs / 3_600_000} h`,
    );

  /** Adds a session whose rod 1 is cast with `bait` at its start. */
  function addBaitedSession(startHour, endHour, bait = 'Boilie') {
    const session = addTimedSession(startHour, endHour);
    session.logEntry('bait', startHour, { rodNo: 1, bait });
    session.logEntry('rod', startHour, { rodNo: 1, type: 'cast' });
    return session;
  }

  it('ranks 4 fish in 12 rod-hours above 6 in 96', () => {
    addBaitedSession(0, 96, 'Boilie').logCatches(6, { rodNo: 1 });
    addBaitedSession(100, 112, 'Corn').logCatches(4, { rodNo: 1 });
    expect(listRates()).toEqual(['Corn: 4 in 12 h', 'Boilie: 6 in 96 h']);
  });

  it('adds the hours of rods that fish the same bait', () => {
    const session = addBaitedSession(0, 10);
    session.logEntry('bait', 4, { rodNo: 2, bait: 'boilie' });
    session.logEntry('rod', 4, { rodNo: 2, type: 'cast' });
    expect(listRates()).toEqual(['Boilie: 0 in 16 h']);
  });

  it('omits the time between a retrieve and the next cast', () => {
    const session = addBaitedSession(0, 10);
    session.logEntry('rod', 3, { type: 'retrieve' });
    session.logEntry('rod', 8, { type: 'cast' });
    expect(listRates()).toEqual(['Boilie: 0 in 5 h']);
  });

  it('divides the hours at a change of bait', () => {
    addBaitedSession(0, 10).logEntry('bait', 7, { rodNo: 1, bait: 'Corn' });
    expect(listRates()).toEqual(['Boilie: 0 in 7 h', 'Corn: 0 in 3 h']);
  });

  it('counts the hours of the active session until now', () => {
    addBaitedSession(195, null);
    expect(listRates()).toEqual(['Boilie: 0 in 5 h']);
  });

  it.each([
    ['no rod', null],
    ['a rod that was never cast', 2],
  ])('omits a fish from %s', (_source, rodNo) => {
    addBaitedSession(0, 10).logCatches(1, { rodNo, bait: 'Boilie' });
    expect(listRates()).toEqual(['Boilie: 0 in 10 h']);
  });

  it("credits the rod's bait, not the bait typed on the catch", () => {
    addBaitedSession(0, 10).logCatches(1, { rodNo: 1, bait: 'Worm' });
    expect(listRates()).toEqual(['Boilie: 1 in 10 h']);
  });

  it('credits a fish logged after a retrieve and a new bait to the bait that was last fishing', () => {
    const session = addBaitedSession(0, 10);
    session.logEntry('rod', 4, { type: 'retrieve' });
    session.logEntry('bait', 4.25, { rodNo: 1, bait: 'Corn' });
    session.logEntry('catch', 4.5, { rodNo: 1 });
    expect(listRates()).toEqual(['Boilie: 1 in 4 h']);
  });

  it('counts only the hours and fish inside the date range', () => {
    const session = addBaitedSession(12, 60);
    for (const hour of [20, 30, 50]) session.logEntry('catch', hour, { rodNo: 1 });
    expect(listRates('bait', createDateFilter('2027-05-02'))).toEqual(['Boilie: 1 in 24 h']);
  });

  it('counts the time before the first rig entry as "Not recorded"', () => {
    const session = addBaitedSession(0, 10);
    session.logEntry('rig', 2, { rigTemplateId: addRigTemplate(database, { name: 'Spinner' }).id });
    session.logEntry('catch', 5, { rodNo: 1 });
    expect(listRates('rig')).toEqual(['Spinner: 1 in 8 h', 'Not recorded: 0 in 2 h']);
  });

  it('divides the hours at a cast to another hotspot', () => {
    const session = addTimedSession(0, 10);
    session.logEntry('rod', 0, {
      hotspotId: addHotspot(database, { swimId: swim.id, label: 'Bar' }).id,
    });
    session.logEntry('rod', 6, {
      hotspotId: addHotspot(database, { swimId: swim.id, label: 'Hole' }).id,
    });
    session.logEntry('catch', 7, { rodNo: 1 });
    expect(listRates('hotspot')).toEqual(['Hole: 1 in 4 h', 'Bar: 0 in 6 h']);
  });
});
