import { EMPTY_FILTER } from '../../../src/domain/analysis/analysisFilter';
import { getDateRange } from '../../../src/domain/analysis/dateRange';
import { listBestGroups } from '../../../src/domain/analysis/groupTotals';
import { runComputation } from '../../../src/domain/computation/Computation';
import { getOverview } from '../../../src/services/analysis/getOverview';
import { createAnalysisDiary, createDateFilter } from '../../support/createAnalysisDiary';
import { TEST_NOW } from '../../support/createTestServices';
import { addHotspot, addSwim, addVenue } from '../../support/factories';

let database, swim, addTimedSession;

beforeEach(() => {
  ({ database, swim, addTimedSession } = createAnalysisDiary());
});

const readOverview = (filter = EMPTY_FILTER) =>
  runComputation(getOverview(database, filter, Date.parse(TEST_NOW)));
const listCounts = (groups) => groups.map(({ label, fishCount }) => `${label}: ${fishCount}`);
const listSessionCounts = (filter?) =>
  readOverview(filter).sessionCounts.map(({ fishCount }) => fishCount);

describe('filters', () => {
  it('counts the active session', () => {
    addTimedSession(0, null).logCatches(2);
    expect(readOverview().fishCount).toBe(2);
  });

  it('restricts the catches to one venue', () => {
    addTimedSession(0, 8).logCatches(2);
    addTimedSession(24, 32, { swimId: addSwim(database).id }).logCatches(5);
    expect(readOverview({ ...EMPTY_FILTER, venueId: swim.venueId })).toMatchObject({
      fishCount: 2,
      baitGroups: [{ fishCount: 2 }],
    });
  });

  it('restricts the catches to one discipline', () => {
    addTimedSession(0, 8).logCatches(2);
    addTimedSession(24, 32, { discipline: 'feeder' }).logCatches(5);
    expect(readOverview({ ...EMPTY_FILTER, discipline: 'feeder' })).toMatchObject({
      fishCount: 5,
      baitGroups: [{ fishCount: 5 }],
    });
  });

  it('includes both end days, from midnight to midnight', () => {
    const session = addTimedSession(0, 96);
    for (const hour of [23.99, 24, 71.99, 72]) session.logEntry('catch', hour);
    expect(readOverview(createDateFilter('2027-05-02', '2027-05-03')).fishCount).toBe(2);
  });

  it('counts an evening catch west of Greenwich as today', () => {
    const session = addTimedSession(0, null, { startAt: '2027-05-31T18:00:00-07:00' });
    session.logCatches(2, { at: '2027-05-31T21:00:00-07:00' });
    session.logCatches(1, { at: '2027-06-01T21:00:00-07:00' });
    const dateRange = getDateRange('today', '2027-06-01T22:00:00-07:00');
    expect(readOverview({ ...EMPTY_FILTER, dateRange }).fishCount).toBe(1);
  });

  it('counts a catch whose UTC offset dates it after its session', () => {
    addTimedSession(12, 23.75).logCatches(1, { at: '2027-05-02T00:30:00+03:00' });
    expect(readOverview(createDateFilter('2027-05-02')).fishCount).toBe(1);
  });
});

describe('summary', () => {
  it('counts unweighed fish as fish', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(3);
    session.logCatches(1, { weightKg: 4 });
    expect(readOverview()).toMatchObject({ fishCount: 4, weighedFishCount: 1 });
  });

  it('treats a keepnet as neither a fish nor the heaviest', () => {
    addTimedSession(0, 8, { keepnetWeightKg: 40 }).logCatches(1, { weightKg: 2 });
    expect(readOverview()).toMatchObject({ fishCount: 1, heaviestCatches: [{ weightKg: 2 }] });
  });

  it('names each species that ties for the heaviest fish', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(1, { species: 'mirror', weightKg: 12 });
    session.logCatches(1, { species: 'common', weightKg: 12 });
    session.logCatches(1, { species: 'tench', weightKg: 3 });
    expect(readOverview().heaviestCatches).toMatchObject([
      { species: 'mirror' },
      { species: 'common' },
    ]);
  });

  it('names every bait that ties for the best', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(2, { bait: 'Boilie' });
    session.logCatches(2, { bait: 'Corn' });
    session.logCatches(1, { bait: 'Worm' });
    expect(listCounts(listBestGroups(readOverview().baitGroups))).toEqual(['Boilie: 2', 'Corn: 2']);
  });

  it('never names "Not recorded" as the best', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(5);
    session.logCatches(1, { bait: 'Worm' });
    expect(listCounts(listBestGroups(readOverview().baitGroups))).toEqual(['Worm: 1']);
  });
});

describe('catches per session', () => {
  it('lists sessions oldest first, including those without catches', () => {
    addTimedSession(48, 56).logCatches(3);
    addTimedSession(0, 8).logCatches(1);
    addTimedSession(24, 32);
    expect(listSessionCounts()).toEqual([1, 0, 3]);
  });

  it('lists only the sessions that overlap the date range', () => {
    addTimedSession(0, 8).logCatches(1);
    addTimedSession(20, 30);
    addTimedSession(32, 40).logCatches(2);
    addTimedSession(48, 56).logCatches(3);
    expect(listSessionCounts(createDateFilter('2027-05-02'))).toEqual([0, 2]);
  });
});

describe('catches by bait', () => {
  it.each([
    ['Boilie', 'boilie '],
    ['Tiger nut', 'TIGER  NUT'],
    ['кукуруза', 'Кукуруза'],
  ])('merges "%s" with the rarer "%s"', (commonSpelling, rareSpelling) => {
    const session = addTimedSession(0, 8);
    session.logCatches(1, { bait: rareSpelling });
    session.logCatches(2, { bait: commonSpelling });
    expect(listCounts(readOverview().baitGroups)).toEqual([`${commonSpelling}: 3`]);
  });

  it('orders baits by count, with "Not recorded" last', () => {
    const session = addTimedSession(0, 8);
    session.logCatches(4);
    session.logCatches(1, { bait: 'Boilie' });
    session.logCatches(2, { bait: 'Worm' });
    expect(listCounts(readOverview().baitGroups)).toEqual([
      'Worm: 2',
      'Boilie: 1',
      'Not recorded: 4',
    ]);
  });
});

describe('catches by hotspot', () => {
  function addHotspotCatches(swimId, label, count) {
    const hotspot = addHotspot(database, { swimId, label });
    addTimedSession(0, 8, { swimId }).logCatches(count, { hotspotId: hotspot.id });
  }

  it('names the swim only where labels collide', () => {
    addHotspotCatches(swim.id, 'Bar', 3);
    addHotspotCatches(addSwim(database, { name: 'The Point' }).id, 'bar', 2);
    addHotspotCatches(swim.id, 'Margin', 1);
    expect(listCounts(readOverview().hotspotGroups)).toEqual([
      'Bar (Peg 4): 3',
      'bar (The Point): 2',
      'Margin: 1',
    ]);
  });

  it('names the venue where the swim names collide too', () => {
    const venue = addVenue(database, { name: 'Mill Pit' });
    addHotspotCatches(swim.id, 'Bar', 2);
    addHotspotCatches(addSwim(database, { venueId: venue.id }).id, 'Bar', 1);
    expect(listCounts(readOverview().hotspotGroups)).toEqual([
      'Bar (Peg 4, North Lake): 2',
      'Bar (Peg 4, Mill Pit): 1',
    ]);
  });
});
