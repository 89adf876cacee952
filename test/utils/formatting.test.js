import {
  formatDateRange,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatWeekdays,
} from '../../src/utils/dateFormat';
import { formatCount, getExcerpt } from '../../src/utils/textFormat';

test.each([
  ['2027-03-01', 'Yesterday'],
  ['2027-03-02', 'Today'],
  ['2027-03-03', 'Tomorrow'],
  ['2027-03-08', 'Monday'],
  ['2027-03-09', 'March 9'],
  ['2026-12-24', 'December 24, 2026'],
])('formatRelativeDate shows %s as "%s" on 2027-03-02', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-02')).toBe(expected);
});

test.each([
  ['2027-03-04', '2027-03-10', 'March 4 to 10'],
  ['2027-02-25', '2027-03-03', 'Feb 25 to Mar 3'],
  ['2026-12-15', '2027-01-13', 'Dec 15, 2026 to Jan 13'],
  ['2026-11-15', '2026-12-14', 'Nov 15 to Dec 14, 2026'],
])('%s through %s is formatted as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-03-10')).toBe(expected);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['21:30', false, '9:30 PM'],
  ['21:30', true, '21:30'],
])(
  'formatTime shows %s with uses24HourClock %s as "%s"',
  (time, uses24HourClock, expected) => {
    expect(formatTime(time, { uses24HourClock })).toBe(expected);
  },
);

test.each([
  [45, '45 min'],
  [59.6, '1 h'],
  [416, '6 h 56 min'],
])('formatDuration shows %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('formatWeekdays starts at firstWeekday', () => {
  expect(formatWeekdays([0, 3], { firstWeekday: 1 })).toBe('Wed, Sun');
});

test.each([
  [1, '1 task'],
  [21900, '21,900 tasks'],
])('formatCount shows %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'task')).toBe(expected);
});

test('getExcerpt cuts at a word boundary', () => {
  expect(getExcerpt('call the\ndentist today', 12)).toBe('call the…');
});

test('getExcerpt does not divide a surrogate pair', () => {
  expect(getExcerpt('🌿🌿🌿', 3)).toBe('🌿…');
});
