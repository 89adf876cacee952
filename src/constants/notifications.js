/** iOS keeps 64 pending notifications, and Android displays about 50. */
export const MAX_PENDING_NOTIFICATIONS = 50;

export const SNOOZE_MINUTES = 15;

const DONE_ACTION = { id: 'done', title: 'Done' };
const SNOOZE_ACTION = { id: 'snooze', title: `In ${SNOOZE_MINUTES} minutes` };

/**
 * The buttons of a notification, by `sourceType`. A `renewal` asks the user to open
 * the app so that more can be scheduled. A `message` is a one-off text with no record.
 */
export const NOTIFICATION_ACTIONS = {
  task: [DONE_ACTION, SNOOZE_ACTION],
  habit: [DONE_ACTION, SNOOZE_ACTION],
  routine: [SNOOZE_ACTION],
  // The first two ids are `DoseLog.status` values.
  med: [
    { id: 'taken', title: 'Taken' },
    { id: 'skipped', title: 'Skip' },
    SNOOZE_ACTION,
  ],
  refill: [SNOOZE_ACTION],
  timer: [],
  renewal: [],
  message: [],
};
