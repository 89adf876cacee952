import { Platform } from 'react-native';
import {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import { NOTIFICATION_ACTIONS } from '../constants/notifications';
import { MS_PER_SECOND } from '../constants/time';
import { PALETTES } from '../constants/tokens';
import { escapeHtml } from '../utils/html';

// The library throws for a timestamp that passed while earlier calls were running.
const MIN_TRIGGER_DELAY_MS = 2 * MS_PER_SECOND;

export const REMINDER_CHANNEL_ID = 'reminders';
export const TIMER_CHANNEL_ID = 'timer';

export const ANDROID_CHANNELS = [
  { id: REMINDER_CHANNEL_ID, name: 'Reminders' },
  { id: TIMER_CHANNEL_ID, name: 'Focus timer' },
].map(channel => ({
  ...channel,
  importance: AndroidImportance.HIGH,
  sound: 'default',
  lights: false,
}));

// iOS can drop a background action, so every action opens the app.
export const IOS_CATEGORIES = Object.entries(NOTIFICATION_ACTIONS).map(
  ([sourceType, actions]) => ({
    id: sourceType,
    actions: actions.map(action => ({ ...action, foreground: true })),
  }),
);

/** Android actions cannot authenticate, so with `requiresUnlock` they open the app's lock screen. */
function createAndroidActions({ sourceType, requiresUnlock }) {
  return NOTIFICATION_ACTIONS[sourceType].map(({ id, title }) => ({
    title,
    pressAction: requiresUnlock ? { id, launchActivity: 'default' } : { id },
  }));
}

/** The library parses a title and a body as HTML on Android, and as plain text on iOS. */
function encodeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function createNativeNotification(notification) {
  const { id, title, body, sourceType } = notification;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { json: JSON.stringify(notification) },
    android: {
      channelId:
        sourceType === 'timer' ? TIMER_CHANNEL_ID : REMINDER_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: PALETTES.light.accent,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: createAndroidActions(notification),
    },
    ios: { sound: 'default', categoryId: sourceType },
  };
}

/** Reverses `createNativeNotification`. */
export function parseNativeNotification(nativeNotification) {
  return JSON.parse(nativeNotification.data.json);
}

/** Returns false for a notification that the system made, such as Android's group summary. */
export function isAppNotification(nativeNotification) {
  return nativeNotification?.data?.json !== undefined;
}

export function createTrigger({ fireAt, sourceType }) {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(Date.parse(fireAt), Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: {
      type:
        sourceType === 'timer'
          ? AlarmType.SET_ALARM_CLOCK
          : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    },
  };
}
