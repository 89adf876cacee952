import { SAVE_ERROR_MESSAGE } from '../../constants/messages';
import { SNOOZE_MINUTES } from '../../constants/notifications';
import { UNSAVED_ANSWER_TEXT } from '../../domain/notifications/notificationText';
import { selectNotificationRoute } from '../../selectors/notificationRouteSelectors';
import { createDeferredPressQueue } from '../../stores/createDeferredPressQueue';
import { createPressLog } from '../../stores/createPressLog';
import { answerNotification, planMessage } from './reminderActions';

const CONFIRMATION_MESSAGES = {
  done: 'Marked as done',
  taken: 'Logged as taken',
  skipped: 'Logged as skipped',
  snooze: `Reminder set for ${SNOOZE_MINUTES} minutes from now`,
};

/**
 * Returns the log id of the press, followed by those of the presses that supersede it.
 * An answer supersedes a snooze. Both supersede a tap, because Android can report
 * a button press again as a tap on a later launch.
 */
function listPressIds({ notification, actionId }) {
  const tapId = `${notification.id}/tap`;
  const snoozeId = `${notification.id}/snooze`;
  const answerId = `${notification.id}/answer`;
  if (!actionId) {
    return [tapId, snoozeId, answerId];
  }
  return actionId === 'snooze' ? [snoozeId, answerId] : [answerId];
}

/** Handles each press, as described by `pressSchema`, once and not before the app is unlocked. */
export function createPressHandler(runtime) {
  const { stores, database, services } = runtime;
  const pressLog = createPressLog(database);
  const deferredPresses = createDeferredPressQueue(database, stores.quarantine);

  function shouldDeferPress({ actionId }) {
    // Opening the app in a new time zone reloads it, which would lose the screen of a tap.
    return (
      stores.lock.getState().isLocked ||
      (!actionId && services.deviceLocale.hasTimeZoneChanged())
    );
  }

  function handleAction(press, pressId) {
    try {
      answerNotification(runtime, press);
      pressLog.addId(pressId);
      if (press.opensApp) {
        stores.toast.showToast(CONFIRMATION_MESSAGES[press.actionId]);
      }
    } catch {
      // The app may not be on screen, so a toast alone could go unseen.
      stores.toast.showToast(SAVE_ERROR_MESSAGE);
      planMessage(runtime, UNSAVED_ANSWER_TEXT);
    }
  }

  function handleTap({ notification }, pressId) {
    stores.notificationStatus.setState({
      pendingRoute: selectNotificationRoute(stores, notification),
    });
    pressLog.addId(pressId);
  }

  function handlePress(press) {
    const pressIds = listPressIds(press);
    if (pressIds.some(pressLog.hasId)) {
      return;
    }
    if (shouldDeferPress(press)) {
      deferredPresses.enqueuePress(press);
    } else if (press.actionId) {
      handleAction(press, pressIds[0]);
    } else {
      handleTap(press, pressIds[0]);
    }
  }

  function handleDeferredPresses() {
    if (!stores.lock.getState().isLocked) {
      deferredPresses.dequeuePresses().forEach(handlePress);
    }
  }

  stores.lock.subscribe(handleDeferredPresses);

  return { handlePress, handleDeferredPresses };
}
