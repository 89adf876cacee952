// Habits and medications keep earlier schedules in `scheduleHistory`, oldest first.
// An entry applies from the day after the previous entry through its `lastDate`.
// The record's own fields apply after the last entry.
import { addDays } from '../utils/dateKeys';

/** Returns the entry in force on `date`, or undefined when the current schedule is. */
export function findPastSchedule(scheduleHistory, date) {
  return scheduleHistory.find(schedule => date <= schedule.lastDate);
}

/**
 * Returns `scheduleHistory` with `outgoingSchedule` recorded for the days before
 * `changeDate`. A schedule that was in force on none of those days is dropped.
 */
export function appendPastSchedule(
  scheduleHistory,
  outgoingSchedule,
  changeDate,
) {
  const lastDate = addDays(changeDate, -1);
  return findPastSchedule(scheduleHistory, lastDate)
    ? scheduleHistory
    : [...scheduleHistory, { ...outgoingSchedule, lastDate }];
}
