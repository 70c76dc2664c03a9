import { formatDateRange, formatDayHeading } from '../date-format.util';

const TODAY = '2027-01-08';

describe('formatDayHeading', () => {
  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-09', 'Sat 9 January'],
    ['2027-01-02', 'Sat 2 January'],
    ['2026-12-31', 'Thu 31 December 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatDayHeading(date, TODAY)).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-04', '2027-01-04', '4 January'],
    ['2027-01-04', '2027-01-10', '4–10 January'],
    ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb'],
    ['2026-12-21', '2026-12-27', '21–27 December 2026'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ])('formats %s to %s as %s', (firstDate, lastDate, expected) => {
    expect(formatDateRange(firstDate, lastDate, TODAY)).toBe(expected);
  });
});
