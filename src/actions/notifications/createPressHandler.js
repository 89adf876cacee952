import { SAVE_ERROR_MESSAGE } from '../../constants/messages';
import { SNOOZE_MINUTES } from '../../constants/notifications';
import { UNSAVED_ANSWER_TEXT } from '../../domain/notifications/notificationText';
import { selectNotificationRoute } from '../../selectors/notificationRouteSelectors';
import { createPressLog } from '../../stores/createPressLog';
import { answerNotification, planMessage } from './reminderActions';

const CONFIRMATION_MESSAGES = {
  done: 'Marked as done',
  taken: 'Logged as taken',
  skipped: 'Logged as skipped',
  snooze: `Reminder set for ${SNOOZE_MINUTES} minutes from now`,
};

/**
 * Returns `handlePress(event)`, where an event without `actionId` is a plain tap.
 * Each notification is handled once, and not before the app is unlocked.
 */
export function createPressHandler(runtime) {
  const { stores } = runtime;
  const pressLog = createPressLog(runtime.database);
  const deferredEvents = [];

  function saveAnswer({ notification, actionId, opensApp }) {
    try {
      answerNotification(runtime, notification, actionId);
      if (opensApp) {
        stores.toast.showToast(CONFIRMATION_MESSAGES[actionId]);
      }
    } catch {
      // The app may not be on screen, so a toast alone could go unseen.
      stores.toast.showToast(SAVE_ERROR_MESSAGE);
      planMessage(runtime, UNSAVED_ANSWER_TEXT);
    }
  }

  function handlePress(event) {
    const { notification, actionId } = event;
    if (stores.lock.getState().isLocked) {
      deferredEvents.push(event);
      return;
    }
    if (pressLog.hasId(notification.id)) {
      return;
    }
    if (actionId) {
      saveAnswer(event);
    } else {
      stores.notificationStatus.setState({
        pendingRoute: selectNotificationRoute(stores, notification),
      });
    }
    pressLog.addId(notification.id);
  }

  stores.lock.subscribe(({ isLocked }) => {
    if (!isLocked) {
      deferredEvents.splice(0).forEach(handlePress);
    }
  });

  return handlePress;
}
