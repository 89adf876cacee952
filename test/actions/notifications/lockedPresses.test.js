import { lockApp, unlockApp } from '../../../src/actions/lockActions';
import { buildMedication } from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  pressDisplayedNotification,
  runDeferredSync,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

const PRESS_TIME = '2027-03-02T12:01';

function createLockedRuntime() {
  return createSyncedRuntime({
    settings: { appLock: true },
    medications: [buildMedication({ times: ['12:00'] })],
  });
}

async function pressActionWhileLocked(actionId) {
  const { runtime, notifier } = await createLockedRuntime();
  await pressDisplayedNotification(notifier, PRESS_TIME, actionId);
  return runtime;
}

test('an action changes no record before the unlock', async () => {
  const { stores } = await pressActionWhileLocked('taken');

  expect(stores.doseLogs.getAll()).toEqual([]);
});

test('the unlock applies the action', async () => {
  const runtime = await pressActionWhileLocked('taken');

  await unlockApp(runtime);

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([{ status: 'taken' }]);
});

test('a dose counts as taken at the press, not at the unlock', async () => {
  const runtime = await pressActionWhileLocked('taken');

  setNow('2027-03-02T18:00');
  await unlockApp(runtime);

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([
    { takenAt: toTimestamp(PRESS_TIME) },
  ]);
});

test('a snooze counts from the unlock', async () => {
  const runtime = await pressActionWhileLocked('snooze');

  setNow('2027-03-02T13:00');
  await unlockApp(runtime);
  await runDeferredSync();

  expect(listPendingTimes(runtime.services.notifier, 'med')[0]).toBe(
    '2027-03-02T13:15',
  );
});

test('an action survives a restart before the unlock', async () => {
  const runtime = restartRuntime(await pressActionWhileLocked('taken'));

  await unlockApp(runtime);

  expect(runtime.stores.doseLogs.getAll()).toMatchObject([{ status: 'taken' }]);
});

test('a launch does not apply a stored action before the unlock', async () => {
  const runtime = restartRuntime(await pressActionWhileLocked('taken'));

  await runtime.notificationScheduler.handleLaunchEvent();

  expect(runtime.stores.doseLogs.getAll()).toEqual([]);
});

test('an action that cannot be stored is kept in memory', async () => {
  const { runtime, stores, notifier } = await createLockedRuntime();
  runtime.services.storage.failWrites();
  await pressDisplayedNotification(notifier, PRESS_TIME, 'taken');
  runtime.services.storage.allowWrites();

  await unlockApp(runtime);

  expect(stores.doseLogs.getAll()).toMatchObject([{ status: 'taken' }]);
});

test('the unlock removes the stored action', async () => {
  const runtime = await pressActionWhileLocked('taken');

  await unlockApp(runtime);

  expect(runtime.services.storage.get('g1/deferredPresses')).toBeUndefined();
});

test('an action waits again once the app is locked again', async () => {
  const { runtime, stores, notifier } = await createLockedRuntime();
  await unlockApp(runtime);
  lockApp(runtime);

  await pressDisplayedNotification(notifier, PRESS_TIME, 'taken');

  expect(stores.doseLogs.getAll()).toEqual([]);
});
