export function isSameNotification(left, right) {
  return (
    left.id === right?.id &&
    left.title === right.title &&
    left.body === right.body &&
    left.requiresUnlock === right.requiresUnlock &&
    left.sourceIds.join() === right.sourceIds.join()
  );
}

/** Returns the `deviceNotifications`, pending or displayed, that `plan` no longer allows. */
export function findObsoleteNotifications(deviceNotifications, plan, nowMs) {
  const pendingIds = new Set(plan.pending.map(({ id }) => id));
  const dueById = new Map(plan.due.map(due => [due.id, due]));
  const isTimerRunning = plan.pending.some(
    ({ sourceType }) => sourceType === 'timer',
  );

  function isAllowed(notification) {
    const { id, fireAt, sourceType } = notification;
    if (Date.parse(fireAt) > nowMs) {
      return pendingIds.has(id);
    }
    // A finished timer has left the plan, but its alert stays until the next timer starts.
    if (sourceType === 'timer') {
      return !isTimerRunning;
    }
    return (
      sourceType === 'message' ||
      isSameNotification(notification, dueById.get(id))
    );
  }

  return deviceNotifications.filter(notification => !isAllowed(notification));
}
