import { selectNotificationPlan } from '../../selectors/notificationPlanSelectors';
import { StorageWriteError } from '../../stores/StorageWriteError';
import { saveScheduledReminders } from './reminderActions';

const NOT_SET_MESSAGE = 'The reminder was not set. Amble will try again.';

/** Returns `runSync`, which makes the device and the rows match the plan. Calls must not overlap. */
export function createNotificationSync(runtime, reconciler) {
  const { stores } = runtime;
  const { notifier } = runtime.services;
  let failedSourceKeys = new Set();

  async function refreshStatus() {
    const previousStatus = stores.notificationStatus.getState();
    const status = {
      permission: await notifier.permission(),
      ...(await notifier.getDeliverySettings()),
    };
    // An alarm that was set without the exact-alarm permission stays inexact until it is set again.
    if (status.exactAlarmPermission !== previousStatus.exactAlarmPermission) {
      reconciler.invalidateCache();
    }
    stores.notificationStatus.setState(status);
    return status;
  }

  /** Shows one toast when a source starts to fail, and none while it keeps failing. */
  function reportFailures(failedNotifications) {
    const sourceKeys = failedNotifications.flatMap(
      ({ sourceIds, sourceType }) =>
        sourceIds.length > 0 ? sourceIds : [sourceType],
    );
    if (sourceKeys.some(key => !failedSourceKeys.has(key))) {
      stores.toast.showToast(NOT_SET_MESSAGE);
    }
    failedSourceKeys = new Set(sourceKeys);
  }

  async function updateDevice() {
    try {
      const { permission } = await refreshStatus();
      const nowMs = Date.now();
      const plan = selectNotificationPlan(stores, nowMs);
      const pending = permission === 'granted' ? plan.pending : [];
      return await reconciler.applyPlan({ ...plan, pending }, nowMs);
    } catch {
      // The state of the device is unknown, so every planned notification counts as failed.
      reconciler.invalidateCache();
      const { pending } = selectNotificationPlan(stores, Date.now());
      return { scheduled: [], failed: pending };
    }
  }

  return async function runSync() {
    const { scheduled, failed } = await updateDevice();
    reportFailures(failed);
    try {
      saveScheduledReminders(runtime, scheduled);
    } catch (error) {
      // No notification depends on the rows, and the next sync writes them.
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
    }
  };
}
