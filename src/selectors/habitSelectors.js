import { getHabitState, isHabitScheduled } from '../domain/habitSchedule';
import { groupBy } from '../utils/arrays';
import { getDayNumber } from '../utils/dateKeys';
import { selectCountedDays, selectMonthChecks } from './habitHistorySelectors';

const SECTION_TITLES = { active: null, paused: 'Paused', archived: 'Archived' };

export function selectHabit({ habits }, habitId) {
  return habits.findById(habitId);
}

/** Returns the habits as list sections by state, in creation order. */
export function selectHabitSections({ habits }) {
  const groups = groupBy(habits.getAll(), getHabitState);
  return Object.entries(SECTION_TITLES)
    .filter(([state]) => groups.has(state))
    .map(([key, title]) => ({ key, title, records: groups.get(key) }));
}

export function selectHabitsDueToday({ habits, clock }) {
  const today = clock.getValue('today');
  return habits.getAll().filter(habit => isHabitScheduled(habit, today));
}

export function selectIsHabitChecked(stores, habitId, date) {
  return selectMonthChecks(stores, habitId, date).some(
    check => check.date === date && check.done,
  );
}

/**
 * Returns `{ scheduledCount, checkedCount }` over all habits for each of the ascending
 * `dates`. A habit counts from its start, and today only once it is checked.
 */
export function selectHabitDayCounts(stores, dates) {
  const range = { startDate: dates[0], endDate: dates[dates.length - 1] };
  const countedDaysByDayNumber = groupBy(
    stores.habits
      .getAll()
      .flatMap(habit => selectCountedDays(stores, habit, range)),
    day => day.dayNumber,
  );
  return dates.map(date => {
    const countedDays = countedDaysByDayNumber.get(getDayNumber(date)) ?? [];
    return {
      scheduledCount: countedDays.length,
      checkedCount: countedDays.filter(day => day.isChecked).length,
    };
  });
}

export function selectHabitsStatusText(stores) {
  const today = stores.clock.getValue('today');
  const dueHabits = selectHabitsDueToday(stores);
  if (dueHabits.length === 0) {
    return stores.habits.getAll().every(habit => habit.archived)
      ? 'Off days are built in'
      : 'Nothing planned today';
  }
  const checkedHabits = dueHabits.filter(habit =>
    selectIsHabitChecked(stores, habit.id, today),
  );
  return `${checkedHabits.length} of ${dueHabits.length} today`;
}
