import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayNumber,
  getWeekday,
  getWeekdayOfDayNumber,
  padTwoDigits,
} from '../utils/dateKeys';
import { appendPastSchedule, findPastSchedule } from './scheduleHistory';

/** Returns 'active', 'paused' or 'archived'. */
export function getHabitState(habit) {
  if (habit.archived) {
    return 'archived';
  }
  return habit.paused ? 'paused' : 'active';
}

function getCurrentWeekdays(habit) {
  return getHabitState(habit) === 'active' ? habit.days : [];
}

function getWeekdaysOn(habit, date) {
  return (
    findPastSchedule(habit.scheduleHistory, date)?.days ??
    getCurrentWeekdays(habit)
  );
}

/** Uses the schedule in force on `date`. Paused and archived days are unscheduled. */
export function isHabitScheduled(habit, date) {
  return getWeekdaysOn(habit, date).includes(getWeekday(date));
}

/**
 * Returns the scheduled days of `month` as `{ dayNumber, isChecked }`, newest first.
 * `checkedDates` is a Set. A checked day may use the previous day's schedule, so that
 * a pause or an edit made after the check does not remove it from the streak.
 */
export function listScheduledDays(habit, month, checkedDates) {
  const dayNumberOffset = getDayNumber(`${month}-01`) - 1;
  const dayCount = countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  const scheduledDays = [];
  for (let dayOfMonth = dayCount; dayOfMonth >= 1; dayOfMonth -= 1) {
    const date = `${month}-${padTwoDigits(dayOfMonth)}`;
    const dayNumber = dayNumberOffset + dayOfMonth;
    const weekday = getWeekdayOfDayNumber(dayNumber);
    const isChecked = checkedDates.has(date);
    if (
      getWeekdaysOn(habit, date).includes(weekday) ||
      (isChecked && getWeekdaysOn(habit, addDays(date, -1)).includes(weekday))
    ) {
      scheduledDays.push({ dayNumber, isChecked });
    }
  }
  return scheduledDays;
}

/** Returns the `scheduleHistory` that keeps the days before `today` as they are after `changes`. */
export function getHistoryAfterChange(habit, changes, today) {
  const days = getCurrentWeekdays(habit);
  const nextDays = getCurrentWeekdays({ ...habit, ...changes });
  return days.join() === nextDays.join()
    ? habit.scheduleHistory
    : appendPastSchedule(habit.scheduleHistory, { days }, today);
}

/** Returns the `scheduleHistory` in which `startDate` through `endDate` are unscheduled. */
export function getHistoryWithPause(habit, startDate, endDate) {
  const { scheduleHistory } = habit;
  return [
    ...appendPastSchedule(
      scheduleHistory.filter(({ lastDate }) => lastDate < startDate),
      { days: getWeekdaysOn(habit, addDays(startDate, -1)) },
      startDate,
    ),
    { lastDate: endDate, days: [] },
    ...scheduleHistory.filter(({ lastDate }) => lastDate > endDate),
  ];
}
