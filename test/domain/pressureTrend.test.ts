import { MS_PER_HOUR } from '../../src/domain/time/timestamp';
import {
  getLatestPressure,
  getPressureTrend,
  getPressureTrendsByEntryId,
  listPressureIntervals,
} from '../../src/domain/weather/pressureTrend';
import { createTimeline } from '../support/factories';
import { getTestTimestamp } from '../support/testTimes';

/** Each reading is [hour, hPa]. */
function listChanges(...readings) {
  return listPressureIntervals(
    readings.map(([hour, pressureHpa]) => ({
      id: `at-${hour}`,
      instantMs: hour * MS_PER_HOUR,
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

describe('getLatestPressure', () => {
  function getPressureOf(pressuresByTime) {
    const entries = Object.entries(pressuresByTime).map(([time, pressureHpa]) => ({
      kind: 'weather',
      at: getTestTimestamp(time),
      pressureHpa,
    }));
    return getLatestPressure(createTimeline(entries));
  }

  it('returns null without a pressure reading', () => {
    expect(getPressureOf({ '06:00': null })).toBeNull();
  });

  it('has no trend after one reading', () => {
    expect(getPressureOf({ '06:00': 1012 })).toEqual({ pressureHpa: 1012, trend: null });
  });

  it('skips a later weather entry without a pressure', () => {
    expect(getPressureOf({ '06:00': 1012, '09:00': 1008, '12:00': null })).toEqual({
      pressureHpa: 1008,
      trend: 'falling',
    });
  });

  it('keeps the trend when a reading follows within an hour', () => {
    expect(getPressureOf({ '06:00': 1008, '09:00': 1012, '09:20': 1013 })).toEqual({
      pressureHpa: 1013,
      trend: 'rising',
    });
  });
});
