import { listDeliveries } from '../domain/notifications/deliveries';
import {
  DISPLAY_TIMEOUT_MS,
  planNotifications,
} from '../domain/notifications/planNotifications';
import {
  createRefillReminder,
  createTaskReminder,
} from '../domain/notifications/reminders';
import { addDays } from '../utils/dateKeys';
import { selectRunningTimer } from './focusSelectors';
import { selectRefillReminders } from './medicationSelectors';
import { selectQuietHours } from './notificationStatusSelectors';
import { selectRecurringReminders } from './recurringReminderSelectors';
import { selectLocale, selectLogicalDate } from './settingsSelectors';
import { selectOpenTasks } from './taskSelectors';

const UPCOMING_DELIVERY_COUNT = 5;

/** Returns the snoozes whose notification is pending or may be on display. */
export function selectActiveSnoozes({ snoozes }, nowMs) {
  return snoozes
    .getAll()
    .filter(
      snooze => nowMs - Date.parse(snooze.snoozedUntil) < DISPLAY_TIMEOUT_MS,
    );
}

function selectPlanInput(stores, nowMs) {
  const { settings, notificationStatus } = stores;
  const snoozes = selectActiveSnoozes(stores, nowMs);
  // Quiet hours can move a reminder of yesterday into the future, and a snooze an older one.
  const startDate = snoozes.reduce(
    (earliestDate, { date }) =>
      date && date < earliestDate ? date : earliestDate,
    addDays(selectLogicalDate(stores, nowMs), -1),
  );
  return {
    reminders: [
      ...selectRecurringReminders(stores, startDate, nowMs),
      ...selectRefillReminders(stores).map(createRefillReminder),
      ...selectOpenTasks(stores)
        .filter(task => task.reminderAt)
        .map(createTaskReminder),
    ],
    snoozes,
    quietHours: selectQuietHours(stores),
    timer: selectRunningTimer(stores),
    message: notificationStatus.getValue('message'),
    preferences: {
      appLock: settings.getValue('appLock'),
      showMedicationNames: settings.getValue('showMedicationNames'),
      locale: selectLocale(stores),
    },
    nowMs,
  };
}

export function selectNotificationPlan(stores, nowMs) {
  return planNotifications(selectPlanInput(stores, nowMs));
}

/** Returns the next `deliveries`, and `renewalAt`: the time up to which all are scheduled, or null for no limit. */
export function selectUpcomingReminders(stores) {
  const nowMs = stores.clock.getValue('nowMs');
  const input = selectPlanInput(stores, nowMs);
  const renewal = planNotifications(input).pending.find(
    ({ sourceType }) => sourceType === 'renewal',
  );
  return {
    deliveries: listDeliveries(input)
      .filter(({ fireMs }) => fireMs > nowMs)
      .slice(0, UPCOMING_DELIVERY_COUNT),
    renewalAt: renewal?.fireAt ?? null,
  };
}
