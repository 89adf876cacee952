/** An in-memory notifier. A notification is pending until the clock reaches its `fireAt`. */
export function createFakeNotifier({ permission = 'granted' } = {}) {
  const notifications = new Map();

  return {
    async schedule(notification) {
      notifications.set(notification.id, notification);
      return 'scheduled';
    },
    cancel: async id => notifications.delete(id),
    cancelAll: async () => notifications.clear(),
    permission: async () => permission,
    requestPermission: async () => permission,
    getPendingNotifications: () =>
      [...notifications.values()].filter(
        ({ fireAt }) => Date.parse(fireAt) > Date.now(),
      ),
    getDisplayedNotifications: () =>
      [...notifications.values()].filter(
        ({ fireAt }) => Date.parse(fireAt) <= Date.now(),
      ),
  };
}
