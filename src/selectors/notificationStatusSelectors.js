export function selectQuietHours({ settings }) {
  return {
    quietStart: settings.getValue('quietStart'),
    quietEnd: settings.getValue('quietEnd'),
  };
}

/**
 * Returns 'granted', 'denied' or 'undetermined', or null until the device was read.
 * Blocking Android's reminder channel counts as 'denied'.
 */
export function selectNotificationPermission({ notificationStatus }) {
  return notificationStatus.getValue('isReminderChannelBlocked')
    ? 'denied'
    : notificationStatus.getValue('permission');
}

export function selectIsTimerChannelBlocked({ notificationStatus }) {
  return notificationStatus.getValue('isTimerChannelBlocked');
}

/** Returns 'granted' or 'denied' on Android, and null on iOS. */
export function selectExactAlarmPermission({ notificationStatus }) {
  return notificationStatus.getValue('exactAlarmPermission');
}
