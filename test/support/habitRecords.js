import { listDatesEndingOn } from '../../src/utils/dateKeys';
import { buildHabit, buildHabitCheck } from './builders';
import { toTimestamp } from './clock';

export const HABIT_ID = 'walk';

/**
 * Returns `{ habits, habitChecks }` for one habit. `pattern` has a character per day
 * from its creation through 2 March 2027: 'x' is checked and '.' is not.
 */
export function buildHabitRecords(pattern, overrides) {
  const dates = listDatesEndingOn('2027-03-02', pattern.length);
  const habit = buildHabit({
    id: HABIT_ID,
    createdAt: toTimestamp(`${dates[0]}T09:00`),
    ...overrides,
  });
  const habitChecks = dates
    .filter((_, index) => pattern[index] === 'x')
    .map(date => buildHabitCheck({ habitId: habit.id, date }));
  return { habits: [habit], habitChecks };
}

export function getStoredHabit({ stores }) {
  return stores.habits.findById(HABIT_ID);
}

export function listCheckDates({ stores }) {
  return stores.habitChecks.getAll().map(check => check.date);
}
