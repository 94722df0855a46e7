import {
  findUnusedRodNumber,
  getRodState,
  getTimeInWaterMs,
  listRodNumbersInUse,
  listRodStates,
} from '../../src/domain/rods/getRodState';
import { createSetupDrafts, listRodSetups } from '../../src/domain/rods/listRodSetups';
import { createTimeline } from '../support/factories';
import { getTestInstantMs, getTestTimestamp } from '../support/testTimes';

describe('getRodState', () => {
  const timeline = createTimeline([
    { kind: 'rig', at: getTestTimestamp('07:00'), rigName: 'Ronnie' },
    { kind: 'bait', at: getTestTimestamp('07:00'), rodNo: 1, bait: 'Pop-up' },
    { kind: 'rod', at: getTestTimestamp('07:10'), hotspotId: 'bar' },
    { kind: 'rig', at: getTestTimestamp('11:00'), rigName: 'Chod' },
    { kind: 'bait', at: getTestTimestamp('11:00'), rodNo: 1, bait: 'Tiger nut' },
    { kind: 'rod', at: getTestTimestamp('11:10'), hotspotId: 'hole' },
  ]);

  it.each([
    ['06:59', { rig: null, bait: null, hotspotId: null }],
    ['10:59', { rig: { rigName: 'Ronnie' }, bait: { bait: 'Pop-up' }, hotspotId: 'bar' }],
    ['11:10', { rig: { rigName: 'Chod' }, bait: { bait: 'Tiger nut' }, hotspotId: 'hole' }],
  ])('derives the set-up at %s', (time, expectedState) => {
    expect(getRodState(timeline, 1, getTestInstantMs(time))).toMatchObject(expectedState);
  });

  it('ignores the entries of other rods', () => {
    expect(getRodState(timeline, 2)).toMatchObject({ rig: null, bait: null, castAtMs: null });
  });

  it('ignores a bait entry without rodNo', () => {
    expect(getRodState(createTimeline([{ kind: 'bait', rodNo: null }]), 1).bait).toBeNull();
  });

  it('keeps hotspotId after a retrieve', () => {
    const entries = [
      { kind: 'rod', hotspotId: 'bar' },
      { kind: 'rod', type: 'retrieve' },
    ];
    expect(getRodState(createTimeline(entries), 1).hotspotId).toBe('bar');
  });

  it.each([
    ['a catch', [{ kind: 'catch', rodNo: 1 }], true],
    ['a lost fish', [{ kind: 'rod', type: 'lost_fish' }], true],
    ['a catch and a cast', [{ kind: 'catch', rodNo: 1 }, { kind: 'rod' }], false],
    [
      'a catch and a retrieve',
      [
        { kind: 'catch', rodNo: 1 },
        { kind: 'rod', type: 'retrieve' },
      ],
      false,
    ],
  ])('derives isAwaitingRecast after %s', (_description, entries, expectedValue) => {
    const state = getRodState(createTimeline([{ kind: 'rod' }, ...entries]), 1);
    expect(state.isAwaitingRecast).toBe(expectedValue);
  });
});

describe('getTimeInWaterMs', () => {
  function getMinutesAtNoon(laterEntries, endAt = null) {
    const cast = { kind: 'rod', at: getTestTimestamp('08:00') };
    const state = getRodState(createTimeline([cast, ...laterEntries]), 1);
    const timeMs = getTimeInWaterMs(state, { endAt }, getTestInstantMs('12:00'));
    return timeMs === null ? null : timeMs / 60_000;
  }

  it('counts from the latest cast', () => {
    expect(getMinutesAtNoon([{ kind: 'rod', at: getTestTimestamp('11:18') }])).toBe(42);
  });

  it('continues after a catch', () => {
    expect(getMinutesAtNoon([{ kind: 'catch', rodNo: 1 }])).toBe(240);
  });

  it('is null after a retrieve', () => {
    expect(getMinutesAtNoon([{ kind: 'rod', type: 'retrieve' }])).toBeNull();
  });

  it('is null after the end of the session', () => {
    expect(getMinutesAtNoon([], getTestTimestamp('11:00'))).toBeNull();
  });

  it('is 0 when the clock has been set back before the cast', () => {
    expect(getMinutesAtNoon([{ kind: 'rod', at: getTestTimestamp('12:30') }])).toBe(0);
  });
});

describe('rods in use', () => {
  const createCasts = (rodNumbers) =>
    createTimeline(rodNumbers.map((rodNo) => ({ kind: 'rod', rodNo })));

  it('lists each rod number once, ascending', () => {
    expect(listRodNumbersInUse(createCasts([3, 1, 3]))).toEqual([1, 3]);
  });

  it('finds the lowest unused rod number', () => {
    expect(findUnusedRodNumber(listRodStates(createCasts([1, 3])))).toBe(2);
  });

  it('finds no unused rod number with six rods', () => {
    expect(findUnusedRodNumber(listRodStates(createCasts([1, 2, 3, 4, 5, 6])))).toBeNull();
  });
});

describe('createSetupDrafts', () => {
  const createDrafts = (entries) =>
    listRodSetups(createTimeline(entries)).flatMap(createSetupDrafts);

  it('copies the components of the final rig', () => {
    const drafts = createDrafts([
      { kind: 'rig', hooklinkLengthCm: 20 },
      { kind: 'rig', hooklinkLengthCm: 12 },
    ]);
    expect(drafts).toMatchObject([{ kind: 'rig', rodNo: 1, hooklinkLengthCm: 12 }]);
  });

  it('casts a retrieved rod to its last hotspot', () => {
    const drafts = createDrafts([
      { kind: 'rod', hotspotId: 'bar' },
      { kind: 'rod', type: 'retrieve' },
    ]);
    expect(drafts).toEqual([{ kind: 'rod', type: 'cast', rodNo: 1, hotspotId: 'bar' }]);
  });

  it('omits a rod that only a catch names', () => {
    expect(listRodSetups(createTimeline([{ kind: 'catch', rodNo: 2 }]))).toEqual([]);
  });
});
