// Each function returns the task fields that one edit changes together.
import { MS_PER_HOUR } from '../constants/time';
import {
  getDayOfMonth,
  getInstantMs,
  getTimestamp,
  getWeekday,
} from '../utils/dateKeys';
import { getMovedDates } from './taskRecurrence';

const DEFAULT_REMINDER_TIME = '09:00';

function createRecurrence(type, dueDate) {
  if (type === 'weekdays') {
    return { type, days: [getWeekday(dueDate)] };
  }
  return type === 'monthly'
    ? { type, dayOfMonth: getDayOfMonth(dueDate) }
    : { type };
}

/** The reminder and a monthly recurrence follow the new `dueDate`. */
export function changeDueDate(task, dueDate, dayStartHour) {
  if (dueDate === null || dueDate === task.dueDate) {
    return { dueDate };
  }
  const dates = task.dueDate
    ? getMovedDates(task, dueDate, dayStartHour)
    : { dueDate };
  return task.recurrence?.type === 'monthly'
    ? { ...dates, recurrence: createRecurrence('monthly', dueDate) }
    : dates;
}

/** A task without a due date starts repeating `today`. A null `type` ends the recurrence. */
export function changeRecurrence(task, type, today) {
  if (type === null) {
    return { recurrence: null };
  }
  const dueDate = task.dueDate ?? today;
  return type === task.recurrence?.type
    ? { dueDate }
    : { dueDate, recurrence: createRecurrence(type, dueDate) };
}

/** Returns 09:00 on `dueDate` if that is ahead, otherwise the next full hour. */
export function getDefaultReminderAt(dueDate, nowMs) {
  const morningMs = dueDate ? getInstantMs(dueDate, DEFAULT_REMINDER_TIME) : 0;
  const nextHourMs = new Date(nowMs).setMinutes(0, 0, 0) + MS_PER_HOUR;
  return getTimestamp(morningMs > nowMs ? morningMs : nextHourMs);
}
