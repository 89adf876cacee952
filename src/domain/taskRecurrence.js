import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getDayOfMonth,
  getInstantMs,
  getLocalTime,
  getTimestamp,
  getWeekday,
} from '../utils/dateKeys';

/** A month that is shorter than `dayOfMonth` uses its last day. */
function isMonthlyOccurrence(date, dayOfMonth) {
  const day = getDayOfMonth(date);
  const isLastDay = getDayOfMonth(addDays(date, 1)) === 1;
  return day === dayOfMonth || (isLastDay && day < dayOfMonth);
}

function isOccurrence({ recurrence, dueDate }, date) {
  switch (recurrence.type) {
    case 'weekdays':
      return recurrence.days.includes(getWeekday(date));
    case 'weekly':
      return getWeekday(date) === getWeekday(dueDate);
    case 'monthly':
      return isMonthlyOccurrence(date, recurrence.dayOfMonth);
    default:
      return true;
  }
}

/** Returns the first date, `startDate` included, on which the repeating `task` occurs. */
function findOccurrence(task, startDate) {
  let date = startDate;
  while (!isOccurrence(task, date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** Returns the fields that move `task` to `dueDate`. The reminder keeps its wall-clock time. */
export function getMovedDates(task, dueDate) {
  if (task.reminderAt === null) {
    return { dueDate };
  }
  const reminderDate = addDays(
    getCalendarDate(task.reminderAt),
    countDaysBetween(task.dueDate, dueDate),
  );
  const reminderMs = getInstantMs(reminderDate, getLocalTime(task.reminderAt));
  return { dueDate, reminderAt: getTimestamp(reminderMs) };
}

/** Returns the open instance that follows `task`, due after both its due date and `today`. */
export function createNextInstance(task, { id, createdAt, today }) {
  const lastDate = task.dueDate > today ? task.dueDate : today;
  return {
    ...task,
    ...getMovedDates(task, findOccurrence(task, addDays(lastDate, 1))),
    id,
    createdAt,
    subtasks: task.subtasks.map(subtask => ({ ...subtask, done: false })),
  };
}

/**
 * Returns the instance that completing `doneTask` on `doneDate` created, if it is
 * still among `openTasks` and unedited.
 */
export function findUneditedNextInstance(openTasks, doneTask, doneDate) {
  const openTask = { ...doneTask, status: 'open', doneAt: null };
  return openTasks
    .filter(task => task.createdAt === doneTask.doneAt)
    .find(task => {
      const expectedTask = createNextInstance(openTask, {
        id: task.id,
        createdAt: task.createdAt,
        today: doneDate,
      });
      return JSON.stringify(task) === JSON.stringify(expectedTask);
    });
}

/**
 * Returns the fields that move the past-due `task` to `targetDate`, or to no date when
 * that is null. A repeating task moves to its first occurrence from then on instead.
 * A reminder that is still ahead on a one-off task stays where it is.
 */
export function getRescheduledDates(task, targetDate, { today, nowMs }) {
  if (task.recurrence) {
    return getMovedDates(task, findOccurrence(task, targetDate ?? today));
  }
  return targetDate === null || Date.parse(task.reminderAt) > nowMs
    ? { dueDate: targetDate }
    : getMovedDates(task, targetDate);
}
