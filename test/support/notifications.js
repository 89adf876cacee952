import { getCalendarDate, getLocalTime } from '../../src/utils/dateKeys';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { setNow } from './clock';
import { createTestRuntime } from './runtime';

export function syncNotifications(runtime) {
  return runtime.notificationScheduler.syncNotifications();
}

/** Takes the options of `createSeededServices`, plus `device` for `createFakeNotifier`. */
export async function createSyncedRuntime({ device, ...options } = {}) {
  const notifier = createFakeNotifier(device);
  const runtime = createTestRuntime({ ...options, services: { notifier } });
  await syncNotifications(runtime);
  return { runtime, stores: runtime.stores, notifier };
}

/** Runs the sync, if any, that a store change or a launch requested. */
export function runDeferredSync() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns the local 'YYYY-MM-DDTHH:mm' of each pending notification of `sourceType`, soonest first. */
export function listPendingTimes(notifier, sourceType) {
  return notifier
    .getPendingNotifications()
    .filter(notification => notification.sourceType === sourceType)
    .map(({ fireAt }) => `${getCalendarDate(fireAt)}T${getLocalTime(fireAt)}`);
}

/** At the local `pressTime`, presses the oldest displayed notification and returns it. */
export async function pressDisplayedNotification(
  notifier,
  pressTime,
  actionId,
) {
  setNow(pressTime);
  const [notification] = notifier.getDisplayedNotifications();
  await notifier.pressNotification(notification, actionId);
  return notification;
}
