import { setHabitChecked } from '../../../src/actions/habitActions';
import { buildHabit, buildMedication } from '../../support/builders';
import { setNow } from '../../support/clock';
import {
  createSyncedRuntime,
  pressDisplayedNotification,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

const PRESS_TIME = '2027-03-02T12:01';
const medications = [buildMedication({ times: ['12:00'] })];

/** Returns `createSyncedRuntime(records)` with the `notification` whose `actionId` was pressed. */
async function pressFirstReminder(records, actionId) {
  const context = await createSyncedRuntime(records);
  const notification = await pressDisplayedNotification(
    context.notifier,
    PRESS_TIME,
    actionId,
  );
  return { ...context, notification };
}

test.each([
  ['taken', 'taken'],
  ['snooze', 'snooze'],
  ['taken', 'skipped'],
  ['taken', 'snooze'],
])('after %s, %s changes nothing', async (firstActionId, secondActionId) => {
  const { runtime, notifier, notification } = await pressFirstReminder(
    { medications },
    firstActionId,
  );
  const storedValues = runtime.services.storage.dumpValues();

  setNow('2027-03-02T12:05');
  await notifier.pressNotification(notification, secondActionId);

  expect(runtime.services.storage.dumpValues()).toEqual(storedValues);
});

test('after snooze, taken logs the dose', async () => {
  const { stores, notifier, notification } = await pressFirstReminder(
    { medications },
    'snooze',
  );

  await notifier.pressNotification(notification, 'taken');

  expect(stores.doseLogs.getAll()).toMatchObject([{ status: 'taken' }]);
});

test('an action whose write failed is applied when it is repeated', async () => {
  const { runtime, stores, notifier } = await createSyncedRuntime({
    medications,
  });
  runtime.services.storage.failWrites();
  const notification = await pressDisplayedNotification(
    notifier,
    PRESS_TIME,
    'taken',
  );
  runtime.services.storage.allowWrites();

  await notifier.pressNotification(notification, 'taken');

  expect(stores.doseLogs.getAll()).toMatchObject([{ status: 'taken' }]);
});

test('an action that a later launch reports again does not redo an undone check', async () => {
  const habit = buildHabit({ reminderTime: '12:00' });
  const { runtime, notifier, notification } = await pressFirstReminder(
    { habits: [habit] },
    'done',
  );
  setHabitChecked(runtime, habit.id, '2027-03-02', false);

  notifier.pressBeforeLaunch(notification, 'done');
  const { stores, notificationScheduler } = restartRuntime(runtime);
  await notificationScheduler.handleLaunchEvent();

  expect(stores.habitChecks.getAll()).toEqual([]);
});

test('an action that a later launch reports as a tap opens no screen', async () => {
  const { runtime, notifier, notification } = await pressFirstReminder(
    { medications },
    'taken',
  );

  notifier.pressBeforeLaunch(notification);
  const { stores, notificationScheduler } = restartRuntime(runtime);
  await notificationScheduler.handleLaunchEvent();

  expect(stores.notificationStatus.getValue('pendingRoute')).toBeNull();
});
