import { selectInsights } from '../../src/selectors/insightSelectors';
import {
  buildFocusSession,
  buildHabit,
  buildHabitCheck,
  buildMoodEntry,
  buildRoutine,
  buildRoutineRun,
  buildSleepLog,
} from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { createTestRuntime } from '../support/runtime';

const LAST_FOUR_DATES = [
  '2027-02-27',
  '2027-02-28',
  '2027-03-01',
  '2027-03-02',
];
const LAST_THREE_DATES = LAST_FOUR_DATES.slice(1);

function selectWeek(collections) {
  return selectInsights(createTestRuntime(collections).stores, 7, 0);
}

test.each([
  { dayCount: 7, offset: 0, expected: ['2027-02-24', '2027-03-02'] },
  { dayCount: 7, offset: 1, expected: ['2027-02-17', '2027-02-23'] },
  { dayCount: 30, offset: 0, expected: ['2027-02-01', '2027-03-02'] },
  { dayCount: 30, offset: 2, expected: ['2026-12-03', '2027-01-01'] },
])(
  '$dayCount days at offset $offset span $expected',
  ({ dayCount, offset, expected }) => {
    const { dates } = selectInsights(
      createTestRuntime().stores,
      dayCount,
      offset,
    );

    expect([dates[0], dates.at(-1)]).toEqual(expected);
  },
);

test('a period across a month boundary reads both months', () => {
  const { metrics } = selectWeek({
    moodEntries: [
      buildMoodEntry({ date: '2027-02-23', score: 1 }),
      buildMoodEntry({ date: '2027-02-24', score: 2 }),
      buildMoodEntry({ date: '2027-02-28', score: 3 }),
      buildMoodEntry({ date: '2027-03-01', score: 5 }),
    ],
  });

  expect(metrics.mood.values).toEqual([2, null, null, null, 3, 5, null]);
});

test('the mood average is the mean of the daily means', () => {
  const { metrics } = selectWeek({
    moodEntries: [
      ...[1, 2, 3].map(score => buildMoodEntry({ date: '2027-03-01', score })),
      buildMoodEntry({ date: '2027-03-02', score: 5 }),
    ],
  });

  expect(metrics.mood.average).toBe(3.5);
});

test('the focus average ignores days without a session', () => {
  const { metrics } = selectWeek({
    focusSessions: [
      buildFocusSession({ date: '2027-02-26', actualMin: 25 }),
      buildFocusSession({ date: '2027-02-26', actualMin: 25 }),
      buildFocusSession({ date: '2027-03-01', actualMin: 10 }),
    ],
  });

  expect(metrics.focus).toMatchObject({ average: 30, total: 60, dayCount: 2 });
});

test.each([
  { state: 'completed', expected: 3 },
  { state: 'stopped', expected: 3 },
  { state: 'running', expected: null },
])(
  'a $state session gives a focus average of $expected',
  ({ state, expected }) => {
    const session = buildFocusSession({
      state,
      actualMin: 3,
      startedAt: toTimestamp('2027-03-02T09:55'),
      endedAt: state === 'running' ? null : toTimestamp('2027-03-02T09:58'),
    });

    const { metrics } = selectWeek({ focusSessions: [session] });

    expect(metrics.focus.average).toBe(expected);
  },
);

test('the sleep average uses the elapsed time of a daylight-saving night', () => {
  setTimeZone('America/New_York');
  setNow('2027-03-15T10:00');

  const { metrics } = selectWeek({
    sleepLogs: [
      buildSleepLog({
        date: '2027-03-14',
        bedAt: toTimestamp('2027-03-14T01:30'),
        wakeAt: toTimestamp('2027-03-14T09:00'),
      }),
      buildSleepLog({ date: '2027-03-15' }),
    ],
  });

  expect(metrics.sleep).toMatchObject({
    values: [null, null, null, null, null, 390, 450],
    average: 420,
  });
});

test.each([
  { checkedDates: ['2027-02-27'], values: [100, 0, 0, null], average: 33 },
  {
    checkedDates: ['2027-02-27', '2027-03-02'],
    values: [100, 0, 0, 100],
    average: 50,
  },
])(
  'a habit started on 27 February and checked on $checkedDates has a rate of $average',
  ({ checkedDates, values, average }) => {
    const habit = buildHabit({ createdAt: toTimestamp('2027-02-27T09:00') });

    const { metrics } = selectWeek({
      habits: [habit],
      habitChecks: checkedDates.map(date =>
        buildHabitCheck({ habitId: habit.id, date }),
      ),
    });

    expect(metrics.habits).toMatchObject({
      values: [null, null, null, ...values],
      average,
    });
  },
);

test.each([
  { checkedTodayCount: 1, comparisonCount: 0 },
  { checkedTodayCount: 2, comparisonCount: 1 },
])(
  'after two full days, $checkedTodayCount of 3 habits today gives $comparisonCount comparisons',
  ({ checkedTodayCount, comparisonCount }) => {
    const habits = [buildHabit(), buildHabit(), buildHabit()];
    const habitChecks = LAST_THREE_DATES.flatMap(date =>
      habits
        .slice(0, date === '2027-03-02' ? checkedTodayCount : 3)
        .map(habit => buildHabitCheck({ habitId: habit.id, date })),
    );
    const moodEntries = LAST_FOUR_DATES.map(date => buildMoodEntry({ date }));

    const { comparisons } = selectWeek({ habits, habitChecks, moodEntries });

    expect(comparisons).toHaveLength(comparisonCount);
  },
);

test.each([
  { kind: 'morning', isFinished: true, comparisonCount: 1 },
  { kind: 'morning', isFinished: false, comparisonCount: 0 },
  { kind: 'winddown', isFinished: true, comparisonCount: 0 },
])(
  'three $kind runs with isFinished $isFinished give $comparisonCount comparisons',
  ({ kind, isFinished, comparisonCount }) => {
    const routine = buildRoutine({ kind });

    const { comparisons } = selectWeek({
      routines: [routine],
      routineRuns: LAST_THREE_DATES.map(date =>
        buildRoutineRun({
          routineId: routine.id,
          date,
          completedAt: isFinished ? toTimestamp(`${date}T07:45`) : null,
        }),
      ),
      focusSessions: LAST_FOUR_DATES.map(date => buildFocusSession({ date })),
    });

    expect(comparisons).toHaveLength(comparisonCount);
  },
);
