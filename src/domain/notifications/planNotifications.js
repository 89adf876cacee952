import { MS_PER_HOUR } from '../../constants/time';
import { getTimestamp } from '../../utils/dateKeys';
import { fitToBudget, listDeliveries } from './deliveries';
import { getDeliveryText, RENEWAL_TEXT, TIMER_TEXTS } from './notificationText';

// Under a day, so that a displayed reminder is cleared before the next day's arrives.
export const DISPLAY_TIMEOUT_MS = 20 * MS_PER_HOUR;

/** The result holds all that an action needs, so that it applies to the reminder's own date. */
function createReminderNotification(delivery, preferences) {
  const { sourceType, occurrenceKey, date, time } = delivery.reminders[0];
  const { title, body } = getDeliveryText(delivery, preferences);
  return {
    id: delivery.id,
    fireAt: getTimestamp(delivery.fireMs),
    title,
    body,
    sourceType,
    sourceIds: delivery.reminders.map(reminder => reminder.sourceId),
    occurrenceKey,
    date,
    time,
    requiresUnlock: preferences.appLock,
  };
}

function createPlainNotification(sourceType, fireMs, text, sourceIds = []) {
  const fireAt = getTimestamp(fireMs);
  return {
    id: `${sourceType}@${fireMs}`,
    fireAt,
    ...text,
    sourceType,
    sourceIds,
    occurrenceKey: fireAt,
  };
}

/** Returns the timer and the message, which always get a slot and ignore quiet hours. */
function listReservedNotifications({ timer, message, nowMs }) {
  return [
    timer?.endMs > nowMs &&
      createPlainNotification('timer', timer.endMs, TIMER_TEXTS[timer.phase], [
        timer.sessionId,
      ]),
    message?.fireMs > nowMs &&
      createPlainNotification('message', message.fireMs, message.text),
  ].filter(Boolean);
}

function isDisplayable({ fireMs, reminders }, nowMs) {
  const isRecurring = reminders[0].date !== undefined;
  const hasTimedOut = isRecurring && nowMs - fireMs >= DISPLAY_TIMEOUT_MS;
  return fireMs <= nowMs && !hasTimedOut;
}

/**
 * Returns what the device should hold at `nowMs`: the `pending` notifications to schedule,
 * and the `due` ones, whose time has come and which may stay on display.
 * `input` is `{ reminders, snoozes, quietHours, timer, message, preferences, nowMs }`.
 */
export function planNotifications(input) {
  const { preferences, nowMs } = input;
  const deliveries = listDeliveries(input);
  const reservedNotifications = listReservedNotifications(input);
  const { fittingDeliveries, firstOmittedMs } = fitToBudget(
    deliveries,
    reservedNotifications.length,
    nowMs,
  );
  const createNotification = delivery =>
    createReminderNotification(delivery, preferences);

  const pending = [
    ...reservedNotifications,
    ...fittingDeliveries.map(createNotification),
  ];
  if (firstOmittedMs !== null) {
    pending.push(
      createPlainNotification('renewal', firstOmittedMs, RENEWAL_TEXT),
    );
  }
  const due = deliveries
    .filter(delivery => isDisplayable(delivery, nowMs))
    .map(createNotification);
  return { pending, due };
}
