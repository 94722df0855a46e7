import { EMPTY_FILTER } from '../../../src/domain/analysis/analysisFilter';
import { runComputation } from '../../../src/domain/computation/Computation';
import { MS_PER_HOUR } from '../../../src/domain/time/timestamp';
import { getOverview } from '../../../src/services/analysis/getOverview';
import {
  createAnalysisDiary,
  createDateFilter,
  getTimeAtHour,
} from '../../support/createAnalysisDiary';

const NOW_HOUR = 100;

/** Analyses one session from hour 0 to `endHour`. `readings` maps hours to hPa. */
function analysePressure({ readings, catchHours = [], endHour = 48, filter = EMPTY_FILTER }) {
  const { database, addTimedSession } = createAnalysisDiary();
  const session = addTimedSession(0, endHour);
  for (const [hour, pressureHpa] of Object.entries(readings))
    session.logEntry('weather', Number(hour), { pressureHpa });
  for (const hour of catchHours) session.logEntry('catch', hour);
  return runComputation(getOverview(database, filter, Date.parse(getTimeAtHour(NOW_HOUR))))
    .pressure;
}

it('gives each interval a dot, including an interval without fish', () => {
  const { dots } = analysePressure({
    readings: { 0: 1012, 6: 1008, 12: 1011 },
    catchHours: [1, 5],
  });
  expect(dots).toMatchObject([
    { changeHpaPer3Hours: -2, fishCount: 2 },
    { changeHpaPer3Hours: 1.5, fishCount: 0 },
  ]);
});

it('counts coinciding intervals in one dot', () => {
  const { dots } = analysePressure({ readings: { 0: 1012, 3: 1010, 6: 1008 } });
  expect(dots).toMatchObject([{ changeHpaPer3Hours: -2, intervalCount: 2 }]);
});

it('totals the fish and hours of each trend', () => {
  const { totalsByTrend } = analysePressure({
    readings: { 0: 1012, 6: 1008, 10: 1008, 12: 1011 },
    catchHours: [1, 2, 5, 7],
    endHour: 12,
  });
  expect(totalsByTrend).toEqual({
    falling: { fishCount: 3, durationMs: 6 * MS_PER_HOUR },
    steady: { fishCount: 1, durationMs: 4 * MS_PER_HOUR },
    rising: { fishCount: 0, durationMs: 2 * MS_PER_HOUR },
  });
});

it('extends the last trend by 3 hours, with their fish', () => {
  const { totalsByTrend } = analysePressure({
    readings: { 0: 1012, 6: 1008 },
    catchHours: [9, 9.25],
  });
  expect(totalsByTrend.falling).toEqual({ fishCount: 1, durationMs: 9 * MS_PER_HOUR });
});

it('ends the extension with the session', () => {
  const { totalsByTrend } = analysePressure({ readings: { 0: 1012, 6: 1008 }, endHour: 7 });
  expect(totalsByTrend.falling.durationMs).toBe(7 * MS_PER_HOUR);
});

it('ends the extension of an active session now', () => {
  const { totalsByTrend } = analysePressure({ readings: { 95: 1012, 98: 1008 }, endHour: null });
  expect(totalsByTrend.falling.durationMs).toBe(5 * MS_PER_HOUR);
});

it('counts a catch at the time of a reading once, in the later interval', () => {
  const { dots } = analysePressure({ readings: { 0: 1012, 6: 1008, 12: 1011 }, catchHours: [6] });
  expect(dots).toMatchObject([{ fishCount: 0 }, { fishCount: 1 }]);
});

it.each([
  ['before the first reading', 1],
  ['in an interval over 24 hours', 20],
  ['after the extension', 40],
])('has no pressure data for a catch %s', (_position, hour) => {
  const readings = { 2: 1012, 5: 1010, 30: 1000, 33: 1002 };
  expect(analysePressure({ readings, catchHours: [3, hour] }).unmatchedFishCount).toBe(1);
});

it('counts only the hours and fish inside the date range', () => {
  const { totalsByTrend } = analysePressure({
    readings: { 18: 1012, 26: 1004 },
    catchHours: [20, 25],
    filter: createDateFilter('2027-05-02'),
  });
  expect(totalsByTrend.falling).toEqual({ fishCount: 1, durationMs: 5 * MS_PER_HOUR });
});

it('forms no interval between the readings of two sessions', () => {
  const { database, addTimedSession } = createAnalysisDiary();
  addTimedSession(0, 4).logEntry('weather', 3, { pressureHpa: 1012 });
  addTimedSession(5, 9).logEntry('weather', 6, { pressureHpa: 1008 });
  expect(
    runComputation(getOverview(database, EMPTY_FILTER, Date.parse(getTimeAtHour(NOW_HOUR))))
      .pressure.dots,
  ).toEqual([]);
});
