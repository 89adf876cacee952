import { sleepFormSchema } from '../../src/domain/schemas/sleepLogSchema';
import {
  calculateMeanTime,
  getSleepInstants,
  getSleepMinutes,
} from '../../src/domain/sleepTimes';
import { toTimestamp } from '../support/clock';

test.each([
  { bedTime: '23:30', expected: '2027-02-28T23:30' },
  { bedTime: '01:15', expected: '2027-03-01T01:15' },
])(
  'bedTime $bedTime before 07:00 on 1 March is $expected',
  ({ bedTime, expected }) => {
    expect(
      getSleepInstants({ date: '2027-03-01', bedTime, wakeTime: '07:00' }),
    ).toEqual({
      bedAt: toTimestamp(expected),
      wakeAt: toTimestamp('2027-03-01T07:00'),
    });
  },
);

test.each([
  { direction: 'forward', date: '2027-03-14', bedTime: '01:30', expected: 390 },
  { direction: 'back', date: '2027-11-07', bedTime: '00:30', expected: 570 },
])(
  '$bedTime to 09:00 is $expected minutes when the clocks go $direction',
  ({ date, bedTime, expected }) => {
    setTimeZone('America/New_York');

    const instants = getSleepInstants({ date, bedTime, wakeTime: '09:00' });

    expect(getSleepMinutes(instants)).toBe(expected);
  },
);

test.each([
  ['equal times', '2027-03-02', '07:00', '07:00'],
  ['times that a skipped hour reverses', '2027-03-14', '02:30', '03:00'],
])('the form schema refuses %s', (_, date, bedTime, wakeTime) => {
  setTimeZone('America/New_York');

  const { error } = sleepFormSchema.safeParse({
    date,
    bedTime,
    wakeTime,
    quality: 3,
  });

  expect(error.flatten().fieldErrors).toEqual({
    wakeTime: ['Wake time needs to be after bed time.'],
  });
});

test.each([
  { times: ['23:00', '01:00'], expected: '00:00' },
  { times: ['22:00', '00:30'], expected: '23:15' },
  { times: ['11:00', '13:00'], expected: '12:00' },
  { times: ['06:45'], expected: '06:45' },
])('the mean of $times is $expected', ({ times, expected }) => {
  expect(calculateMeanTime(times)).toBe(expected);
});
