export function selectQuietHours({ settings }) {
  return {
    quietStart: settings.getValue('quietStart'),
    quietEnd: settings.getValue('quietEnd'),
  };
}

/** Returns 'granted', 'denied' or 'undetermined', or null until the device was read. */
export function selectNotificationPermission({ notificationStatus }) {
  return notificationStatus.getValue('permission');
}

/** Returns 'granted' or 'denied' on Android, and null on iOS. */
export function selectExactAlarmPermission({ notificationStatus }) {
  return notificationStatus.getValue('exactAlarmPermission');
}
