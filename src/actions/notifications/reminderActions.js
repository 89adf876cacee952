import { SNOOZE_MINUTES } from '../../constants/notifications';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/time';
import { getReminderId } from '../../domain/notifications/reminders';
import { selectActiveSnoozes } from '../../selectors/notificationPlanSelectors';
import { getTimestamp } from '../../utils/dateKeys';
import { logDose } from '../doseActions';
import { setHabitChecked } from '../habitActions';
import { completeTask } from '../taskActions';

const MESSAGE_DELAY_MS = 5 * MS_PER_SECOND;

/** Adds a one-off notification with `text`, a `{ title, body }`, to the plan. */
export function planMessage({ stores }, text) {
  const fireMs = stores.clock.readCurrentTime().nowMs + MESSAGE_DELAY_MS;
  stores.notificationStatus.setState({ message: { fireMs, text } });
}

/** Also removes the snoozes that the plan no longer reads. */
function snoozeNotification({ stores }, notification) {
  const { nowMs } = stores.clock.readCurrentTime();
  const activeSnoozes = selectActiveSnoozes(stores, nowMs);
  stores.snoozes
    .getAll()
    .filter(snooze => !activeSnoozes.includes(snooze))
    .forEach(stores.snoozes.removeRecord);
  for (const sourceId of notification.sourceIds) {
    stores.snoozes.saveRecord({
      id: getReminderId({ ...notification, sourceId }),
      snoozedUntil: getTimestamp(nowMs + SNOOZE_MINUTES * MS_PER_MINUTE),
      date: notification.date,
    });
  }
}

/** Applies the button `actionId` to every source of `notification`, on the reminder's own date. */
export function answerNotification(
  runtime,
  { notification, actionId, pressedMs },
) {
  const { sourceType, sourceIds, date, time } = notification;
  runtime.runTransaction(() => {
    if (actionId === 'snooze') {
      snoozeNotification(runtime, notification);
    } else if (sourceType === 'task') {
      completeTask(runtime, sourceIds[0]);
    } else if (sourceType === 'habit') {
      setHabitChecked(runtime, sourceIds[0], date, true);
    } else {
      for (const medicationId of sourceIds) {
        logDose(runtime, {
          medicationId,
          date,
          scheduledTime: time,
          status: actionId,
          isTakenNow: true,
          nowMs: pressedMs,
        });
      }
    }
  });
}

/** Makes the `ScheduledReminder` rows match `notifications`, with one row for each source. */
export function saveScheduledReminders(
  { stores, runTransaction },
  notifications,
) {
  const { scheduledReminders } = stores;
  const unmatchedRows = new Map(
    scheduledReminders.getAll().map(row => [row.id, row]),
  );
  runTransaction(() => {
    for (const notification of notifications) {
      const {
        id: osNotificationId,
        sourceType,
        occurrenceKey,
        fireAt,
      } = notification;
      for (const sourceId of notification.sourceIds) {
        const id = getReminderId({ sourceType, sourceId, occurrenceKey });
        if (unmatchedRows.get(id)?.osNotificationId !== osNotificationId) {
          scheduledReminders.saveRecord({
            id,
            sourceType,
            sourceId,
            osNotificationId,
            fireAt,
          });
        }
        unmatchedRows.delete(id);
      }
    }
    unmatchedRows.forEach(row => scheduledReminders.removeRecord(row));
  });
}
