import { startFocusSession } from '../../../src/actions/focusActions';
import { buildHabit, buildMedication, buildTask } from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  runDeferredSync,
} from '../../support/notifications';

function buildDailyHabits(length) {
  return Array.from({ length }, () => buildHabit({ reminderTime: '18:00' }));
}

function buildNoonTasks(length, date = '2027-03-02') {
  return Array.from({ length }, () =>
    buildTask({ reminderAt: toTimestamp(`${date}T12:00`) }),
  );
}

test('all 28 doses fire beside four habits while the app stays closed for 14 days', async () => {
  const { notifier } = await createSyncedRuntime({
    medications: [buildMedication({ times: ['08:00', '14:00'] })],
    habits: buildDailyHabits(4),
  });

  setNow('2027-03-16T10:00');

  expect(
    notifier
      .getDisplayedNotifications()
      .filter(({ sourceType }) => sourceType === 'med'),
  ).toHaveLength(28);
});

test.each([
  [[], 1, '2027-04-20T18:00'],
  [[], 5, '2027-03-11T18:00'],
  [[], 10, '2027-03-06T18:00'],
  [['08:00', '14:00'], 0, '2027-03-27T08:00'],
  [['08:00', '14:00'], 4, '2027-03-07T18:00'],
])(
  'with doses at %j and %i daily habits, the renewal is at %s',
  async (times, habitCount, expected) => {
    const { notifier } = await createSyncedRuntime({
      medications: [buildMedication({ times })],
      habits: buildDailyHabits(habitCount),
    });

    expect(notifier.getPendingNotifications()).toHaveLength(50);
    expect(listPendingTimes(notifier, 'renewal')).toEqual([expected]);
  },
);

test('one weekly reminder fills the budget', async () => {
  const { notifier } = await createSyncedRuntime({
    habits: [buildHabit({ days: [2], reminderTime: '09:00' })],
  });

  expect(listPendingTimes(notifier, 'habit')).toHaveLength(49);
});

test('exactly 50 reminders need no renewal', async () => {
  const { notifier } = await createSyncedRuntime({ tasks: buildNoonTasks(50) });

  expect(listPendingTimes(notifier, 'task')).toHaveLength(50);
});

test('a distant task gets a slot before further days of a habit', async () => {
  const { notifier } = await createSyncedRuntime({
    habits: buildDailyHabits(10),
    tasks: [buildTask({ reminderAt: toTimestamp('2028-01-10T09:00') })],
  });

  expect(listPendingTimes(notifier, 'task')).toEqual(['2028-01-10T09:00']);
});

test('the next 3 days of a habit get slots before distant tasks', async () => {
  const { notifier } = await createSyncedRuntime({
    habits: buildDailyHabits(1),
    tasks: buildNoonTasks(60, '2027-06-01'),
  });

  expect(listPendingTimes(notifier, 'habit')).toEqual([
    '2027-03-02T18:00',
    '2027-03-03T18:00',
    '2027-03-04T18:00',
  ]);
});

test('the timer gets a slot before sooner reminders', async () => {
  setNow('2027-03-02T11:50');
  const { runtime, notifier } = await createSyncedRuntime({
    tasks: buildNoonTasks(60),
  });

  startFocusSession(runtime);
  await runDeferredSync();

  expect(listPendingTimes(notifier, 'timer')).toEqual(['2027-03-02T12:15']);
  expect(notifier.getPendingNotifications()).toHaveLength(50);
});

test('a delivery event refills the budget', async () => {
  const { notifier } = await createSyncedRuntime({
    habits: buildDailyHabits(5),
  });
  setNow('2027-03-02T18:00');

  await notifier.reportDelivery(notifier.getDisplayedNotifications()[0]);

  expect(notifier.getPendingNotifications()).toHaveLength(50);
});
