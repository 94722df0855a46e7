import { EMPTY_FILTER } from '../../../src/domain/analysis/analysisFilter';
import { runComputation } from '../../../src/domain/computation/Computation';
import { resolveSelection } from '../../../src/services/analysis/resolveSelection';
import {
  getSelectionTotals,
  listSelectedCatches,
  listSpeciesRecords,
} from '../../../src/services/database/catchListRepository';
import { createAnalysisDiary, createDateFilter } from '../../support/createAnalysisDiary';
import { TEST_NOW } from '../../support/createTestServices';

const MIRRORS = { dimension: 'species', values: ['mirror'] };

let database, session;

beforeEach(() => {
  const diary = createAnalysisDiary();
  database = diary.database;
  session = diary.addTimedSession(0, 48);
});

function listWeights(selection, { filter = EMPTY_FILTER, order = 'latest', maxCount = 50 } = {}) {
  const storedSelection = runComputation(
    resolveSelection(database, filter, selection, Date.parse(TEST_NOW)),
  );
  return listSelectedCatches(database, filter, storedSelection, order, maxCount).map(
    ({ weightKg }) => weightKg,
  );
}

describe('the catches of a bar', () => {
  it('lists every spelling of a bait, latest first', () => {
    session.logEntry('catch', 1, { bait: 'Boilie', weightKg: 1 });
    session.logEntry('catch', 2, { bait: 'Corn', weightKg: 2 });
    session.logEntry('catch', 3, { bait: 'boilie', weightKg: 3 });
    expect(listWeights({ dimension: 'bait', values: ['Boilie', 'boilie'] })).toEqual([3, 1]);
  });

  it('lists the catches without a value', () => {
    session.logEntry('catch', 1, { rig: 'Chod', weightKg: 1 });
    session.logEntry('catch', 2, { weightKg: 2 });
    expect(listWeights({ dimension: 'rig', values: [''] })).toEqual([2]);
  });

  it('applies the filter', () => {
    session.logEntry('catch', 1, { weightKg: 1 });
    session.logEntry('catch', 25, { weightKg: 2 });
    expect(listWeights(MIRRORS, { filter: createDateFilter('2027-05-01') })).toEqual([1]);
  });

  it('orders by weight before it limits the count', () => {
    for (const weightKg of [5, null, 9, 7]) session.logEntry('catch', 1, { weightKg });
    expect(listWeights(MIRRORS, { order: 'heaviest', maxCount: 2 })).toEqual([9, 7]);
  });

  it('lists the catches that a rate credits', () => {
    session.logEntry('bait', 0, { rodNo: 1, bait: 'Boilie' });
    session.logEntry('rod', 0, { rodNo: 1 });
    session.logEntry('catch', 1, { rodNo: 1, bait: 'Worm', weightKg: 1 });
    session.logEntry('catch', 2, { bait: 'Boilie', weightKg: 2 });
    expect(listWeights({ dimension: 'rodBait', values: ['Boilie'] })).toEqual([1]);
  });

  it('lists the catches of a pressure trend', () => {
    for (const [hour, pressureHpa] of [
      [0, 1012],
      [3, 1008],
      [6, 1008],
    ])
      session.logEntry('weather', hour, { pressureHpa });
    session.logEntry('catch', 1, { weightKg: 1 });
    session.logEntry('catch', 4, { weightKg: 2 });
    expect(listWeights({ dimension: 'pressureTrend', values: ['falling'] })).toEqual([1]);
  });

  it('counts unweighed fish but omits them from the average', () => {
    for (const weightKg of [4, null, 8]) session.logEntry('catch', 1, { weightKg });
    expect(getSelectionTotals(database, EMPTY_FILTER, MIRRORS)).toEqual({
      fishCount: 3,
      heaviestWeightKg: 8,
      averageWeightKg: 6,
    });
  });
});

describe('listSpeciesRecords', () => {
  it('returns the heaviest of each species, heaviest first', () => {
    session.logEntry('catch', 1, { species: 'common', weightKg: 8 });
    session.logEntry('catch', 2, { species: 'mirror', weightKg: 14, photoPath: 'best.jpg' });
    session.logEntry('catch', 3, { species: 'mirror', weightKg: 11 });
    expect(listSpeciesRecords(database, EMPTY_FILTER)).toMatchObject([
      { species: 'mirror', weightKg: 14, photoPath: 'best.jpg' },
      { species: 'common', weightKg: 8 },
    ]);
  });

  it('keeps the earlier of two equal weights', () => {
    session.logEntry('catch', 5, { weightKg: 14 });
    const { id } = session.logEntry('catch', 2, { weightKg: 14 });
    expect(listSpeciesRecords(database, EMPTY_FILTER)).toMatchObject([{ id }]);
  });

  it('omits a species that was never weighed', () => {
    session.logCatches(3, { species: 'roach' });
    expect(listSpeciesRecords(database, EMPTY_FILTER)).toEqual([]);
  });
});
