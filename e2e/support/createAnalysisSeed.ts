import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import type { Catch } from '../../src/domain/catches/catch';
import { addMilliseconds, MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time/timestamp';

const FIRST_START_AT = '2025-05-03T06:00:00+01:00';

/** One ended session of 12 hours for each list of catches, a week apart from 3 May 2025. */
export function createAnalysisSeed(catchesBySession: Partial<Catch>[][], venueName = 'North Lake') {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const venue = addRow('venues', { name: venueName, createdAt: FIRST_START_AT });
  const swim = addRow('swims', { venueId: venue.id, name: 'Peg 4', createdAt: FIRST_START_AT });
  catchesBySession.forEach((catches, index) => {
    const startAt = addMilliseconds(FIRST_START_AT, index * 7 * MS_PER_DAY);
    const endAt = addMilliseconds(startAt, 12 * MS_PER_HOUR);
    const session = addRow('sessions', { swimId: swim.id, startAt, endAt, status: 'ended' });
    for (const values of catches) {
      addEntry('catch', {
        sessionId: session.id,
        at: addMilliseconds(startAt, MS_PER_HOUR),
        species: 'mirror',
        ...values,
      });
    }
  });
  return { diary };
}
