// A reminder is one occurrence of a source:
// `{ sourceType, sourceId, occurrenceKey, dueMs, name, date?, time?, ignoresQuietHours? }`.
// Only recurring reminders have `date`: the day that an answer to them applies to.
import { addDays, getInstantMs, getMinutesOfDay } from '../../utils/dateKeys';

export function getReminderId({ sourceType, sourceId, occurrenceKey }) {
  return `${sourceType}/${sourceId}/${occurrenceKey}`;
}

/** Reminders with the same group key and fire time share one notification. */
export function getGroupKey(reminder) {
  return reminder.sourceType === 'med'
    ? `med/${reminder.occurrenceKey}`
    : getReminderId(reminder);
}

export function createTaskReminder(task) {
  return {
    sourceType: 'task',
    sourceId: task.id,
    occurrenceKey: task.reminderAt,
    dueMs: Date.parse(task.reminderAt),
    name: task.title,
  };
}

/** `source` is a habit or a routine. A time before `dayStartHour` is in the night after `date`. */
export function createDayReminder(sourceType, source, date, dayStartHour) {
  const time = source.reminderTime;
  const isAfterMidnight = getMinutesOfDay(time) < dayStartHour * 60;
  return {
    sourceType,
    sourceId: source.id,
    occurrenceKey: `${date}T${time}`,
    dueMs: getInstantMs(isAfterMidnight ? addDays(date, 1) : date, time),
    name: source.name,
    date,
  };
}

export function createDoseReminder({ medication, date, time, dosage }) {
  return {
    sourceType: 'med',
    sourceId: medication.id,
    occurrenceKey: `${date}T${time}`,
    dueMs: getInstantMs(date, time),
    name: `${medication.name} ${dosage}`.trim(),
    date,
    time,
    ignoresQuietHours: medication.ignoreQuietHours,
  };
}

export function createRefillReminder({ medication, key, date, time }) {
  return {
    sourceType: 'refill',
    sourceId: medication.id,
    occurrenceKey: key,
    dueMs: getInstantMs(date, time),
    name: medication.name,
  };
}
