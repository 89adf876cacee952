import {
  applyQuietHours,
  isInQuietHours,
} from '../../src/domain/notifications/quietHours';

test.each([
  ['22:00', '06:00', '21:59', false],
  ['22:00', '06:00', '22:00', true],
  ['22:00', '06:00', '00:00', true],
  ['22:00', '06:00', '05:59', true],
  ['22:00', '06:00', '06:00', false],
  ['13:00', '15:00', '13:00', true],
  ['13:00', '15:00', '15:00', false],
  ['13:00', '15:00', '23:00', false],
  ['07:00', '07:00', '07:00', false],
])(
  'quiet hours %s to %s contain %s: %s',
  (quietStart, quietEnd, time, expected) => {
    expect(isInQuietHours(time, { quietStart, quietEnd })).toBe(expected);
  },
);

test.each([
  ['the clocks go forward', '07:00', '2027-03-14T04:00Z', '2027-03-14T11:00Z'],
  ['the clocks go back', '07:00', '2027-11-07T03:00Z', '2027-11-07T12:00Z'],
  [
    'the end is in the repeated hour',
    '01:30',
    '2027-11-07T06:15Z',
    '2027-11-07T06:15Z',
  ],
])('applyQuietHours when %s', (_, quietEnd, instant, expected) => {
  setTimeZone('America/New_York');

  expect(
    applyQuietHours(Date.parse(instant), { quietStart: '22:00', quietEnd }),
  ).toBe(Date.parse(expected));
});
