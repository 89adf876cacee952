import { ROUTES } from '../../../src/constants/routes';
import { buildMedication } from '../../support/builders';
import { setNow } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  pressDisplayedNotification,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

/** Returns a synced runtime in a process that started before the device's time zone changed. */
async function createStaleRuntime() {
  const context = await createSyncedRuntime({
    medications: [buildMedication({ times: ['12:00'] })],
  });
  const timeZoneSpy = jest
    .spyOn(context.runtime.services.deviceLocale, 'hasTimeZoneChanged')
    .mockReturnValue(true);
  return { ...context, timeZoneSpy };
}

function reportDeliveryAt(notifier, deliveryTime) {
  setNow(deliveryTime);
  return notifier.reportDelivery(notifier.getDisplayedNotifications().at(-1));
}

test('a delivery asks the user to open the app', async () => {
  const { notifier } = await createStaleRuntime();

  await reportDeliveryAt(notifier, '2027-03-02T12:00');

  expect(notifier.getPendingNotifications()[0].body).toBe(
    'New time zone? Open Amble to move your reminders to local time.',
  );
});

test('the delivery of that message does not send it again', async () => {
  const { notifier } = await createStaleRuntime();
  await reportDeliveryAt(notifier, '2027-03-02T12:00');

  await reportDeliveryAt(notifier, '2027-03-02T12:01');

  expect(listPendingTimes(notifier, 'message')).toEqual([]);
});

test('a background action is applied at once', async () => {
  const { stores, notifier } = await createStaleRuntime();

  await pressDisplayedNotification(notifier, '2027-03-02T12:01', 'taken');

  expect(stores.doseLogs.getAll()).toMatchObject([{ date: '2027-03-02' }]);
});

test('a tap opens its screen after the reload', async () => {
  const { runtime, notifier, timeZoneSpy } = await createStaleRuntime();
  await pressDisplayedNotification(notifier, '2027-03-02T12:01');

  timeZoneSpy.mockReturnValue(false);
  const { stores, notificationScheduler } = restartRuntime(runtime);
  await notificationScheduler.handleLaunchEvent();

  expect(stores.notificationStatus.getValue('pendingRoute')).toEqual({
    name: ROUTES.medications,
  });
});
