import {
  addDays,
  addMonths,
  countDaysBetween,
  getInstantMs,
  getLogicalDate,
  getTimestamp,
  getWeekday,
  listDatesEndingOn,
} from '../../src/utils/dateKeys';

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-13', 2, '2027-03-15'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('countDaysBetween ignores a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('getWeekday returns 0 for Sunday', () => {
  expect(getWeekday('2027-03-07')).toBe(0);
});

test('listDatesEndingOn lists the oldest date first', () => {
  expect(listDatesEndingOn('2027-03-01', 2)).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

test.each([
  ['2027-03-03T00:00', 0, '2027-03-03'],
  ['2027-03-03T03:59', 4, '2027-03-02'],
  ['2027-03-03T04:00', 4, '2027-03-03'],
])('%s with dayStartHour %i belongs to %s', (localTime, hour, expected) => {
  expect(getLogicalDate(new Date(localTime), hour)).toBe(expected);
});

test('getInstantMs moves a skipped wall-clock time forward', () => {
  setTimeZone('America/New_York');

  expect(getTimestamp(getInstantMs('2027-03-14', '02:30'))).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});
