import { formatKindStreak } from '../../src/screens/habits/habitText';
import {
  selectHabitStatistics,
  selectKindStreak,
  selectRemainingGraceDayCount,
} from '../../src/selectors/habitProgressSelectors';
import { buildHabitCheck } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import {
  buildHabitRecords,
  getStoredHabit,
  HABIT_ID,
} from '../support/habitRecords';
import { createTestRuntime } from '../support/runtime';

function runSelector(selector, options) {
  const runtime = createTestRuntime(options);
  return selector(runtime.stores, getStoredHabit(runtime));
}

function getStreakText(options) {
  return formatKindStreak(runSelector(selectKindStreak, options));
}

describe('selectKindStreak', () => {
  test.each([
    ['xx.x.xx', '5-day kind streak'],
    ['xx...xx', 'Fresh start'],
    ['xxxxx...', '5-day kind streak'],
    ['xxxxx....', 'Fresh start'],
    ['x.xxx.xx.x', '7-day kind streak'],
    ['x...xxxxxx', '6-day kind streak'],
    ['xxx.xxxx..x', 'Fresh start'],
    ['xxx.xxxx..xx', '6-day kind streak'],
    ['...', 'Kind streak starts here'],
    ['....', 'Fresh start'],
  ])('a daily habit with history %s shows "%s"', (pattern, expected) => {
    expect(getStreakText(buildHabitRecords(pattern))).toBe(expected);
  });

  test('a check on an unscheduled day adds nothing', () => {
    const records = buildHabitRecords('xxxxxxx', { days: [1, 3, 5] });

    expect(getStreakText(records)).toBe('3-day kind streak');
  });

  test('a habit scheduled twice a week keeps its streak through any gap', () => {
    const records = buildHabitRecords('xxxxxxx'.padEnd(90, '.'), {
      days: [0, 6],
    });

    expect(getStreakText(records)).toBe('2-day kind streak');
  });

  test('misses count from a first check that precedes the creation date', () => {
    const createdAt = toTimestamp('2027-03-02T09:00');

    expect(getStreakText(buildHabitRecords('x...x', { createdAt }))).toBe(
      'Fresh start',
    );
  });

  test('a habit created before dayStartHour starts on the previous date', () => {
    const createdAt = toTimestamp('2027-02-28T01:00');
    const records = buildHabitRecords('x', { createdAt });

    expect(getStreakText({ ...records, settings: { dayStartHour: 4 } })).toBe(
      'Fresh start',
    );
  });

  test.each([
    ['03:59', '5-day kind streak'],
    ['04:00', 'Fresh start'],
  ])(
    'with dayStartHour 4, a third unchecked day at %s shows "%s"',
    (time, expected) => {
      setNow(`2027-03-03T${time}`);
      const records = buildHabitRecords('xxxxx...');

      expect(getStreakText({ ...records, settings: { dayStartHour: 4 } })).toBe(
        expected,
      );
    },
  );

  test.each([
    ['a duplicate', { date: '2027-03-01' }],
    ['a done: false', { date: '2027-03-02', done: false }],
    ['a future', { date: '2027-03-03' }],
  ])('%s record adds nothing', (_, values) => {
    const records = buildHabitRecords('xx.');
    records.habitChecks.push(buildHabitCheck({ habitId: HABIT_ID, ...values }));

    expect(getStreakText(records)).toBe('2-day kind streak');
  });

  test('an unbroken streak spans ten years', () => {
    expect(getStreakText(buildHabitRecords('x'.repeat(3653)))).toBe(
      '3,653-day kind streak',
    );
  });

  test('reads only the first month and the months since the latest break', () => {
    const runtime = createTestRuntime(
      buildHabitRecords('...xxxxxxxxxx'.padStart(365, 'x')),
    );
    const habit = getStoredHabit(runtime);
    const getSpy = jest.spyOn(runtime.services.storage, 'get');

    selectKindStreak(runtime.stores, habit);

    expect(getSpy.mock.calls.map(([key]) => key.slice(-7))).toEqual([
      '2026-03',
      '2027-03',
      '2027-02',
    ]);
  });
});

describe('selectRemainingGraceDayCount', () => {
  test.each([
    ['xxxxxx.', 2],
    ['x.xxxxxxx', 2],
    ['x.xxxxxx', 1],
    ['xx.x.xx', 0],
    ['x....xx', 0],
  ])('history %s leaves %i', (pattern, expected) => {
    expect(
      runSelector(selectRemainingGraceDayCount, buildHabitRecords(pattern)),
    ).toBe(expected);
  });
});

describe('selectHabitStatistics', () => {
  function getStatistics(pattern, overrides) {
    return runSelector(
      selectHabitStatistics,
      buildHabitRecords(pattern, overrides),
    );
  }

  test('the best streak is the count shown just before the third miss', () => {
    expect(getStatistics('xxx.xxxx..xx').bestStreak).toBe(7);
  });

  test('a check on an unscheduled day counts only as done', () => {
    expect(getStatistics('xx.xxxx', { days: [1, 3, 5] })).toEqual({
      bestStreak: 2,
      doneCount: 6,
      ratePercentage: 67,
    });
  });

  test.each([
    ['.', null],
    ['x..', 50],
    ['x.x', 67],
  ])('today joins the rate once checked: %s gives %s', (pattern, expected) => {
    expect(getStatistics(pattern).ratePercentage).toBe(expected);
  });

  test.each([
    [29, 97],
    [30, 100],
  ])('a single miss %i days ago gives a rate of %i', (dayCount, expected) => {
    expect(getStatistics(`x.${'x'.repeat(dayCount)}`).ratePercentage).toBe(
      expected,
    );
  });
});
