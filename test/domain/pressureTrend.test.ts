import {
  getPressureTrend,
  getPressureTrendsByEntryId,
  listPressureIntervals,
} from '../../src/domain/weather/pressureTrend';
import { createTimeline } from '../support/factories';

const HOUR_MS = 3_600_000;

/** Each reading is [hour, hPa]. */
function listChanges(...readings) {
  return listPressureIntervals(
    readings.map(([hour, pressureHpa]) => ({
      id: `at-${hour}`,
      instantMs: hour * HOUR_MS,
      pressureHpa,
    })),
  ).map(({ changeHpaPer3Hours }) => changeHpaPer3Hours);
}

describe('getPressureTrend', () => {
  it.each([
    [-1, 'falling'],
    [-0.99, 'steady'],
    [0.99, 'steady'],
    [1, 'rising'],
  ])('classifies %d hPa per 3 hours as %s', (change, expectedTrend) => {
    expect(getPressureTrend(change)).toBe(expectedTrend);
  });
});

describe('listPressureIntervals', () => {
  it('scales each change to 3 hours', () => {
    expect(listChanges([0, 1010], [6, 1006], [7, 1007])).toEqual([-2, 3]);
  });

  it('returns no interval for one reading', () => {
    expect(listChanges([0, 1010])).toEqual([]);
  });

  it('skips a reading less than an hour after the last kept one', () => {
    expect(listChanges([0, 1010], [0.75, 990], [1.5, 1011])).toEqual([2]);
  });

  it('keeps an interval of exactly 24 hours', () => {
    expect(listChanges([0, 1010], [24, 1002])).toEqual([-1]);
  });

  it('omits an interval over 24 hours and continues from its end', () => {
    expect(listChanges([0, 1010], [25, 1000], [28, 1002])).toEqual([2]);
  });

  it('reaches the threshold despite binary rounding', () => {
    expect(listChanges([0, 1024.1], [3, 1023.1])).toEqual([-1]);
  });
});

describe('getPressureTrendsByEntryId', () => {
  it('gives the trend to the entry that ends the interval', () => {
    const timeline = createTimeline([
      { kind: 'weather', id: 'first', at: '2027-06-01T06:00:00+02:00', pressureHpa: 1010 },
      { kind: 'weather', id: 'sky-only', at: '2027-06-01T08:00:00+02:00', sky: 'rain' },
      { kind: 'weather', id: 'second', at: '2027-06-01T09:00:00+02:00', pressureHpa: 1008 },
    ]);
    expect([...getPressureTrendsByEntryId(timeline)]).toEqual([['second', 'falling']]);
  });
});
