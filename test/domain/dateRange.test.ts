import { getDateRange } from '../../src/domain/analysis/dateRange';
import { formatDateRange } from '../../src/domain/time/formatDateRange';

describe('getDateRange', () => {
  it.each([
    ['today', '2027-03-05', '2027-03-05'],
    ['last_7_days', '2027-02-27', '2027-03-05'],
    ['last_30_days', '2027-02-04', '2027-03-05'],
    ['last_12_months', '2026-03-06', '2027-03-05'],
    ['this_year', '2027-01-01', '2027-12-31'],
    ['last_year', '2026-01-01', '2026-12-31'],
  ])('resolves %s from the local date', (preset, firstDate, lastDate) => {
    expect(getDateRange(preset, '2027-03-05T23:30:00-08:00')).toEqual({ firstDate, lastDate });
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-03-14', '2027-03-14', '14 Mar 2027'],
    ['2027-03-14', '2027-10-03', '14 Mar – 3 Oct 2027'],
    ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
  ])('formats %s to %s', (firstDate, lastDate, expectedText) => {
    expect(formatDateRange(firstDate, lastDate)).toBe(expectedText);
  });
});
