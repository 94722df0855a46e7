import { createSessionFormSchema } from '../../../src/domain/session/createSessionFormSchema';
import {
  formatSessionDates,
  formatSessionTimes,
} from '../../../src/domain/session/formatSessionTimes';
import { getValidMatchStartAt, snapToLastEntry } from '../../../src/domain/session/sessionTimes';
import { createTimeline } from '../../support/factories';

const createTimestamp = (time) => `2027-06-01T${time}+02:00`;
const NOW = createTimestamp('15:00:00');
const TIMELINE = createTimeline([
  { kind: 'idea', at: createTimestamp('09:00:00') },
  { kind: 'catch', at: createTimestamp('12:30:40') },
]);

describe('createSessionFormSchema', () => {
  function validateTimes(startTime, endTime, { status = 'ended', timeline = TIMELINE } = {}) {
    return createSessionFormSchema(status, timeline, () => NOW).validate({
      swimId: 'peg-4',
      discipline: 'carp',
      startAt: startTime && createTimestamp(startTime),
      endAt: endTime && createTimestamp(endTime),
    });
  }

  it('accepts times equal to those of the first and last entries', async () => {
    await expect(validateTimes('09:00:00', '12:30:40')).resolves.toBeDefined();
  });

  it('accepts an active session without endAt', async () => {
    await expect(validateTimes('06:00:00', null, { status: 'active' })).resolves.toBeDefined();
  });

  it.each([
    ['09:01:00', '14:00:00', 'Start no later than your first entry, 1 Jun 09:00'],
    ['06:00:00', '12:29:00', 'End no earlier than your last entry, 1 Jun 12:30'],
    ['06:00:00', '15:01:00', 'The end cannot be in the future'],
    ['06:00:00', null, 'Choose the time'],
    [null, '14:00:00', 'Choose the time'],
  ])('rejects %s to %s with "%s"', async (startTime, endTime, expectedMessage) => {
    await expect(validateTimes(startTime, endTime)).rejects.toThrow(expectedMessage);
  });

  it('rejects a startAt in the future', async () => {
    await expect(validateTimes('15:01:00', null, { status: 'active' })).rejects.toThrow(
      'The start cannot be in the future',
    );
  });

  it('rejects an endAt before startAt', async () => {
    await expect(validateTimes('10:00:00', '09:00:00', { timeline: [] })).rejects.toThrow(
      'The end cannot be before the start',
    );
  });
});

describe('snapToLastEntry', () => {
  it.each([
    ['12:29:00', '12:29:00'],
    ['12:30:00', '12:30:40'],
    ['12:31:00', '12:31:00'],
  ])('maps %s to %s', (time, expectedTime) => {
    expect(snapToLastEntry(createTimestamp(time), TIMELINE)).toBe(createTimestamp(expectedTime));
  });
});

describe('getValidMatchStartAt', () => {
  const startAt = createTimestamp('08:00:00');

  it('keeps a matchStartAt after startAt', () => {
    const matchStartAt = createTimestamp('09:00:00');
    expect(getValidMatchStartAt({ startAt, matchStartAt })).toBe(matchStartAt);
  });

  it('clears a matchStartAt after endAt', () => {
    const [endAt, matchStartAt] = [createTimestamp('09:00:00'), createTimestamp('09:01:00')];
    expect(getValidMatchStartAt({ startAt, endAt, matchStartAt })).toBeNull();
  });

  it('clears a matchStartAt before startAt', () => {
    const matchStartAt = createTimestamp('07:59:00');
    expect(getValidMatchStartAt({ startAt, matchStartAt })).toBeNull();
  });
});

describe('formatSessionDates', () => {
  it.each([
    ['2027-05-01', '2027-05-01', 'Sat 1 May'],
    ['2027-04-30', '2027-05-02', '30 Apr – 2 May'],
    ['2025-04-30', '2025-05-02', '30 Apr – 2 May 2025'],
    ['2025-12-31', '2026-01-01', '31 Dec 2025 – 1 Jan 2026'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    const session = { startAt: `${startDate}T06:00:00Z`, endAt: `${endDate}T18:00:00Z` };
    expect(formatSessionDates(session, NOW)).toBe(expectedText);
  });
});

describe('formatSessionTimes', () => {
  it.each([
    ['2027-05-01T17:30:00Z', '09:00 – 17:30'],
    ['2027-05-03T08:00:00Z', 'Sat 09:00 – Mon 08:00'],
    [null, 'Since Sat 09:00'],
  ])('formats an endAt of %s as "%s"', (endAt, expectedText) => {
    expect(formatSessionTimes({ startAt: '2027-05-01T09:00:00Z', endAt })).toBe(expectedText);
  });
});
