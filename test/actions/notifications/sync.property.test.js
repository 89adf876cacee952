import fc from 'fast-check';
import { logDose } from '../../../src/actions/doseActions';
import {
  closeActiveSession,
  pauseActiveTimer,
  resumeActiveTimer,
  startFocusSession,
} from '../../../src/actions/focusActions';
import { setHabitChecked } from '../../../src/actions/habitActions';
import { completeTask } from '../../../src/actions/taskActions';
import { NOTIFICATION_ACTIONS } from '../../../src/constants/notifications';
import { selectNotificationPlan } from '../../../src/selectors/notificationPlanSelectors';
import { sortBy } from '../../../src/utils/arrays';
import { getCalendarDate, getTimestamp } from '../../../src/utils/dateKeys';
import {
  buildHabit,
  buildMedication,
  buildRoutine,
  buildTask,
} from '../../support/builders';
import { setNow } from '../../support/clock';
import {
  createSyncedRuntime,
  runDeferredSync,
  syncNotifications,
} from '../../support/notifications';
import { restartRuntime } from '../../support/runtime';

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const timeArbitrary = fc.constantFrom(
  '00:00',
  '02:30',
  '06:00',
  '08:00',
  '14:00',
  '22:00',
  '23:59',
);
const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const minuteOffsetArbitrary = fc.oneof(fc.nat(120), fc.nat(20 * 24 * 60));

/** Returns an arbitrary step that calls `runStep(context, values)`. */
function defineStep(name, valueArbitraries, runStep) {
  return fc.record(valueArbitraries).map(values => ({
    runStep: context => runStep(context, values),
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));
}

function defineSaveStep(collectionName, buildRecord, fieldArbitraries) {
  return defineStep(
    `save ${collectionName}`,
    { id: idArbitrary, ...fieldArbitraries },
    ({ runtime }, fields) =>
      runtime.stores[collectionName].saveRecord(buildRecord(fields)),
  );
}

// Only a step that happens outside the app calls `syncNotifications`, as returning to it does.
const stepArbitrary = fc.oneof(
  defineSaveStep(
    'tasks',
    ({ id, minutes }) =>
      buildTask({
        id,
        reminderAt: getTimestamp(Date.now() + minutes * 60_000),
      }),
    { minutes: minuteOffsetArbitrary },
  ),
  defineSaveStep('habits', buildHabit, {
    reminderTime: fc.option(timeArbitrary),
    days: weekdaysArbitrary,
    paused: fc.constantFrom(false, false, true),
  }),
  defineSaveStep('routines', buildRoutine, {
    reminderTime: fc.option(timeArbitrary),
    days: weekdaysArbitrary,
    name: idArbitrary,
  }),
  defineSaveStep('medications', buildMedication, {
    times: fc.uniqueArray(timeArbitrary),
    days: weekdaysArbitrary,
    ignoreQuietHours: fc.boolean(),
  }),
  defineStep(
    'remove',
    { name: fc.constantFrom('tasks', 'habits', 'routines', 'medications') },
    ({ runtime: { stores } }, { name }) =>
      stores[name].getAll().slice(-1).forEach(stores[name].removeRecord),
  ),
  defineStep(
    'log',
    { id: idArbitrary, scheduledTime: timeArbitrary },
    ({ runtime }, { id, scheduledTime }) => {
      const date = getCalendarDate(Date.now());
      completeTask(runtime, id);
      setHabitChecked(runtime, id, date, true);
      logDose(runtime, {
        medicationId: id,
        date,
        scheduledTime,
        status: 'taken',
      });
    },
  ),
  defineStep(
    'save settings',
    {
      quietStart: timeArbitrary,
      quietEnd: timeArbitrary,
      dayStartHour: fc.nat(6),
      appLock: fc.boolean(),
      showMedicationNames: fc.boolean(),
    },
    ({ runtime }, values) => runtime.stores.settings.saveValues(values),
  ),
  ...[
    startFocusSession,
    pauseActiveTimer,
    resumeActiveTimer,
    closeActiveSession,
  ].map(action =>
    defineStep(action.name, {}, ({ runtime }) => action(runtime)),
  ),
  defineStep(
    'press',
    { actionIndex: fc.nat(2) },
    ({ notifier }, { actionIndex }) => {
      const [notification] = notifier.getDisplayedNotifications();
      const action =
        NOTIFICATION_ACTIONS[notification?.sourceType]?.[actionIndex];
      return (
        notification && notifier.pressNotification(notification, action?.id)
      );
    },
  ),
  defineStep(
    'advance',
    { minutes: minuteOffsetArbitrary },
    ({ runtime }, { minutes }) => {
      jest.setSystemTime(Date.now() + minutes * 60_000);
      runtime.stores.clock.refreshTime();
      return syncNotifications(runtime);
    },
  ),
  defineStep(
    'set permission',
    { permission: fc.constantFrom('granted', 'granted', 'denied') },
    ({ runtime, notifier }, { permission }) => {
      notifier.setPermission(permission);
      return syncNotifications(runtime);
    },
  ),
  defineStep(
    'restart',
    {
      timeZone: fc.constantFrom(
        'America/New_York',
        'Europe/London',
        'Asia/Tokyo',
      ),
    },
    (context, { timeZone }) => {
      setTimeZone(timeZone);
      context.runtime = restartRuntime(context.runtime);
    },
  ),
);

function sortById(notifications) {
  return sortBy(notifications, notification => notification.id);
}

async function expectDeviceToMatchPlan({ runtime: { stores }, notifier }) {
  const isGranted = (await notifier.permission()) === 'granted';
  const planned = isGranted
    ? selectNotificationPlan(stores, Date.now()).pending
    : [];
  // The fake lists only future notifications as pending, so equality excludes past ones.
  const pending = notifier.getPendingNotifications();
  const coveredSources = pending.flatMap(notification =>
    notification.sourceIds.map(sourceId => ({ ...notification, sourceId })),
  );
  const occurrences = coveredSources.map(
    ({ sourceType, sourceId, date, time }) =>
      [sourceType, sourceId, date, time].join(),
  );

  expect(sortById(pending)).toEqual(sortById(planned));
  expect(pending.length).toBeLessThanOrEqual(50);
  expect(new Set(occurrences).size).toBe(occurrences.length);
  expect(
    stores.scheduledReminders
      .getAll()
      .map(row => row.osNotificationId)
      .sort(),
  ).toEqual(coveredSources.map(({ id }) => id).sort());
}

test('the notifier holds exactly the plan after every step', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      async sequence => {
        setTimeZone();
        setNow('2027-03-02T10:00');
        const context = await createSyncedRuntime();
        for (const step of sequence) {
          await step.runStep(context);
          await runDeferredSync();
          await expectDeviceToMatchPlan(context);
        }
      },
    ),
    { seed: 20270302, numRuns: 40 },
  );
});
