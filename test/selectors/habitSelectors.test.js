import {
  selectHabitDayCounts,
  selectHabitsStatusText,
} from '../../src/selectors/habitSelectors';
import { buildHabit } from '../support/builders';
import { buildHabitRecords } from '../support/habitRecords';
import { createTestRuntime } from '../support/runtime';

const DATES = ['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-02'];

function addUncheckedHabit(records, overrides) {
  return { ...records, habits: [...records.habits, buildHabit(overrides)] };
}

describe('selectHabitDayCounts', () => {
  function listFractions(records, dates = DATES) {
    return selectHabitDayCounts(createTestRuntime(records).stores, dates).map(
      ({ checkedCount, scheduledCount }) => `${checkedCount}/${scheduledCount}`,
    );
  }

  test('a habit counts from its start', () => {
    expect(listFractions(buildHabitRecords('x.x'))).toEqual([
      '0/0',
      '1/1',
      '0/1',
      '1/1',
    ]);
  });

  test('today counts only the checked habits', () => {
    const records = addUncheckedHabit(buildHabitRecords('xxxx'));

    expect(listFractions(records)).toEqual(['1/2', '1/2', '1/2', '1/1']);
  });

  test('an archived habit counts on the days before it was archived', () => {
    const records = buildHabitRecords('x...', {
      archived: true,
      scheduleHistory: [{ lastDate: '2027-02-28', days: [0, 1, 6] }],
    });

    expect(listFractions(records)).toEqual(['1/1', '0/1', '0/0', '0/0']);
  });

  test('a past period ignores later days', () => {
    expect(listFractions(buildHabitRecords('.xxx'), ['2027-02-27'])).toEqual([
      '0/1',
    ]);
  });
});

describe('selectHabitsStatusText', () => {
  function getStatusText(records) {
    return selectHabitsStatusText(createTestRuntime(records).stores);
  }

  test('invites when there is no habit', () => {
    expect(getStatusText({})).toBe('Off days are built in');
  });

  test("counts today's checks", () => {
    expect(getStatusText(addUncheckedHabit(buildHabitRecords('x')))).toBe(
      '1 of 2 today',
    );
  });

  test('says when no habit is scheduled today', () => {
    expect(getStatusText({ habits: [buildHabit({ days: [0] })] })).toBe(
      'Nothing planned today',
    );
  });
});
