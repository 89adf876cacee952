/**
 * An in-memory notifier. A notification is pending until the clock reaches its `fireAt`,
 * and displayed from then on. `promptAnswer` is the user's answer to the permission prompt.
 */
export function createFakeNotifier({
  permission = 'granted',
  promptAnswer = 'granted',
  ...deliverySettings
} = {}) {
  const notifications = new Map();
  const openedSettingsPages = [];
  let shouldFailScheduling = false;
  let launchEvent = null;
  let onEvent = null;

  function listNotifications() {
    return [...notifications.values()].sort(
      (left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt),
    );
  }

  /** A press removes the notification from the display, as both platforms do. */
  function createPressEvent(notification, actionId) {
    notifications.delete(notification.id);
    return actionId
      ? {
          type: 'action',
          notification,
          actionId,
          opensApp: notification.requiresUnlock,
        }
      : { type: 'press', notification };
  }

  return {
    async schedule(notification) {
      if (permission !== 'granted') {
        return 'denied';
      }
      if (shouldFailScheduling) {
        throw new Error(`Injected schedule failure for "${notification.id}"`);
      }
      notifications.set(notification.id, notification);
      return 'scheduled';
    },
    cancel: async id => notifications.delete(id),
    cancelAll: async () => notifications.clear(),
    permission: async () => permission,
    async requestPermission() {
      permission = permission === 'undetermined' ? promptAnswer : permission;
      return permission;
    },
    getDeliverySettings: async () => ({
      exactAlarmPermission: null,
      isReminderChannelBlocked: false,
      isTimerChannelBlocked: false,
      ...deliverySettings,
    }),
    listNotifications: async () => listNotifications(),
    getLaunchEvent: async () => launchEvent,
    setEventListener: listener => (onEvent = listener),
    openSettings: async () => openedSettingsPages.push('notifications'),
    openExactAlarmSettings: async () => openedSettingsPages.push('exactAlarm'),

    getPendingNotifications: () =>
      listNotifications().filter(
        ({ fireAt }) => Date.parse(fireAt) > Date.now(),
      ),
    getDisplayedNotifications: () =>
      listNotifications().filter(
        ({ fireAt }) => Date.parse(fireAt) <= Date.now(),
      ),
    getOpenedSettingsPages: () => openedSettingsPages,
    setPermission: newPermission => (permission = newPermission),
    setDeliverySettings: changes => Object.assign(deliverySettings, changes),
    failScheduling: () => (shouldFailScheduling = true),
    allowScheduling: () => (shouldFailScheduling = false),
    /** Presses the button `actionId`, or the notification itself without one. */
    pressNotification: (notification, actionId) =>
      onEvent(createPressEvent(notification, actionId)),
    /** Presses while the app is not running. Every later launch reports the event, as Android can. */
    pressBeforeLaunch(notification, actionId) {
      launchEvent = createPressEvent(notification, actionId);
    },
    /** Sends the event with which Android wakes the app when it displays `notification`. */
    reportDelivery: notification =>
      onEvent({ type: 'delivered', notification }),
  };
}
