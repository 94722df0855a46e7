import { SPECIES_BY_DISCIPLINE } from '../../src/data/species';
import { getRecastDueMs } from '../../src/domain/feeder/getRecastDueMs';
import { countCatches, findUndoableEntry, listPadSpecies } from '../../src/domain/feeder/tally';
import { createTimeline } from '../support/factories';
import { getTestInstantMs, getTestTimestamp } from '../support/testTimes';

describe('listPadSpecies', () => {
  function listSpeciesAfterTallies(talliedSpecies) {
    const catches = talliedSpecies.map((species) => ({ kind: 'catch', species, isTallied: true }));
    return listPadSpecies(createTimeline(catches), SPECIES_BY_DISCIPLINE.feeder);
  }
  const INITIAL_SPECIES = ['bream', 'roach', 'f1', 'tench', 'rudd'];

  it('keeps the order whatever the counts are', () => {
    expect(listSpeciesAfterTallies(['rudd', 'rudd', 'roach'])).toEqual(INITIAL_SPECIES);
  });

  it('gives another species the last unused button', () => {
    const expectedSpecies = ['bream', 'roach', 'f1', 'barbel', 'rudd'];
    expect(listSpeciesAfterTallies(['rudd', 'barbel'])).toEqual(expectedSpecies);
  });

  it('replaces no button once all are used', () => {
    expect(listSpeciesAfterTallies([...INITIAL_SPECIES, 'barbel'])).toEqual(INITIAL_SPECIES);
  });
});

describe('countCatches', () => {
  it('counts the tallied and the weighed catches of the given species', () => {
    const timeline = createTimeline([
      { kind: 'catch', species: 'bream', isTallied: true },
      { kind: 'catch', species: 'bream', weightKg: 2 },
      { kind: 'catch', species: 'roach', isTallied: true },
      { kind: 'rod', type: 'lost_fish' },
    ]);
    expect(countCatches(timeline, ['bream'])).toBe(2);
  });
});

describe('findUndoableEntry', () => {
  const talliedCatch = { kind: 'catch', isTallied: true };

  it.each([
    ['a tallied catch', talliedCatch],
    ['a cast', { kind: 'rod', type: 'cast' }],
  ])('returns %s that is the latest entry', (_description, entry) => {
    const timeline = createTimeline([talliedCatch, entry]);
    expect(findUndoableEntry(timeline)).toBe(timeline[1]);
  });

  it.each([
    ['a catch from the form', { kind: 'catch' }],
    ['a tallied catch with a weight', { ...talliedCatch, weightKg: 2 }],
    ['a tallied catch with a photo', { ...talliedCatch, photoPath: 'bream.jpg' }],
    ['a tallied catch with a note', { ...talliedCatch, note: 'On the drop' }],
    ['a lost fish', { kind: 'rod', type: 'lost_fish' }],
    ['a rig entry', { kind: 'rig' }],
  ])('returns null when the latest entry is %s', (_description, entry) => {
    expect(findUndoableEntry(createTimeline([talliedCatch, entry]))).toBeNull();
  });
});

describe('getRecastDueMs', () => {
  it('adds the interval to the latest cast of any rod', () => {
    const timeline = createTimeline([
      { kind: 'rod', rodNo: 1, at: getTestTimestamp('10:00') },
      { kind: 'rod', rodNo: 2, at: getTestTimestamp('10:03') },
    ]);
    expect(getRecastDueMs(timeline, 5)).toBe(getTestInstantMs('10:08'));
  });

  it('is null before the first cast', () => {
    expect(getRecastDueMs(createTimeline([{ kind: 'rig' }]), 5)).toBeNull();
  });

  it('is null after a retrieve', () => {
    const timeline = createTimeline([{ kind: 'rod' }, { kind: 'rod', type: 'retrieve' }]);
    expect(getRecastDueMs(timeline, 5)).toBeNull();
  });
});
