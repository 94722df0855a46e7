import { EMPTY_FILTER } from '../../src/domain/analysis/analysisFilter';
import { addMilliseconds, MS_PER_HOUR } from '../../src/domain/time/timestamp';
import { createTestDatabase } from './createTestDatabase';
import { addEntry, addSession, addSwim } from './factories';

/** The time `hours` after the midnight that starts 1 May 2027. */
export function getTimeAtHour(hours: number) {
  return addMilliseconds('2027-05-01T00:00:00+02:00', hours * MS_PER_HOUR);
}

export function createDateFilter(firstDate: string, lastDate = firstDate) {
  return { ...EMPTY_FILTER, dateRange: { firstDate, lastDate } };
}

/** A diary with one swim, whose sessions and entries are timed by `getTimeAtHour`. */
export function createAnalysisDiary(database = createTestDatabase()) {
  const swim = addSwim(database);

  /** The session is active when `endHour` is null. */
  function addTimedSession(startHour, endHour, sessionValues = {}) {
    const { id } = addSession(database, {
      swimId: swim.id,
      startAt: getTimeAtHour(startHour),
      endAt: endHour === null ? null : getTimeAtHour(endHour),
      ...sessionValues,
    });
    const logEntry = (kind, hour, values = {}) =>
      addEntry(database, kind, { sessionId: id, at: getTimeAtHour(hour), ...values });
    const logCatches = (count, values = {}, hour = startHour + 1) =>
      Array.from({ length: count }, () => logEntry('catch', hour, values));
    return { id, logEntry, logCatches };
  }

  /** 3 fish on boilie on 1 May, and 2 on tiger nut on 3 May. */
  function addTwoSessions(secondSessionValues = {}) {
    const first = addTimedSession(6, 18);
    const second = addTimedSession(54, 60, secondSessionValues);
    first.logCatches(3, { bait: 'Boilie', weightKg: 10 });
    second.logCatches(2, { bait: 'Tiger nut', species: 'common', weightKg: 7 });
    return { first, second };
  }

  return { database, swim, addTimedSession, addTwoSessions };
}
