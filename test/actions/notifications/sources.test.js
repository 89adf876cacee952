import { logDose } from '../../../src/actions/doseActions';
import {
  completeExpiredTimer,
  pauseActiveTimer,
  startBreak,
  startFocusSession,
} from '../../../src/actions/focusActions';
import {
  deleteHabit,
  setHabitChecked,
  setHabitState,
} from '../../../src/actions/habitActions';
import {
  deleteMedication,
  setMedicationActive,
} from '../../../src/actions/medicationActions';
import {
  deleteRoutine,
  setStepChecked,
} from '../../../src/actions/routineActions';
import {
  completeTask,
  deleteTask,
  saveTask,
} from '../../../src/actions/taskActions';
import {
  buildHabit,
  buildMedication,
  buildRoutine,
  buildRoutineStep,
  buildTask,
} from '../../support/builders';
import { setNow, toTimestamp } from '../../support/clock';
import {
  createSyncedRuntime,
  listPendingTimes,
  runDeferredSync,
  syncNotifications,
} from '../../support/notifications';

const DATE = '2027-03-02';
const task = buildTask({ reminderAt: toTimestamp(`${DATE}T12:00`) });
const habit = buildHabit({ reminderTime: '12:00' });
const routine = buildRoutine({ reminderTime: '12:00' });
const step = buildRoutineStep({ routineId: routine.id });
const medication = buildMedication({ times: ['12:00'] });
const dose = {
  medicationId: medication.id,
  date: DATE,
  scheduledTime: '12:00',
  status: 'taken',
};

const RECORDS = {
  tasks: [task],
  habits: [habit],
  routines: [routine],
  routineSteps: [step],
  medications: [medication],
};

function listDisplayedTypes(notifier) {
  return notifier
    .getDisplayedNotifications()
    .map(({ sourceType }) => sourceType);
}

describe.each([
  ['completing', 'task', runtime => completeTask(runtime, task.id)],
  ['deleting', 'task', runtime => deleteTask(runtime, task)],
  [
    'rescheduling',
    'task',
    runtime =>
      saveTask(runtime, { ...task, reminderAt: toTimestamp(`${DATE}T16:00`) }),
  ],
  [
    'checking',
    'habit',
    runtime => setHabitChecked(runtime, habit.id, DATE, true),
  ],
  ['pausing', 'habit', runtime => setHabitState(runtime, habit, 'paused')],
  ['archiving', 'habit', runtime => setHabitState(runtime, habit, 'archived')],
  ['deleting', 'habit', runtime => deleteHabit(runtime, habit)],
  [
    'completing',
    'routine',
    runtime => setStepChecked(runtime, step, DATE, true),
  ],
  ['deleting', 'routine', runtime => deleteRoutine(runtime, routine)],
  ['logging', 'med', runtime => logDose(runtime, dose)],
  [
    'pausing',
    'med',
    runtime => setMedicationActive(runtime, medication.id, false),
  ],
  ['deleting', 'med', runtime => deleteMedication(runtime, medication.id)],
])('%s a %s', (_, sourceType, changeSource) => {
  test.each([
    ['cancels only its pending notification', '11:00'],
    ['clears only its displayed notification', '12:05'],
  ])('%s', async (__, changeTime) => {
    const { runtime, notifier } = await createSyncedRuntime(RECORDS);
    setNow(`${DATE}T${changeTime}`);

    changeSource(runtime);
    await runDeferredSync();

    setNow(`${DATE}T12:05`);
    expect(listDisplayedTypes(notifier)).toHaveLength(3);
    expect(listDisplayedTypes(notifier)).not.toContain(sourceType);
  });
});

test('undo brings a pending notification back', async () => {
  const { runtime, notifier } = await createSyncedRuntime(RECORDS);
  const { undo } = deleteTask(runtime, task);
  await runDeferredSync();

  undo();
  await runDeferredSync();

  expect(listPendingTimes(notifier, 'task')).toEqual(['2027-03-02T12:00']);
});

test('a shared reminder covers only the dose that is not logged', async () => {
  const otherMedication = buildMedication({ times: ['12:00'] });
  const { runtime, notifier } = await createSyncedRuntime({
    medications: [medication, otherMedication],
  });
  setNow(`${DATE}T11:55`);

  logDose(runtime, dose);
  await runDeferredSync();

  expect(notifier.getPendingNotifications()[0]).toMatchObject({
    body: "Whenever you're ready: Tuesday's 12:00 PM dose",
    sourceIds: [otherMedication.id],
  });
});

test("pausing a habit cancels yesterday's reminder that quiet hours delayed", async () => {
  const lateHabit = buildHabit({ reminderTime: '23:00' });
  const { runtime, notifier } = await createSyncedRuntime({
    settings: { quietStart: '22:00', quietEnd: '11:00' },
    habits: [lateHabit],
  });

  setHabitState(runtime, lateHabit, 'paused');
  await runDeferredSync();

  expect(notifier.getPendingNotifications()).toEqual([]);
});

test('recurring reminders leave the display after 20 hours, and a task stays', async () => {
  const { runtime, notifier } = await createSyncedRuntime(RECORDS);

  setNow('2027-03-03T08:00');
  await syncNotifications(runtime);

  expect(listDisplayedTypes(notifier)).toEqual(['task']);
});

test("a habit's reminder for today does not keep yesterday's on display", async () => {
  const { runtime, notifier } = await createSyncedRuntime({ habits: [habit] });

  setNow('2027-03-03T12:05');
  await syncNotifications(runtime);

  expect(notifier.getDisplayedNotifications()).toMatchObject([
    { date: '2027-03-03' },
  ]);
});

describe('the timer notification', () => {
  async function startTimer() {
    const context = await createSyncedRuntime();
    startFocusSession(context.runtime);
    await runDeferredSync();
    return context;
  }

  test('is cancelled by a pause', async () => {
    const { runtime, notifier } = await startTimer();

    pauseActiveTimer(runtime);
    await runDeferredSync();

    expect(notifier.getPendingNotifications()).toEqual([]);
  });

  test('stays on display when the timer completes', async () => {
    const { runtime, notifier } = await startTimer();
    setNow(`${DATE}T10:25`);

    completeExpiredTimer(runtime);
    await runDeferredSync();

    expect(notifier.getDisplayedNotifications()).toMatchObject([
      { body: 'Your focus time is up. Time for a break?' },
    ]);
  });

  test("is replaced by the break's", async () => {
    const { runtime, notifier } = await startTimer();
    setNow(`${DATE}T10:26`);

    completeExpiredTimer(runtime);
    startBreak(runtime);
    await runDeferredSync();

    expect(await notifier.listNotifications()).toMatchObject([
      {
        fireAt: toTimestamp(`${DATE}T10:31`),
        body: "Your break is over. Come back when you're ready.",
      },
    ]);
  });
});
