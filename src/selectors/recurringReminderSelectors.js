import { MAX_PENDING_NOTIFICATIONS } from '../constants/notifications';
import { getHabitState, isHabitScheduled } from '../domain/habitSchedule';
import { DOSE_PRIORITY_DAY_COUNT } from '../domain/notifications/deliveries';
import {
  createDayReminder,
  createDoseReminder,
  getGroupKey,
} from '../domain/notifications/reminders';
import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getWeekday,
  listDatesEndingOn,
} from '../utils/dateKeys';
import { selectIsHabitChecked } from './habitSelectors';
import { selectDoseSlots, selectMedications } from './medicationSelectors';
import { selectRoutineRun } from './routineSelectors';
import { selectLogicalDate } from './settingsSelectors';

const WEEK_DAY_COUNT = 7;

function selectHabitReminders(stores, dates) {
  const dayStartHour = stores.settings.getValue('dayStartHour');
  return stores.habits
    .getAll()
    .filter(habit => habit.reminderTime && getHabitState(habit) === 'active')
    .flatMap(habit => {
      const creationDate = selectLogicalDate(stores, habit.createdAt);
      return dates
        .filter(
          date =>
            date >= creationDate &&
            isHabitScheduled(habit, date) &&
            !selectIsHabitChecked(stores, habit.id, date),
        )
        .map(date => createDayReminder('habit', habit, date, dayStartHour));
    });
}

function selectRoutineReminders(stores, dates) {
  const dayStartHour = stores.settings.getValue('dayStartHour');
  return stores.routines
    .getAll()
    .filter(routine => routine.reminderTime)
    .flatMap(routine =>
      dates
        .filter(
          date =>
            routine.days.includes(getWeekday(date)) &&
            !selectRoutineRun(stores, routine.id, date)?.completedAt,
        )
        .map(date => createDayReminder('routine', routine, date, dayStartHour)),
    );
}

function selectDoseReminders(stores, dates) {
  const medications = selectMedications(stores).filter(
    medication => medication.active && medication.reminderEnabled,
  );
  return selectDoseSlots(stores, dates, medications)
    .filter(slot => slot.isPending)
    .map(createDoseReminder);
}

function selectRemindersOn(stores, dates) {
  return [
    ...selectDoseReminders(stores, dates),
    ...selectHabitReminders(stores, dates),
    ...selectRoutineReminders(stores, dates),
  ];
}

/**
 * Returns the unanswered dose, habit and routine reminders from `startDate`, as far ahead
 * as the plan can use: past the notification budget, and through the doses' priority period.
 */
export function selectRecurringReminders(stores, startDate, nowMs) {
  const calendarDate = getCalendarDate(nowMs);
  const reminders = [];
  const futureGroupKeys = new Set();
  // Schedules repeat weekly, so the first batch has every source, and an empty batch is the last.
  let endDate = calendarDate;
  let dayCount = countDaysBetween(startDate, calendarDate) + 1 + WEEK_DAY_COUNT;
  let batch;
  do {
    endDate = addDays(endDate, WEEK_DAY_COUNT);
    batch = selectRemindersOn(stores, listDatesEndingOn(endDate, dayCount));
    dayCount = WEEK_DAY_COUNT;
    for (const reminder of batch) {
      reminders.push(reminder);
      if (reminder.dueMs > nowMs) {
        futureGroupKeys.add(getGroupKey(reminder));
      }
    }
  } while (
    batch.length > 0 &&
    futureGroupKeys.size <= MAX_PENDING_NOTIFICATIONS
  );

  const doseEndDate = addDays(calendarDate, DOSE_PRIORITY_DAY_COUNT);
  if (endDate >= doseEndDate) {
    return reminders;
  }
  const doseDates = listDatesEndingOn(
    doseEndDate,
    countDaysBetween(endDate, doseEndDate),
  );
  return reminders.concat(selectDoseReminders(stores, doseDates));
}
