import { EMPTY_FILTER } from '../../../src/domain/analysis/analysisFilter';
import { runComputation } from '../../../src/domain/computation/Computation';
import { getPatterns } from '../../../src/services/analysis/getPatterns';
import { saveSettings } from '../../../src/services/database/settingsRepository';
import { createAnalysisDiary } from '../../support/createAnalysisDiary';
import { addHotspot, addReading } from '../../support/factories';

let database, swimId, session;

beforeEach(() => {
  const diary = createAnalysisDiary();
  database = diary.database;
  swimId = diary.swim.id;
  session = diary.addTimedSession(0, 48);
});

const listCounts = (name) =>
  runComputation(getPatterns(database, EMPTY_FILTER))[name].map(
    ({ label, fishCount }) => `${label}: ${fishCount}`,
  );

/** Adds `count` catches at a hotspot straight ahead. One wrap is 3.6 m. */
function addCatchesAt(wraps, count) {
  session.logCatches(count, { hotspotId: addHotspot(database, { swimId, angleDeg: 0, wraps }).id });
}

describe('bite times', () => {
  it('counts each catch in its recorded local hour', () => {
    for (const at of [
      '2027-05-01T05:00:00+02:00',
      '2027-05-02T05:59:00+01:00',
      '2027-05-01T23:10:00+02:00',
    ]) {
      session.logCatches(1, { at });
    }
    const expectedCounts = Object.assign(Array(24).fill(0), { 5: 2, 23: 1 });
    expect(runComputation(getPatterns(database, EMPTY_FILTER)).fishCountsByHour).toEqual(
      expectedCounts,
    );
  });
});

describe('catches by depth', () => {
  it('sums hotspots in half-metre bands, shallow to deep', () => {
    for (const [wraps, depthM, count] of [
      [10, 10.2, 4],
      [20, 2, 1],
      [30, 2.4, 2],
    ]) {
      addReading(database, { swimId, wraps, depthM });
      addCatchesAt(wraps, count);
    }
    expect(listCounts('depthGroups')).toEqual(['2–2.5 m: 3', '10–10.5 m: 4']);
  });

  it('puts a depth of exactly 8 ft in the band of round feet that starts there', () => {
    saveSettings(database, { lengthUnit: 'ft' });
    addReading(database, { swimId, wraps: 10, depthM: 8 / 3.28084 });
    addCatchesAt(10, 1);
    expect(listCounts('depthGroups')).toEqual(['8–10 ft: 1']);
  });

  // IDW: (1.2/1 + 5.2/9 + 9.2/49) ÷ (1/1 + 1/9 + 1/49) = 1.74 m. The even slope has 2.2 m.
  it.each([
    ['idw', '1.5–2 m: 1'],
    ['kriging', '2–2.5 m: 1'],
  ])('reads the depth from the %s surface', (interpolationMethod, expectedCount) => {
    saveSettings(database, { interpolationMethod });
    for (const [wraps, depthM] of [
      [10, 1.2],
      [14, 5.2],
      [18, 9.2],
    ])
      addReading(database, { swimId, wraps, depthM });
    addCatchesAt(11, 1);
    expect(listCounts('depthGroups')).toEqual([expectedCount]);
  });

  it('counts catches without a hotspot or without a reading in range as "Not recorded"', () => {
    addReading(database, { swimId, wraps: 10 });
    addCatchesAt(30, 2);
    session.logCatches(1);
    expect(listCounts('depthGroups')).toEqual(['Not recorded: 3']);
  });
});

describe('catches by bottom', () => {
  it('takes the bottom from a reading within 5 m', () => {
    addReading(database, { swimId, wraps: 10, bottom: 'gravel' });
    addCatchesAt(11, 2);
    addCatchesAt(12, 3);
    expect(listCounts('bottomGroups')).toEqual(['Gravel: 2', 'Not recorded: 3']);
  });
});
