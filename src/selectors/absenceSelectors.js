import { getDateOfDayNumber } from '../utils/dateKeys';
import { selectCountedDays } from './habitHistorySelectors';
import { selectPastDueTasks } from './taskSelectors';

/** Returns `{ habit, startDate }` for each habit with misses after its last check in `absence`. */
export function selectAbsencePauses(stores, absence) {
  return stores.habits.getAll().flatMap(habit => {
    const countedDays = selectCountedDays(stores, habit, absence);
    const lastCheckIndex = countedDays.findIndex(day => day.isChecked);
    const missCount =
      lastCheckIndex === -1 ? countedDays.length : lastCheckIndex;
    const firstMiss = countedDays[missCount - 1];
    return firstMiss
      ? { habit, startDate: getDateOfDayNumber(firstMiss.dayNumber) }
      : [];
  });
}

/**
 * Returns what "Start light" would change for the unanswered absence, as
 * `{ hasPastDueTasks, hasHabitMisses }`, or null when there is nothing.
 */
export function selectAbsenceChanges(stores) {
  const absence = stores.settings.getValue('absence');
  if (!absence) {
    return null;
  }
  const pastDueTasks = selectPastDueTasks(
    stores,
    stores.clock.getValue('today'),
  );
  const hasHabitMisses = selectAbsencePauses(stores, absence).length > 0;
  // A due date that passed after the return is cleared too, but does not cause the offer.
  return hasHabitMisses ||
    pastDueTasks.some(task => task.dueDate <= absence.endDate)
    ? { hasPastDueTasks: pastDueTasks.length > 0, hasHabitMisses }
    : null;
}
