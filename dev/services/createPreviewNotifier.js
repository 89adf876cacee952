import { createFakeNotifier } from '../../test/fakes/createFakeNotifier';

// A cookie, because localStorage is the app's storage and "Delete all data" clears it.
const GRANT_COOKIE = 'amblePreviewNotifications=granted';
const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

function getInitialPermission(options) {
  if (options.notifications) {
    return options.notifications;
  }
  return options.scenario || document.cookie.includes(GRANT_COOKIE)
    ? 'granted'
    : 'undetermined';
}

/** `options.notifications` and `options.exactAlarms` set the two permissions. */
export function createPreviewNotifier(options) {
  const notifier = createFakeNotifier({
    permission: getInitialPermission(options),
    exactAlarmPermission: options.exactAlarms ?? null,
  });
  return {
    ...notifier,
    requestPermission() {
      document.cookie = `${GRANT_COOKIE}; max-age=${COOKIE_MAX_AGE_SECONDS}`;
      return notifier.requestPermission();
    },
  };
}
