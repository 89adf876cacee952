import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import {
  ANDROID_CHANNELS,
  createNativeNotification,
  createTrigger,
  IOS_CATEGORIES,
  isAppNotification,
  parseNativeNotification,
  REMINDER_CHANNEL_ID,
  TIMER_CHANNEL_ID,
} from './notificationPayloads';
import { runBestEffort } from './runBestEffort';

const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Other types are dropped. Scheduling emits an event too, which would start another sync.
const EVENT_TYPE_NAMES = {
  [EventType.PRESS]: 'press',
  [EventType.ACTION_PRESS]: 'action',
  [EventType.DELIVERED]: 'delivered',
};

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return PERMISSIONS_BY_STATUS[authorizationStatus];
}

async function requestPermission() {
  await runBestEffort('Requesting notification permission', () =>
    notifee.requestPermission({ badge: false, carPlay: false }),
  );
  return getPermission();
}

async function getExactAlarmPermission() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'denied'
    : 'granted';
}

async function getDeliverySettings() {
  return {
    exactAlarmPermission:
      Platform.OS === 'android' ? await getExactAlarmPermission() : null,
    isReminderChannelBlocked:
      await notifee.isChannelBlocked(REMINDER_CHANNEL_ID),
    isTimerChannelBlocked: await notifee.isChannelBlocked(TIMER_CHANNEL_ID),
  };
}

/** Returns the pending and the displayed notifications. */
async function listNotifications() {
  // In this order, a notification that fires between the two calls is still listed.
  const pendingEntries = await notifee.getTriggerNotifications();
  const displayedEntries = await notifee.getDisplayedNotifications();
  return [...pendingEntries, ...displayedEntries]
    .map(entry => entry.notification)
    .filter(isAppNotification)
    .map(parseNativeNotification);
}

/**
 * Returns `{ type, notification }`, plus `actionId` and `opensApp` for a button,
 * or null for an event that the app ignores.
 */
function parseEvent(nativeType, detail) {
  const type = EVENT_TYPE_NAMES[nativeType];
  if (!type || !isAppNotification(detail.notification)) {
    return null;
  }
  const notification = parseNativeNotification(detail.notification);
  if (type !== 'action') {
    return { type, notification };
  }
  return {
    type,
    notification,
    actionId: detail.pressAction.id,
    opensApp: Platform.OS === 'ios' || notification.requiresUnlock,
  };
}

/** Returns the press that opened the app, or null. It can repeat an earlier event. */
async function getLaunchEvent() {
  const detail = await notifee.getInitialNotification();
  if (!detail) {
    return null;
  }
  const isAction = detail.pressAction && detail.pressAction.id !== 'default';
  return parseEvent(
    isAction ? EventType.ACTION_PRESS : EventType.PRESS,
    detail,
  );
}

/** A background task stays alive until the promise of `onEvent` settles. */
function setEventListener(onEvent) {
  async function handleNativeEvent({ type, detail }) {
    const event = parseEvent(type, detail);
    if (event) {
      await onEvent(event);
    }
  }
  notifee.onBackgroundEvent(handleNativeEvent);
  notifee.onForegroundEvent(handleNativeEvent);
}

/** Local notifications. Scheduling an id again replaces it, and cancelling also clears a displayed one. */
export function createNotifier() {
  let isConfigured = false;

  async function scheduleNotification(notification) {
    if ((await getPermission()) !== 'granted') {
      return 'denied';
    }
    if (!isConfigured) {
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.setNotificationCategories(IOS_CATEGORIES);
      isConfigured = true;
    }
    await notifee.createTriggerNotification(
      createNativeNotification(notification),
      createTrigger(notification),
    );
    return 'scheduled';
  }

  return {
    schedule: scheduleNotification,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    permission: getPermission,
    requestPermission,
    getDeliverySettings,
    listNotifications,
    getLaunchEvent,
    setEventListener,
    openSettings: () =>
      runBestEffort('Opening the notification settings', () =>
        Platform.OS === 'android'
          ? notifee.openNotificationSettings()
          : Linking.openSettings(),
      ),
    openExactAlarmSettings: () =>
      runBestEffort('Opening the exact-alarm settings', () =>
        notifee.openAlarmPermissionSettings(),
      ),
  };
}
