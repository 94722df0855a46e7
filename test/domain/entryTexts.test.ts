import {
  describeBait,
  describeFeeding,
  describeWeather,
} from '../../src/components/entries/describeEntries';
import { searchIdeas } from '../../src/domain/entries/searchIdeas';
import { createEntry } from '../support/factories';

describe('describeFeeding', () => {
  it.each([
    [{ feedCastCount: 12 }, '12 spombs, hemp and corn'],
    [{ method: 'catapult', feedCastCount: 1 }, '1 pouch, hemp and corn'],
    [{ method: 'hand' }, 'By hand, hemp and corn'],
    [{ baitDesc: 'Mainline Cell' }, 'Spomb, Mainline Cell'],
  ])('describes %j as "%s"', (values, expectedText) => {
    expect(describeFeeding(createEntry('feeding', values))).toBe(expectedText);
  });
});

describe('describeBait', () => {
  it('omits an absent size', () => {
    expect(describeBait(createEntry('bait', { flavour: 'Squid' }))).toBe('Boilie, squid');
  });
});

describe('describeWeather', () => {
  it.each([
    [{ windDir: 'SW', windStrength: 'moderate', sky: 'cloudy' }, 'SW moderate, cloudy'],
    [{ windDir: 'N' }, 'N wind'],
    [{ windStrength: 'strong' }, 'Strong wind'],
    [{ windStrength: 'calm', sky: 'fog' }, 'Calm, fog'],
    [{ sky: 'rain' }, 'Rain'],
    [{ pressureHpa: 1008 }, 'Weather'],
  ])('gives %j the title "%s"', (values, expectedTitle) => {
    expect(describeWeather(createEntry('weather', values)).title).toBe(expectedTitle);
  });

  it('lists each measurement, including zero', () => {
    const entry = createEntry('weather', { airTempC: 0, waterTempC: 4.5, pressureHpa: 1008 });
    expect(describeWeather(entry).details).toEqual(['0 °C', 'water 4.5 °C', '1008 hPa']);
  });
});

describe('searchIdeas', () => {
  const ideas = [
    { id: 'a', text: 'Try the far margin', venueName: 'North Lake', swimName: 'Peg 4' },
    { id: 'b', text: 'Кукуруза, 100% natural', venueName: null, swimName: null },
  ];

  it.each([
    ['  ', ['a', 'b']],
    ['MARGIN try', ['a']],
    ['north margin', ['a']],
    ['кукуруза', ['b']],
    ['%', ['b']],
    ['margin natural', []],
  ])('matches %j with the ideas %j', (searchText, expectedIds) => {
    expect(searchIdeas(ideas, searchText).map(({ id }) => id)).toEqual(expectedIds);
  });
});
