import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getDayOfMonth,
  getInstantMs,
  getLocalTime,
  getLogicalDate,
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

function getLaterDate(left, right) {
  return left > right ? left : right;
}

/** Returns the first occurrence of the repeating `task` after both its due date and `today`. */
export function getNextDueDate(task, today) {
  return findOccurrence(task, addDays(getLaterDate(task.dueDate, today), 1));
}

/**
 * Returns the fields that move `task` to `dueDate`. The reminder keeps its wall-clock
 * time and its lead in days. One that was set after the due date moves onto `dueDate`.
 */
export function getMovedDates(task, dueDate, dayStartHour) {
  const { reminderAt } = task;
  if (reminderAt === null) {
    return { dueDate };
  }
  const startDate = getLaterDate(
    task.dueDate,
    getLogicalDate(reminderAt, dayStartHour),
  );
  const reminderDate = addDays(
    getCalendarDate(reminderAt),
    countDaysBetween(startDate, dueDate),
  );
  const reminderMs = getInstantMs(reminderDate, getLocalTime(reminderAt));
  return { dueDate, reminderAt: getTimestamp(reminderMs) };
}

/** Returns the open instance, with the id `id`, that follows the repeating `doneTask`. */
export function createNextInstance(doneTask, id, dayStartHour) {
  const doneDate = getLogicalDate(doneTask.doneAt, dayStartHour);
  return {
    ...doneTask,
    ...getMovedDates(
      doneTask,
      getNextDueDate(doneTask, doneDate),
      dayStartHour,
    ),
    id,
    status: 'open',
    createdAt: doneTask.doneAt,
    doneAt: null,
    subtasks: doneTask.subtasks.map(subtask => ({ ...subtask, done: false })),
  };
}

/** Returns the instance that completing `doneTask` created, if it is among `openTasks` and unedited. */
export function findUneditedNextInstance(openTasks, doneTask, dayStartHour) {
  return openTasks
    .filter(task => task.createdAt === doneTask.doneAt)
    .find(task => {
      const expectedTask = createNextInstance(doneTask, task.id, dayStartHour);
      return JSON.stringify(task) === JSON.stringify(expectedTask);
    });
}

/**
 * Returns the fields that move the past-due `task` to `targetDate`, or to no date when
 * that is null. A repeating task moves to its first occurrence from then on instead.
 * A reminder that is still ahead on a one-off task stays where it is.
 */
export function getRescheduledDates(
  task,
  targetDate,
  { today, nowMs, dayStartHour },
) {
  if (task.recurrence) {
    const dueDate = findOccurrence(task, targetDate ?? today);
    return getMovedDates(task, dueDate, dayStartHour);
  }
  return targetDate === null || Date.parse(task.reminderAt) > nowMs
    ? { dueDate: targetDate }
    : getMovedDates(task, targetDate, dayStartHour);
}
