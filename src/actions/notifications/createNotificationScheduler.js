import {
  TEST_TEXT,
  TIME_ZONE_TEXT,
} from '../../domain/notifications/notificationText';
import {
  hasLockSuspensionExpired,
  lockApp,
  runWithSystemDialog,
} from '../lockActions';
import { createDeviceReconciler } from './createDeviceReconciler';
import { createNotificationSync } from './createNotificationSync';
import { createPressHandler } from './createPressHandler';
import { planMessage } from './reminderActions';
import { subscribeToPlanInputs } from './subscribeToPlanInputs';

/** Keeps the device's notifications synchronized with the stores, with or without a UI. */
export function createNotificationScheduler(runtime) {
  const { stores } = runtime;
  const { notifier, deviceLocale } = runtime.services;
  // Newer data reads as empty, so a sync would cancel its reminders.
  const isEnabled = !runtime.database.hasNewerSchema;
  const reconciler = createDeviceReconciler(notifier);
  const runSync = createNotificationSync(runtime, reconciler);
  const { handlePress, handleDeferredPresses } = createPressHandler(runtime);
  let queueTail = Promise.resolve();
  let queuedSync = null;
  let syncTimeoutId = null;
  let hasReportedTimeZone = false;

  /** Runs `operation` after all earlier ones. The returned promise never rejects. */
  function enqueueOperation(operation) {
    queueTail = queueTail.then(operation).catch(console.error);
    return queueTail;
  }

  /** Calls made before a queued sync has started share that sync. */
  async function syncNotifications() {
    clearTimeout(syncTimeoutId);
    syncTimeoutId = null;
    if (isEnabled) {
      queuedSync ??= enqueueOperation(() => {
        queuedSync = null;
        return runSync();
      });
      await queuedSync;
    }
  }

  /** Syncs in a later task, so that the change that caused it renders first. */
  function requestSync() {
    syncTimeoutId ??= setTimeout(syncNotifications, 0);
  }

  function cancelAllNotifications() {
    // A later call must not share a sync that runs before this operation.
    queuedSync = null;
    return enqueueOperation(() => {
      reconciler.invalidateCache();
      return notifier.cancelAll();
    });
  }

  /** Prompts only if the user was never asked. Never rejects. */
  async function requestPermission() {
    try {
      if ((await notifier.permission()) === 'undetermined') {
        await runWithSystemDialog(runtime, notifier.requestPermission);
        await syncNotifications();
      }
    } catch (error) {
      console.error(error);
    }
  }

  /** Hermes plans in the launch time zone until the app is opened, which reloads it. */
  function reportStaleTimeZone() {
    if (!hasReportedTimeZone && deviceLocale.hasTimeZoneChanged()) {
      hasReportedTimeZone = true;
      planMessage(runtime, TIME_ZONE_TEXT);
    }
  }

  async function handleEvent(event) {
    // With no UI mounted, nothing else advances the clock store.
    stores.clock.refreshTime();
    // A press arrives before the foreground event that would lock the app.
    if (hasLockSuspensionExpired(runtime)) {
      lockApp(runtime);
    }
    if (event.type === 'delivered') {
      reportStaleTimeZone();
    } else {
      handlePress({ ...event, pressedMs: Date.now() });
    }
    await syncNotifications();
  }

  /** Handles the presses that an earlier process deferred, and the one, if any, that opened the app. */
  async function handleLaunchEvent() {
    handleDeferredPresses();
    const event = await notifier.getLaunchEvent();
    if (event) {
      await handleEvent(event);
    }
  }

  if (isEnabled) {
    notifier.setEventListener(handleEvent);
    subscribeToPlanInputs(stores, requestSync);
    requestSync();
  }

  return {
    syncNotifications,
    cancelAllNotifications,
    requestPermission,
    handleLaunchEvent,
    sendTestReminder: () => planMessage(runtime, TEST_TEXT),
    openSystemSettings: () => notifier.openSettings(),
    openExactAlarmSettings: () => notifier.openExactAlarmSettings(),
  };
}
