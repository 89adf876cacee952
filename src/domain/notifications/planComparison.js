/** Compares everything except the fire time and the `id`, which contains it. */
export function hasSameContent(left, right) {
  return (
    left.occurrenceKey === right.occurrenceKey &&
    left.title === right.title &&
    left.body === right.body &&
    left.requiresUnlock === right.requiresUnlock &&
    left.sourceIds.join() === right.sourceIds.join()
  );
}

/** Returns the `deviceNotifications`, pending or displayed, that `plan` no longer allows. */
export function findObsoleteNotifications(deviceNotifications, plan, nowMs) {
  const pendingIds = new Set(plan.pending.map(({ id }) => id));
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
    // An expired snooze or new quiet hours change the fire time of a reminder that is still due.
    return (
      sourceType === 'message' ||
      plan.due.some(dueNotification =>
        hasSameContent(notification, dueNotification),
      )
    );
  }

  return deviceNotifications.filter(notification => !isAllowed(notification));
}
