import { formatDuration, formatHoursMinutesSeconds } from '../../src/domain/time/formatDuration';
import { formatClockTime, formatDay } from '../../src/domain/time/formatTime';
import {
  addMilliseconds,
  isTimestamp,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  replaceWallClockTime,
} from '../../src/domain/time/timestamp';

describe('timestamps', () => {
  it.each(['2027-06-01T15:00:00+02:00', '2027-01-01T00:00:00Z'])('accepts %s', (text) => {
    expect(isTimestamp(text)).toBe(true);
  });

  it.each(['2027-06-01T15:00:00', '2027-02-30T15:00:00Z', '2027-06-01T25:00:00Z', ''])(
    'rejects %j',
    (text) => {
      expect(isTimestamp(text)).toBe(false);
    },
  );

  it('keeps the UTC offset when the wall-clock time is replaced', () => {
    expect(replaceWallClockTime('2027-06-01T15:00:42-05:00', '2027-06-02T03:10')).toBe(
      '2027-06-02T03:10:00-05:00',
    );
  });

  it('keeps the UTC offset when a duration is added', () => {
    expect(addMilliseconds('2027-06-01T23:30:00+02:00', MS_PER_HOUR)).toBe(
      '2027-06-02T00:30:00+02:00',
    );
  });
});

describe('time formats', () => {
  it('shows the recorded wall-clock time', () => {
    expect(formatClockTime('2027-06-01T15:00:00+09:30')).toBe('15:00');
  });

  it.each([
    ['2027-06-01T00:10:00+02:00', 'Today'],
    ['2027-05-31T23:50:00-07:00', 'Yesterday'],
    ['2027-05-01T12:00:00Z', 'Sat 1 May'],
    ['2026-05-01T12:00:00Z', 'Fri 1 May 2026'],
  ])('formats the day of %s as "%s"', (timestamp, expected) => {
    expect(formatDay(timestamp, '2027-06-01T15:00:00+02:00')).toBe(expected);
  });

  it.each([
    [872, '14 h 32 min'],
    [2880, '48 h'],
    [5, '5 min'],
    [-5, '0 min'],
  ])('formats %d minutes as "%s"', (minutes, expected) => {
    expect(formatDuration(minutes * MS_PER_MINUTE)).toBe(expected);
  });

  it('continues the timer past 24 hours', () => {
    expect(formatHoursMinutesSeconds(168 * MS_PER_HOUR + 65_000)).toBe('168:01:05');
  });
});
