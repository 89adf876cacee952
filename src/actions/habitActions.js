import { getHistoryAfterChange } from '../domain/habitSchedule';
import {
  selectCheckPartitions,
  selectHabitStartDate,
  selectMonthChecks,
} from '../selectors/habitHistorySelectors';
import { selectHabit, selectIsHabitChecked } from '../selectors/habitSelectors';
import { getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';
import { updateWithUndo } from './recordActions';

/** Applies `changes` from today. A habit that starts today has no earlier schedule to keep. */
function updateHabit(stores, habit, changes) {
  const { today } = stores.clock.readCurrentTime();
  const scheduleHistory =
    selectHabitStartDate(stores, habit) < today
      ? getHistoryAfterChange(habit, changes, today)
      : habit.scheduleHistory;
  return updateWithUndo(stores.habits, habit, { ...changes, scheduleHistory });
}

/** Creates or edits a habit from `values` that match `habitFormSchema`. */
export function saveHabit({ stores }, values) {
  const storedHabit = selectHabit(stores, values.id);
  if (storedHabit) {
    updateHabit(stores, storedHabit, values);
  } else {
    stores.habits.saveRecord({ ...values, createdAt: getTimestamp() });
  }
}

/** `state` is 'active', 'paused' or 'archived'. */
export function setHabitState({ stores }, habit, state) {
  return updateHabit(stores, habit, {
    paused: state === 'paused',
    archived: state === 'archived',
  });
}

/** Does nothing when the habit is deleted or `date` already has that state. */
export function setHabitChecked(runtime, habitId, date, isChecked) {
  const { stores, runTransaction } = runtime;
  if (
    !selectHabit(stores, habitId) ||
    selectIsHabitChecked(stores, habitId, date) === isChecked
  ) {
    return;
  }
  runTransaction(() => {
    // A restored backup can hold a `done: false` record for `date`.
    selectMonthChecks(stores, habitId, date)
      .filter(check => check.date === date)
      .forEach(stores.habitChecks.removeRecord);
    if (isChecked) {
      stores.habitChecks.saveRecord({
        id: createId(),
        habitId,
        date,
        done: true,
      });
    }
  });
}

/** Removes `habit` and all of its checks. */
export function deleteHabit({ stores, runTransaction }, habit) {
  runTransaction(() => {
    selectCheckPartitions(stores, habit.id)
      .flat()
      .forEach(stores.habitChecks.removeRecord);
    stores.habits.removeRecord(habit);
  });
}
