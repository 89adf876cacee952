import { setHabitChecked } from '../../../src/actions/habitActions';
import { saveTask } from '../../../src/actions/taskActions';
import { buildHabit, buildMedication, buildTask } from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  runDeferredSync,
  syncNotifications,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

const NOT_SET_MESSAGE = 'The reminder was not set. Amble will try again.';
const task = buildTask({ reminderAt: toTimestamp('2027-03-02T12:00') });
const habit = buildHabit({ reminderTime: '18:00' });

test('rows of doses at one time share an osNotificationId', async () => {
  const medications = [buildMedication(), buildMedication()];

  const { stores, notifier } = await createSyncedRuntime({ medications });

  const [{ id }] = notifier.getPendingNotifications();
  expect(
    stores.scheduledReminders
      .getAll()
      .filter(row => row.osNotificationId === id),
  ).toMatchObject([
    { sourceType: 'med', sourceId: medications[0].id },
    { sourceType: 'med', sourceId: medications[1].id },
  ]);
});

test('several changes share one sync, which runs in a later task', async () => {
  const { runtime, notifier } = await createSyncedRuntime();
  const permissionSpy = jest.spyOn(notifier, 'permission');

  saveTask(runtime, task);
  saveTask(runtime, buildTask());
  await Promise.resolve();
  expect(permissionSpy).not.toHaveBeenCalled();

  await runDeferredSync();
  expect(permissionSpy).toHaveBeenCalledTimes(1);
});

test('a check schedules only one more day and the renewal', async () => {
  const { runtime, notifier } = await createSyncedRuntime({ habits: [habit] });
  const scheduleSpy = jest.spyOn(notifier, 'schedule');

  setHabitChecked(runtime, habit.id, '2027-03-02', true);
  await runDeferredSync();

  expect(scheduleSpy.mock.calls.flat()).toMatchObject([
    { sourceType: 'habit', date: '2027-04-20' },
    { sourceType: 'renewal' },
  ]);
});

test('a cold start schedules listed notifications again', async () => {
  const { runtime, notifier } = await createSyncedRuntime({ tasks: [task] });
  const scheduleSpy = jest.spyOn(notifier, 'schedule');

  restartRuntime(runtime);
  await runDeferredSync();

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('allowing exact alarms schedules everything again', async () => {
  const { runtime, notifier } = await createSyncedRuntime({
    tasks: [task],
    device: { exactAlarmPermission: 'denied' },
  });
  const scheduleSpy = jest.spyOn(notifier, 'schedule');

  notifier.setDeliverySettings({ exactAlarmPermission: 'granted' });
  await syncNotifications(runtime);

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('a notification that passes during a suspended sync is not scheduled', async () => {
  const { runtime, stores, notifier } = await createSyncedRuntime({
    tasks: [task],
  });
  jest
    .spyOn(notifier, 'cancel')
    .mockImplementation(() => setNow('2027-03-02T19:00'));
  const scheduleSpy = jest.spyOn(notifier, 'schedule');

  stores.tasks.saveRecord({
    ...task,
    reminderAt: toTimestamp('2027-03-02T13:00'),
  });
  await syncNotifications(runtime);

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('a sync requested after cancelAllNotifications runs after it', async () => {
  const { runtime, notifier } = await createSyncedRuntime({ tasks: [task] });

  await Promise.all([
    syncNotifications(runtime),
    runtime.notificationScheduler.cancelAllNotifications(),
    syncNotifications(runtime),
  ]);

  expect(notifier.getPendingNotifications()).toHaveLength(1);
});

test('data from a newer version keeps its notifications', async () => {
  const { runtime, notifier } = await createSyncedRuntime({ tasks: [task] });
  runtime.services.storage.set('schemaVersion', '99');

  await syncNotifications(restartRuntime(runtime));

  expect(notifier.getPendingNotifications()).toHaveLength(1);
});

test('reminders are scheduled when their rows cannot be written', async () => {
  const { runtime, stores, notifier } = await createSyncedRuntime();
  saveTask(runtime, task);

  runtime.services.storage.failWrites();
  await runDeferredSync();

  expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T12:00']);
  expect(stores.toast.getValue('toast')).toBeNull();
});

test('an unreadable permission counts as a reminder that was not set', async () => {
  const { runtime, stores, notifier } = await createSyncedRuntime();
  jest
    .spyOn(notifier, 'permission')
    .mockRejectedValue(new Error('Native call failed'));

  saveTask(runtime, task);
  await runDeferredSync();

  expect(stores.toast.getValue('toast').message).toBe(NOT_SET_MESSAGE);
});

describe('when scheduling throws', () => {
  async function saveUnschedulableHabit() {
    const context = await createSyncedRuntime();
    const toastSpy = jest.spyOn(context.stores.toast, 'showToast');
    context.notifier.failScheduling();
    context.stores.habits.saveRecord(habit);
    await runDeferredSync();
    return { ...context, toastSpy };
  }

  test('the record is saved and has no rows', async () => {
    const { stores } = await saveUnschedulableHabit();

    expect(stores.habits.getAll()).toEqual([habit]);
    expect(stores.scheduledReminders.getAll()).toEqual([]);
  });

  test('one toast shows, however many syncs fail', async () => {
    const { runtime, toastSpy } = await saveUnschedulableHabit();

    await syncNotifications(runtime);

    expect(toastSpy.mock.calls).toEqual([[NOT_SET_MESSAGE]]);
  });

  test('another record that fails gets its own toast', async () => {
    const { runtime, toastSpy } = await saveUnschedulableHabit();

    saveTask(runtime, task);
    await runDeferredSync();

    expect(toastSpy).toHaveBeenCalledTimes(2);
  });

  test('a cold start keeps the notifications that are already set', async () => {
    const { runtime, notifier } = await createSyncedRuntime({ tasks: [task] });
    notifier.failScheduling();

    await syncNotifications(restartRuntime(runtime));

    expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T12:00']);
  });

  test('the next sync repairs it', async () => {
    const { runtime, notifier } = await saveUnschedulableHabit();

    notifier.allowScheduling();
    await syncNotifications(runtime);

    expect(notifier.getPendingNotifications()).toHaveLength(50);
  });
});

describe('requestPermission', () => {
  test('schedules everything once the user allows it', async () => {
    const { runtime, notifier } = await createSyncedRuntime({
      tasks: [task],
      device: { permission: 'undetermined' },
    });

    await runtime.notificationScheduler.requestPermission();

    expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T12:00']);
  });

  test('does not prompt after a refusal', async () => {
    const { runtime, notifier } = await createSyncedRuntime({
      device: { permission: 'undetermined', promptAnswer: 'denied' },
    });
    const promptSpy = jest.spyOn(notifier, 'requestPermission');

    await runtime.notificationScheduler.requestPermission();
    await runtime.notificationScheduler.requestPermission();

    expect(promptSpy).toHaveBeenCalledTimes(1);
  });
});
