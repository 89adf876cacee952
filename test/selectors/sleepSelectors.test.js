import {
  selectSleepStatusText,
  selectSleepTrend,
} from '../../src/selectors/sleepSelectors';
import { buildSleepLog } from '../support/builders';
import { toTimestamp } from '../support/clock';
import { createTestRuntime } from '../support/runtime';

test('the averages cover the logged nights of the period', () => {
  const { stores } = createTestRuntime({
    sleepLogs: [
      buildSleepLog({ date: '2027-02-23', quality: 1 }),
      buildSleepLog({ date: '2027-02-24', quality: 4 }),
      buildSleepLog({ bedAt: toTimestamp('2027-03-01T23:00'), quality: 5 }),
    ],
  });

  expect(selectSleepTrend(stores, 7).averages).toEqual({
    minutes: 480,
    bedTime: '23:30',
    wakeTime: '07:30',
    quality: 4.5,
  });
});

test.each([
  { dates: [], expected: 'How was last night?' },
  { dates: ['2027-03-02', '2027-03-01'], expected: '7 h 30 min last night' },
  { dates: ['2027-02-20'], expected: '7 h 30 min on Feb 20' },
])('the status for logs on $dates is "$expected"', ({ dates, expected }) => {
  const sleepLogs = dates.map(date => buildSleepLog({ date }));
  const { stores } = createTestRuntime({ sleepLogs });

  expect(selectSleepStatusText(stores)).toBe(expected);
});
