import { logMood } from '../../src/actions/moodActions';
import {
  selectMoodStatusText,
  selectMoodTrend,
} from '../../src/selectors/moodSelectors';
import { buildMoodEntry } from '../support/builders';
import { setNow } from '../support/clock';
import { createTestRuntime, restartRuntime } from '../support/runtime';

test('check-ins stay on 5 and 6 March after a move to Tokyo', () => {
  setTimeZone('America/New_York');
  const runtime = createTestRuntime();
  setNow('2027-03-05T20:00');
  logMood(runtime, 2);
  setNow('2027-03-06T08:00');
  logMood(runtime, 4);

  setTimeZone('Asia/Tokyo');
  const { dates, values } = selectMoodTrend(restartRuntime(runtime).stores, 7);

  expect(dates.slice(-2)).toEqual(['2027-03-05', '2027-03-06']);
  expect(values.slice(-2)).toEqual([2, 4]);
});

test('a check-in before dayStartHour is charted on the day before', () => {
  setNow('2027-03-03T01:30');
  const runtime = createTestRuntime({ settings: { dayStartHour: 4 } });

  logMood(runtime, 3);

  expect(selectMoodTrend(runtime.stores, 1)).toMatchObject({
    dates: ['2027-03-02'],
    values: [3],
  });
});

test('frequent emotions cover only the period', () => {
  const { stores } = createTestRuntime({
    moodEntries: [
      buildMoodEntry({ date: '2027-02-23', emotions: ['Tired'] }),
      buildMoodEntry({ date: '2027-02-24', emotions: ['Calm'] }),
    ],
  });

  expect(selectMoodTrend(stores, 7).frequentEmotions).toEqual([
    { emotion: 'Calm', count: 1 },
  ]);
});

test.each([
  { dates: [], expected: 'Check in with one tap' },
  { dates: ['2027-03-02', '2027-03-01'], expected: 'Good at 9:00 AM' },
  { dates: ['2027-03-01'], expected: 'Good yesterday' },
  { dates: ['2027-01-09', '2026-12-31'], expected: 'Good on Jan 9' },
])(
  'the status for check-ins on $dates is "$expected"',
  ({ dates, expected }) => {
    const moodEntries = dates.map(date => buildMoodEntry({ date }));
    const { stores } = createTestRuntime({ moodEntries });

    expect(selectMoodStatusText(stores)).toBe(expected);
  },
);
