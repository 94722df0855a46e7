import { countSpecies } from '../../../src/domain/session/countSpecies';
import { getFeedTotals } from '../../../src/domain/session/getFeedTotals';
import { getSessionTotals } from '../../../src/domain/session/getSessionTotals';
import { createTimeline } from '../../support/factories';

describe('getSessionTotals', () => {
  const withoutKeepnet = { keepnetWeightKg: null, keepnetIncludesWeighedFish: false };
  const withKeepnet = { keepnetWeightKg: 40, keepnetIncludesWeighedFish: false };
  const timeline = createTimeline([
    { kind: 'catch', weightKg: 12.5 },
    { kind: 'catch', weightKg: 7.5 },
    { kind: 'catch', weightKg: null },
    { kind: 'rod', type: 'lost_fish' },
  ]);

  it('counts an unweighed fish, but not a lost fish or a keepnet', () => {
    expect(getSessionTotals(withKeepnet, timeline)).toMatchObject({
      fishCount: 3,
      lostFishCount: 1,
    });
  });

  it('averages only the singly weighed fish', () => {
    expect(getSessionTotals(withKeepnet, timeline).averageWeightKg).toBe(10);
  });

  it('never takes the keepnet as the heaviest fish', () => {
    expect(getSessionTotals(withKeepnet, timeline).heaviestWeightKg).toBe(12.5);
  });

  it.each([
    ['no keepnet', withoutKeepnet, 20],
    ['a keepnet without the weighed fish', withKeepnet, 60],
    ['a keepnet with the weighed fish', { ...withKeepnet, keepnetIncludesWeighedFish: true }, 40],
  ])('adds each weight once with %s', (_description, session, expectedWeightKg) => {
    expect(getSessionTotals(session, timeline).totalWeightKg).toBe(expectedWeightKg);
  });

  it('has no heaviest or average weight when no fish was weighed', () => {
    expect(getSessionTotals(withKeepnet, createTimeline([{ kind: 'catch' }]))).toMatchObject({
      heaviestWeightKg: null,
      averageWeightKg: null,
    });
  });
});

describe('countSpecies', () => {
  it('lists the most numerous species first', () => {
    const catches = ['roach', 'bream', 'bream'].map((species) => ({ kind: 'catch', species }));
    expect(countSpecies(createTimeline(catches))).toEqual([
      { species: 'bream', fishCount: 2 },
      { species: 'roach', fishCount: 1 },
    ]);
  });
});

describe('getFeedTotals', () => {
  it('sums quantityKg and feedCastCount per hotspot, largest quantity first', () => {
    const timeline = createTimeline([
      { kind: 'feeding', hotspotId: null, quantityKg: 0.5 },
      { kind: 'feeding', hotspotId: 'bar', quantityKg: 2.5, feedCastCount: 12 },
      { kind: 'feeding', hotspotId: 'bar', quantityKg: 1, feedCastCount: 5 },
    ]);
    expect(getFeedTotals(timeline)).toMatchObject([
      { hotspotId: 'bar', feedingCount: 2, quantityKg: 3.5, feedCastCount: 17 },
      { hotspotId: null, feedingCount: 1, quantityKg: 0.5, feedCastCount: 0 },
    ]);
  });

  it('counts the feedings without a quantity', () => {
    const timeline = createTimeline([{ kind: 'feeding', quantityKg: 1 }, { kind: 'feeding' }]);
    expect(getFeedTotals(timeline)).toMatchObject([{ unweighedFeedingCount: 1 }]);
  });
});
