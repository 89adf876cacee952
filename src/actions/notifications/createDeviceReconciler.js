import {
  findObsoleteNotifications,
  hasSameContent,
} from '../../domain/notifications/planComparison';

/** Makes the device match a plan, and calls `notifier` only for the notifications that differ. */
export function createDeviceReconciler(notifier) {
  // The pending and displayed notifications by id, or null before the device was read.
  let deviceNotifications = null;
  // A force-stop clears Android's alarms but not their list, so only these ids are trusted.
  const scheduledIds = new Set();

  /** Makes the next `applyPlan` read the device and schedule everything again. */
  function invalidateCache() {
    deviceNotifications = null;
    scheduledIds.clear();
  }

  async function cancelNotification(id) {
    await notifier.cancel(id);
    deviceNotifications.delete(id);
    scheduledIds.delete(id);
  }

  function isOnDevice(notification) {
    const deviceNotification = deviceNotifications.get(notification.id);
    return (
      deviceNotification !== undefined &&
      hasSameContent(notification, deviceNotification)
    );
  }

  function isScheduled(notification) {
    return scheduledIds.has(notification.id) && isOnDevice(notification);
  }

  /** Returns 'scheduled', 'skipped' or 'failed'. */
  async function scheduleNotification(notification) {
    // The process can be suspended during a sync, and resume after `fireAt`.
    const isPast = Date.parse(notification.fireAt) <= Date.now();
    try {
      if (isPast || (await notifier.schedule(notification)) === 'denied') {
        return 'skipped';
      }
      deviceNotifications.set(notification.id, notification);
      scheduledIds.add(notification.id);
      return 'scheduled';
    } catch {
      // A different version may hold private text or cover a logged dose. An equal one can still fire.
      if (!isOnDevice(notification)) {
        await cancelNotification(notification.id);
      }
      return 'failed';
    }
  }

  /** Returns the notifications of `plan.pending` as `{ scheduled, skipped, failed }`. */
  async function applyPlan(plan, nowMs) {
    if (!deviceNotifications) {
      const notifications = await notifier.listNotifications();
      deviceNotifications = new Map(
        notifications.map(notification => [notification.id, notification]),
      );
    }
    const obsoleteNotifications = findObsoleteNotifications(
      [...deviceNotifications.values()],
      plan,
      nowMs,
    );
    for (const { id } of obsoleteNotifications) {
      await cancelNotification(id);
    }
    const notificationsByResult = { scheduled: [], skipped: [], failed: [] };
    for (const notification of plan.pending) {
      const result = isScheduled(notification)
        ? 'scheduled'
        : await scheduleNotification(notification);
      notificationsByResult[result].push(notification);
    }
    return notificationsByResult;
  }

  return { applyPlan, invalidateCache };
}
