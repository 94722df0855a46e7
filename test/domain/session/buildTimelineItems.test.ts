import { buildTimelineItems } from '../../../src/domain/session/buildTimelineItems';
import { createTimeline } from '../../support/factories';

const TALLIED_FISH = { kind: 'catch', species: 'bream', isTallied: true, rodNo: 1 };
const CAST = { kind: 'rod', type: 'cast', hotspotId: 'bar' };

function buildItems(entries, context = {}) {
  return buildTimelineItems(createTimeline(entries), {
    hotspots: [],
    personalBestCatchIds: [],
    expandedRunKeys: [],
    ...context,
  });
}

function listItemTypes(entries) {
  return buildItems(entries).map(({ type }) => type);
}

describe('order and days', () => {
  function listDatesAndIds(entries) {
    return buildItems(entries).map((item) => item.date ?? item.entry.id);
  }

  it('lists the newest first, each day before its entries', () => {
    expect(
      listDatesAndIds([
        { kind: 'idea', id: 'morning', at: '2027-06-01T09:00:00+02:00' },
        { kind: 'idea', id: 'next-day', at: '2027-06-02T09:00:00+02:00' },
        { kind: 'idea', id: 'evening', at: '2027-06-01T21:00:00+02:00' },
      ]),
    ).toEqual(['2027-06-02', 'next-day', '2027-06-01', 'evening', 'morning']);
  });

  it('groups by the recorded date, not the UTC date', () => {
    const [dayItem] = buildItems([{ kind: 'idea', at: '2027-06-02T00:30:00+02:00' }]);
    expect(dayItem.date).toBe('2027-06-02');
  });

  it('orders the repeated hour of a clock change by instant', () => {
    expect(
      listDatesAndIds([
        { kind: 'idea', id: 'winter-time', at: '2027-10-31T01:10:00Z' },
        { kind: 'idea', id: 'summer-time', at: '2027-10-31T01:50:00+01:00' },
      ]),
    ).toEqual(['2027-10-31', 'winter-time', 'summer-time']);
  });

  it('has unique keys when a change of time zone repeats a date', () => {
    const times = [
      '2027-06-01T23:00:00+02:00',
      '2027-06-02T00:10:00+02:00',
      '2027-06-01T23:30:00+01:00',
    ];
    const keys = buildItems(times.map((at) => ({ kind: 'idea', at }))).map(({ key }) => key);
    expect(new Set(keys).size).toBe(6);
  });
});

describe('runs', () => {
  it('folds tallied fish and recasts, but not the first cast', () => {
    expect(buildItems([CAST, TALLIED_FISH, CAST, TALLIED_FISH])).toMatchObject([
      { type: 'day' },
      { type: 'run', fishCount: 2, recastCount: 1 },
      { type: 'entry', isRecast: false },
    ]);
  });

  it('splits a run at another entry', () => {
    const entries = [TALLIED_FISH, TALLIED_FISH, { kind: 'rig' }, TALLIED_FISH, TALLIED_FISH];
    expect(listItemTypes(entries)).toEqual(['day', 'run', 'entry', 'run']);
  });

  it.each([
    ['a single tallied fish', [TALLIED_FISH]],
    ['a catch from the form', [TALLIED_FISH, { kind: 'catch' }]],
    ['a tallied fish with a weight', [TALLIED_FISH, { ...TALLIED_FISH, weightKg: 3 }]],
    ['a tallied fish with a photo', [TALLIED_FISH, { ...TALLIED_FISH, photoPath: 'a.jpg' }]],
    ['a recast with a note', [CAST, TALLIED_FISH, { ...CAST, note: 'Tangled' }]],
    ['a cast to another hotspot', [CAST, TALLIED_FISH, { ...CAST, hotspotId: 'hole' }]],
    ['a cast after a retrieve', [CAST, { ...CAST, type: 'retrieve' }, CAST, TALLIED_FISH]],
    ['a lost fish', [CAST, TALLIED_FISH, { ...CAST, type: 'lost_fish' }]],
    ['fish of two days', [TALLIED_FISH, { ...TALLIED_FISH, at: '2027-06-02T00:01:00+02:00' }]],
  ])('does not fold %s', (_description, entries) => {
    expect(listItemTypes(entries)).not.toContain('run');
  });

  it('lists the entries of an expanded run below it', () => {
    const entries = ['first', 'second'].map((id) => ({ ...TALLIED_FISH, id }));
    const [, { key }] = buildItems(entries);
    expect(buildItems(entries, { expandedRunKeys: [key] }).slice(1)).toMatchObject([
      { type: 'run', isExpanded: true },
      { entry: { id: 'second' }, isInRun: true },
      { entry: { id: 'first' }, isInRun: true },
    ]);
  });

  it('keeps the key of a run that grows', () => {
    const entries = [{ ...TALLIED_FISH, id: 'first' }, TALLIED_FISH];
    expect(buildItems([...entries, TALLIED_FISH])[1].key).toBe(buildItems(entries)[1].key);
  });
});

describe('entry items', () => {
  it('finds the previous rig entry of the same rod', () => {
    const [, latestItem] = buildItems([
      { kind: 'rig', rodNo: 1, rigName: 'Ronnie' },
      { kind: 'rig', rodNo: 2, rigName: 'Zig' },
      { kind: 'rig', rodNo: 1, rigName: 'Chod' },
    ]);
    expect(latestItem.previousRigEntry.rigName).toBe('Ronnie');
  });

  it('resolves hotspotId to its label', () => {
    const [, item] = buildItems([CAST], { hotspots: [{ id: 'bar', label: 'Gravel bar' }] });
    expect(item.hotspotLabel).toBe('Gravel bar');
  });
});
