import { startFocusSession } from '../../../src/actions/focusActions';
import {
  buildHabit,
  buildMedication,
  buildRoutine,
  buildTask,
} from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  syncNotifications,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '06:00' };

test('a daily dose keeps its wall-clock time when the clocks go back', async () => {
  setTimeZone('America/New_York');
  setNow('2027-11-05T12:00');

  const { notifier } = await createSyncedRuntime({
    medications: [buildMedication()],
  });

  expect(notifier.getPendingNotifications().slice(0, 2)).toMatchObject([
    { fireAt: '2027-11-06T12:00:00.000Z' },
    { fireAt: '2027-11-07T13:00:00.000Z' },
  ]);
});

test('a reminder keeps its wall-clock time in a new time zone', async () => {
  setTimeZone('Europe/London');
  setNow('2027-03-09T12:00');
  const { runtime, notifier } = await createSyncedRuntime({
    habits: [buildHabit({ reminderTime: '09:00' })],
  });

  setTimeZone('Europe/Berlin');
  await syncNotifications(restartRuntime(runtime));

  expect(
    notifier
      .getPendingNotifications()
      .filter(({ fireAt }) => fireAt.startsWith('2027-03-10')),
  ).toMatchObject([{ fireAt: '2027-03-10T08:00:00.000Z' }]);
});

test.each(['2027-03-02T10:00', '2027-03-03T02:00'])(
  'quiet hours move reminders to their end, as synced at %s',
  async syncTime => {
    const { runtime, notifier } = await createSyncedRuntime({
      settings: QUIET_HOURS,
      habits: ['21:59', '23:00', '05:59'].map(reminderTime =>
        buildHabit({ reminderTime }),
      ),
    });

    setNow(syncTime);
    await syncNotifications(runtime);

    setNow('2027-03-03T06:00');
    expect(notifier.getDisplayedNotifications()).toMatchObject([
      { fireAt: toTimestamp('2027-03-02T21:59') },
      { fireAt: toTimestamp('2027-03-03T06:00') },
      { fireAt: toTimestamp('2027-03-03T06:00') },
    ]);
  },
);

test('quiet hours move a task reminder', async () => {
  const { notifier } = await createSyncedRuntime({
    settings: QUIET_HOURS,
    tasks: [buildTask({ reminderAt: toTimestamp('2027-03-05T23:30') })],
  });

  expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-06T06:00']);
});

test('only the medication that ignores quiet hours reminds on time', async () => {
  const medications = [true, false].map(ignoreQuietHours =>
    buildMedication({ times: ['22:30'], ignoreQuietHours }),
  );

  const { notifier } = await createSyncedRuntime({
    settings: QUIET_HOURS,
    medications,
  });

  expect(notifier.getPendingNotifications().slice(0, 2)).toMatchObject([
    { fireAt: toTimestamp('2027-03-02T22:30'), sourceIds: [medications[0].id] },
    { fireAt: toTimestamp('2027-03-03T06:00'), sourceIds: [medications[1].id] },
  ]);
});

test('a timer ends on time inside quiet hours', async () => {
  setNow('2027-03-02T00:30');
  const { runtime, notifier } = await createSyncedRuntime({
    settings: QUIET_HOURS,
  });

  startFocusSession(runtime);
  await syncNotifications(runtime);

  expect(listPendingTimes(notifier, 'timer')).toEqual(['2027-03-02T00:55']);
});

test.each([
  [
    'habit',
    () => ({ habits: [buildHabit({ days: [1, 5], reminderTime: '08:00' })] }),
  ],
  [
    'routine',
    () => ({
      routines: [buildRoutine({ days: [1, 5], reminderTime: '08:00' })],
    }),
  ],
  ['med', () => ({ medications: [buildMedication({ days: [1, 5] })] })],
])('a %s reminds on its weekdays only', async (sourceType, buildRecords) => {
  const { notifier } = await createSyncedRuntime(buildRecords());

  expect(listPendingTimes(notifier, sourceType).slice(0, 3)).toEqual([
    '2027-03-05T08:00',
    '2027-03-08T08:00',
    '2027-03-12T08:00',
  ]);
});

test('a reminder before dayStartHour belongs to the evening before', async () => {
  const { notifier } = await createSyncedRuntime({
    settings: { dayStartHour: 4 },
    habits: [buildHabit({ days: [2], reminderTime: '01:00' })],
  });

  expect(notifier.getPendingNotifications()[0]).toMatchObject({
    fireAt: toTimestamp('2027-03-03T01:00'),
    date: '2027-03-02',
  });
});

test('a dose before dayStartHour keeps its calendar date', async () => {
  const { notifier } = await createSyncedRuntime({
    settings: { dayStartHour: 4 },
    medications: [buildMedication({ times: ['01:00'] })],
  });

  expect(notifier.getPendingNotifications()[0]).toMatchObject({
    fireAt: toTimestamp('2027-03-03T01:00'),
    date: '2027-03-03',
  });
});

test('a new habit has no reminder for the day before it was created', async () => {
  setNow('2027-03-02T05:00');

  const { notifier } = await createSyncedRuntime({
    settings: QUIET_HOURS,
    habits: [
      buildHabit({
        reminderTime: '23:00',
        createdAt: toTimestamp('2027-03-02T05:00'),
      }),
    ],
  });

  expect(listPendingTimes(notifier, 'habit')[0]).toBe('2027-03-03T06:00');
});

test('a refill reminds once', async () => {
  const inventory = {
    count: 20,
    countedAt: toTimestamp('2027-03-01T09:00'),
    reminderDate: '2027-03-12',
  };

  const { notifier } = await createSyncedRuntime({
    medications: [buildMedication({ inventory })],
  });

  expect(listPendingTimes(notifier, 'refill')).toEqual(['2027-03-12T09:00']);
});

test.each([
  ['as needed', { times: [] }],
  ['paused', { active: false }],
  ['set not to remind', { reminderEnabled: false }],
])('a medication that is %s has no reminder', async (_, fields) => {
  const { notifier } = await createSyncedRuntime({
    medications: [buildMedication(fields)],
  });

  expect(notifier.getPendingNotifications()).toEqual([]);
});
