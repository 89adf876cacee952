import {
  deleteHabit,
  saveHabit,
  setHabitChecked,
  setHabitState,
} from '../../src/actions/habitActions';
import { EVERY_DAY } from '../../src/constants/time';
import { selectKindStreak } from '../../src/selectors/habitProgressSelectors';
import { buildHabitCheck } from '../support/builders';
import { setNow } from '../support/clock';
import {
  buildHabitRecords,
  getStoredHabit,
  HABIT_ID,
  listCheckDates,
} from '../support/habitRecords';
import { createTestRuntime, restartRuntime } from '../support/runtime';

function getStreak(runtime) {
  runtime.stores.clock.refreshTime();
  return selectKindStreak(runtime.stores, getStoredHabit(runtime));
}

describe('setHabitChecked', () => {
  test('a repeated check stores one record', () => {
    const runtime = createTestRuntime(buildHabitRecords('.'));

    setHabitChecked(runtime, HABIT_ID, '2027-03-02', true);
    setHabitChecked(runtime, HABIT_ID, '2027-03-02', true);

    expect(listCheckDates(restartRuntime(runtime))).toEqual(['2027-03-02']);
  });

  test('a deleted habit is ignored', () => {
    const runtime = createTestRuntime();

    setHabitChecked(runtime, HABIT_ID, '2027-03-02', true);

    expect(listCheckDates(runtime)).toEqual([]);
  });

  test('a check replaces a done: false record', () => {
    const runtime = createTestRuntime({
      ...buildHabitRecords('.'),
      habitChecks: [buildHabitCheck({ habitId: HABIT_ID, done: false })],
    });

    setHabitChecked(runtime, HABIT_ID, '2027-03-02', true);

    expect(runtime.stores.habitChecks.getAll()).toMatchObject([{ done: true }]);
  });

  test('unchecking removes every record of the date', () => {
    const records = buildHabitRecords('xx');
    records.habitChecks.push(buildHabitCheck({ habitId: HABIT_ID }));
    const runtime = createTestRuntime(records);

    setHabitChecked(runtime, HABIT_ID, '2027-03-02', false);

    expect(listCheckDates(runtime)).toEqual(['2027-03-01']);
  });
});

describe('saveHabit', () => {
  test('two schedule edits on one day keep the original schedule for the past', () => {
    const runtime = createTestRuntime(buildHabitRecords('xx.'));

    saveHabit(runtime, { id: HABIT_ID, days: [1] });
    saveHabit(runtime, { id: HABIT_ID, days: [2] });

    expect(getStoredHabit(runtime)).toMatchObject({
      days: [2],
      scheduleHistory: [{ lastDate: '2027-03-01', days: EVERY_DAY }],
    });
  });

  test('a rename records no earlier schedule', () => {
    const runtime = createTestRuntime(buildHabitRecords('xx.'));

    saveHabit(runtime, { id: HABIT_ID, name: 'Walk', days: EVERY_DAY });

    expect(getStoredHabit(runtime).scheduleHistory).toEqual([]);
  });

  test('an edit on the start date records no earlier schedule', () => {
    const runtime = createTestRuntime(buildHabitRecords('.'));

    saveHabit(runtime, { id: HABIT_ID, days: [1] });

    expect(getStoredHabit(runtime).scheduleHistory).toEqual([]);
  });
});

describe('setHabitState', () => {
  test.each(['paused', 'archived'])(
    'the streak continues after a month %s',
    state => {
      const runtime = createTestRuntime(buildHabitRecords('xxx.'));
      setHabitState(runtime, getStoredHabit(runtime), state);
      setNow('2027-04-02T10:00');

      setHabitState(runtime, getStoredHabit(runtime), 'active');
      setHabitChecked(runtime, HABIT_ID, '2027-04-02', true);

      expect(getStreak(runtime)).toMatchObject({ status: 'active', count: 4 });
    },
  );

  test("a pause keeps today's check in the streak", () => {
    const runtime = createTestRuntime(buildHabitRecords('xxx'));

    setHabitState(runtime, getStoredHabit(runtime), 'paused');

    expect(getStreak(runtime).count).toBe(3);
  });
});

describe('deleteHabit', () => {
  test('removes the checks of that habit only', () => {
    const records = buildHabitRecords('xxxxx');
    records.habitChecks.push(
      buildHabitCheck({ habitId: `${HABIT_ID}-2`, date: '2027-01-05' }),
    );
    const runtime = createTestRuntime(records);

    deleteHabit(runtime, getStoredHabit(runtime));

    expect(listCheckDates(restartRuntime(runtime))).toEqual(['2027-01-05']);
  });

  test('a failed write keeps the checks', () => {
    const runtime = createTestRuntime(buildHabitRecords('x.x'));
    runtime.services.storage.failWrites();

    expect(() => deleteHabit(runtime, getStoredHabit(runtime))).toThrow(
      'Storage write failed',
    );

    expect(listCheckDates(restartRuntime(runtime))).toEqual([
      '2027-02-28',
      '2027-03-02',
    ]);
  });
});
