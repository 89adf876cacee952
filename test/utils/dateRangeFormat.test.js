import { formatDateRange } from '../../src/utils/dateRangeFormat';

test.each([
  ['2027-03-04', '2027-03-10', 'March 4 to 10'],
  ['2027-02-25', '2027-03-03', 'Feb 25 to Mar 3'],
  ['2026-12-15', '2027-01-13', 'Dec 15, 2026 to Jan 13'],
  ['2026-11-15', '2026-12-14', 'Nov 15 to Dec 14, 2026'],
])('%s through %s is formatted as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-03-10')).toBe(expected);
});
