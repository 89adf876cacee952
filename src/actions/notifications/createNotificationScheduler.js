export function createNotificationScheduler({ services }) {
  return {
    requestPermission: () => services.notifier.requestPermission(),
    cancelAllNotifications: () => services.notifier.cancelAll(),
  };
}
