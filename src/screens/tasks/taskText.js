import { getEnergyOption } from '../../constants/energyOptions';
import {
  findDayPreset,
  formatInstantTime,
  formatRelativeDate,
  formatRelativeDateInSentence,
  formatWeekdays,
} from '../../utils/dateFormat';
import { getLogicalDate } from '../../utils/dateKeys';
import { formatCount, joinDetails } from '../../utils/textFormat';

function formatStepProgress({ subtasks }) {
  const doneCount = subtasks.filter(subtask => subtask.done).length;
  return (
    subtasks.length > 0 &&
    `${doneCount} of ${formatCount(subtasks.length, 'step')}`
  );
}

function formatRecurrence({ type, days }, locale) {
  if (type !== 'weekdays') {
    return `Repeats ${type}`;
  }
  const daysText = formatWeekdays(days, locale);
  return `Repeats ${findDayPreset(days) ? daysText.toLowerCase() : daysText}`;
}

function formatReminder(
  { reminderAt, dueDate },
  { today, dayStartHour, locale },
) {
  const date = getLogicalDate(reminderAt, dayStartHour);
  const time = formatInstantTime(reminderAt, locale);
  if (date < today) {
    return null;
  }
  return date === (dueDate ?? today)
    ? `Reminder at ${time}`
    : `Reminder: ${formatRelativeDate(date, today)}, ${time}`;
}

/** Returns the detail line of a row in Tasks. */
export function formatTaskDetails(task, { today, dayStartHour, locale }) {
  if (task.status === 'done') {
    return joinDetails(formatStepProgress(task));
  }
  return joinDetails(
    task.dueDate &&
      task.dueDate !== today &&
      formatRelativeDate(task.dueDate, today),
    formatStepProgress(task),
    task.recurrence && formatRecurrence(task.recurrence, locale),
    task.reminderAt && formatReminder(task, { today, dayStartHour, locale }),
  );
}

/** Returns the detail lines of a row on Today. */
export function formatSuggestionDetails(task, today) {
  const { dueDate, energy, subtasks } = task;
  const nextStep = subtasks.find(subtask => !subtask.done);
  const details = joinDetails(
    dueDate &&
      (dueDate < today ? 'Earlier' : formatRelativeDate(dueDate, today)),
    energy && `${getEnergyOption(energy).label} energy`,
    formatStepProgress(task),
  );
  return nextStep ? `${details}\nNext: ${nextStep.text}` : details;
}

/** Returns "Done yesterday", or "Done" when `doneAt` is null. */
export function formatDoneStatus({ doneAt }, today, dayStartHour) {
  if (!doneAt) {
    return 'Done';
  }
  const doneDate = getLogicalDate(doneAt, dayStartHour);
  return `Done ${formatRelativeDateInSentence(doneDate, today)}`;
}
