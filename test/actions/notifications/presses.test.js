import { setHabitChecked } from '../../../src/actions/habitActions';
import { buildHabit, buildMedication, buildTask } from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  pressDisplayedNotification,
  syncNotifications,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

const task = buildTask({ reminderAt: toTimestamp('2027-03-02T12:00') });
const habit = buildHabit({ reminderTime: '22:00' });
const medications = [
  buildMedication({ times: ['12:00'] }),
  buildMedication({ times: ['12:00'] }),
];

test('Done completes a task', async () => {
  const { stores, notifier } = await createSyncedRuntime({ tasks: [task] });

  await pressDisplayedNotification(notifier, '2027-03-02T12:01', 'done');

  expect(stores.tasks.getAll()).toMatchObject([{ status: 'done' }]);
});

test("Done after midnight checks the reminder's own date", async () => {
  const { stores, notifier } = await createSyncedRuntime({ habits: [habit] });

  await pressDisplayedNotification(notifier, '2027-03-03T00:15', 'done');

  expect(stores.habitChecks.getAll()).toMatchObject([
    { date: '2027-03-02', done: true },
  ]);
});

test.each([
  ['taken', toTimestamp('2027-03-02T12:20')],
  ['skipped', null],
])(
  'the %s action logs every dose of the notification',
  async (status, takenAt) => {
    const { stores, notifier } = await createSyncedRuntime({ medications });

    await pressDisplayedNotification(notifier, '2027-03-02T12:20', status);

    const expectedLog = {
      date: '2027-03-02',
      scheduledTime: '12:00',
      status,
      takenAt,
    };
    expect(stores.doseLogs.getAll()).toMatchObject([
      { ...expectedLog, medicationId: medications[0].id },
      { ...expectedLog, medicationId: medications[1].id },
    ]);
  },
);

test.each([
  ['opens the app shows a confirmation', true, 'Logged as taken'],
  ['runs in the background leaves no toast for later', false, undefined],
])('an action that %s', async (_, appLock, expectedMessage) => {
  const { stores, notifier } = await createSyncedRuntime({
    settings: { appLock },
    medications,
  });
  stores.lock.setState({ isLocked: false });

  await pressDisplayedNotification(notifier, '2027-03-02T12:01', 'taken');

  expect(stores.toast.getValue('toast')?.message).toBe(expectedMessage);
});

test('an answer that cannot be saved is reported in a notification', async () => {
  const { runtime, notifier } = await createSyncedRuntime({ medications });
  runtime.services.storage.failWrites();

  await pressDisplayedNotification(notifier, '2027-03-02T12:01', 'taken');

  expect(notifier.getPendingNotifications()[0].body).toBe(
    "Couldn't save your answer. Open Amble to try again.",
  );
});

describe('In 15 minutes', () => {
  test('survives a restart', async () => {
    const { runtime, notifier } = await createSyncedRuntime({ tasks: [task] });

    await pressDisplayedNotification(notifier, '2027-03-02T12:10', 'snooze');
    await syncNotifications(restartRuntime(runtime));

    expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T12:25']);
  });

  test('can be pressed again on the snoozed reminder', async () => {
    const { notifier } = await createSyncedRuntime({ tasks: [task] });

    await pressDisplayedNotification(notifier, '2027-03-02T12:00', 'snooze');
    await pressDisplayedNotification(notifier, '2027-03-02T12:15', 'snooze');

    expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T12:30']);
  });

  test('is not moved by quiet hours', async () => {
    const { notifier } = await createSyncedRuntime({
      settings: { quietStart: '22:05', quietEnd: '07:00' },
      habits: [habit],
    });

    await pressDisplayedNotification(notifier, '2027-03-02T22:00', 'snooze');

    expect(listPendingTimes(notifier, 'habit')[0]).toBe('2027-03-02T22:15');
  });

  test('works on a reminder from several days ago', async () => {
    const { notifier } = await createSyncedRuntime({ habits: [habit] });

    await pressDisplayedNotification(notifier, '2027-03-06T09:00', 'snooze');

    expect(notifier.getPendingNotifications()[0]).toMatchObject({
      fireAt: toTimestamp('2027-03-06T09:15'),
      date: '2027-03-02',
    });
  });

  test('is cancelled when the source is done', async () => {
    const { runtime, notifier } = await createSyncedRuntime({
      habits: [habit],
    });
    await pressDisplayedNotification(notifier, '2027-03-02T22:00', 'snooze');

    setHabitChecked(runtime, habit.id, '2027-03-02', true);
    await syncNotifications(runtime);

    expect(listPendingTimes(notifier, 'habit')[0]).toBe('2027-03-03T22:00');
  });

  test('leaves a task on display until it is answered', async () => {
    const { runtime, notifier } = await createSyncedRuntime({ tasks: [task] });
    await pressDisplayedNotification(notifier, '2027-03-02T12:00', 'snooze');

    setNow('2027-03-04T12:00');
    await syncNotifications(runtime);

    expect(notifier.getDisplayedNotifications()).toHaveLength(1);
  });

  test('removes expired snoozes', async () => {
    const { stores, notifier } = await createSyncedRuntime({
      tasks: [task],
      snoozes: [
        { id: 'expired', snoozedUntil: toTimestamp('2027-02-01T09:00') },
      ],
    });

    await pressDisplayedNotification(notifier, '2027-03-02T12:00', 'snooze');

    expect(stores.snoozes.getAll()).toMatchObject([
      { snoozedUntil: toTimestamp('2027-03-02T12:15') },
    ]);
  });
});
