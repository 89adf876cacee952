// A case is `[action, getParameters(records, stores), prepareRuntime(runtime)]`, over the sample
// scenario. `getParameters` and `prepareRuntime` are optional.
import * as absence from '../../src/actions/absenceActions';
import * as brainDump from '../../src/actions/brainDumpActions';
import * as doses from '../../src/actions/doseActions';
import { confirmExport } from '../../src/actions/exportActions';
import * as focus from '../../src/actions/focusActions';
import * as habits from '../../src/actions/habitActions';
import * as journal from '../../src/actions/journalActions';
import * as medications from '../../src/actions/medicationActions';
import * as moods from '../../src/actions/moodActions';
import { answerNotification } from '../../src/actions/notifications/reminderActions';
import * as routines from '../../src/actions/routineActions';
import * as settings from '../../src/actions/settingsActions';
import * as sleep from '../../src/actions/sleepActions';
import * as tasks from '../../src/actions/taskActions';
import { selectMedicationFormValues } from '../../src/selectors/medicationFormSelectors';
import { buildFocusSession } from '../support/builders';

const TODAY = '2027-03-02';
const DRAFT_ID = 'journal-new';

function recordAbsence({ stores }) {
  stores.settings.saveValues({
    absence: { startDate: '2027-02-20', endDate: '2027-03-01' },
  });
}

function startSessionThen(action) {
  return runtime => {
    focus.startFocusSession(runtime);
    action(runtime);
  };
}

function saveExpiredSession({ stores }) {
  stores.focusSessions.saveRecord(
    buildFocusSession({ state: 'running', endedAt: null }),
  );
}

/** The sample has no `inventory.reminderDate`, which every save computes. */
function resaveMedication(runtime) {
  const { medication } = findSampleRecords(runtime.stores);
  medications.saveMedication(
    runtime,
    selectMedicationFormValues(runtime.stores, medication.id),
  );
}

function saveJournalDraft({ stores }) {
  stores.drafts.updateDraft(DRAFT_ID, { body: 'Half a thought' });
  stores.drafts.flushDrafts();
}

function buildTaskPress(task, actionId) {
  const notification = {
    sourceType: 'task',
    sourceIds: [task.id],
    occurrenceKey: TODAY,
    date: TODAY,
  };
  return { notification, actionId, pressedMs: Date.now() };
}

export function findSampleRecords(stores) {
  const [medication, asNeededMedication] = stores.medications.getAll();
  return {
    repeatingTask: stores.tasks.getAll().find(task => task.recurrence),
    doneTask: stores.tasks.getAll().find(task => task.status === 'done'),
    thought: stores.brainDumpItems.getPartition('inbox')[0],
    archivedThought: stores.brainDumpItems
      .getAll()
      .find(item => item.state === 'archived'),
    habit: stores.habits.getAll()[0],
    routine: stores.routines.getAll()[0],
    step: stores.routineSteps.getAll()[4],
    medication,
    asNeededMedication,
    doseLog: stores.doseLogs.getAll().pop(),
    session: stores.focusSessions.getAll()[0],
    mood: stores.moodEntries.getAll()[0],
    entry: stores.journalEntries.getAll()[0],
    sleepLog: stores.sleepLogs.getAll()[0],
  };
}

export const WRITE_FAULT_CASES = [
  [settings.updateSettings, () => [{ focusMin: 45 }]],
  [settings.setCurrentEnergy, () => ['low']],
  [confirmExport, () => ['2027-03-02T12:00:00Z']],
  [absence.recordLaunch],
  [absence.dismissAbsence, undefined, recordAbsence],
  [absence.resolveAbsence, undefined, recordAbsence],
  [tasks.saveTask, () => [{ id: 'new', title: 'New' }]],
  [tasks.completeTask, ({ repeatingTask }) => [repeatingTask.id]],
  [tasks.reopenTask, ({ doneTask }) => [doneTask]],
  [tasks.deleteTask, ({ doneTask }) => [doneTask]],
  [tasks.reschedulePastDueTasks, () => [TODAY]],
  [brainDump.saveThought, () => [{ id: 'new', text: 'New' }]],
  [brainDump.convertThoughtToTask, ({ thought }) => [thought]],
  [brainDump.convertThoughtToJournalEntry, ({ thought }) => [thought]],
  [brainDump.archiveThought, ({ thought }) => [thought]],
  [brainDump.restoreThought, ({ archivedThought }) => [archivedThought]],
  [brainDump.deleteThought, ({ thought }) => [thought]],
  [focus.startFocusSession],
  [focus.startFocusSession, undefined, saveExpiredSession],
  [focus.completeExpiredTimer, undefined, saveExpiredSession],
  [focus.pauseActiveTimer, undefined, focus.startFocusSession],
  [focus.skipActiveTimer, undefined, focus.startFocusSession],
  [focus.closeActiveSession, undefined, focus.startFocusSession],
  [
    focus.resumeActiveTimer,
    undefined,
    startSessionThen(focus.pauseActiveTimer),
  ],
  [focus.startBreak, undefined, startSessionThen(focus.skipActiveTimer)],
  [focus.deleteFocusSession, ({ session }) => [session]],
  [habits.saveHabit, () => [{ id: 'new', name: 'New', days: [1] }]],
  [habits.setHabitState, ({ habit }) => [habit, 'paused']],
  [habits.setHabitChecked, ({ habit }) => [habit.id, '2026-12-01', true]],
  [habits.deleteHabit, ({ habit }) => [habit]],
  [
    routines.saveRoutine,
    ({ routine, step }) => [{ ...routine, steps: [step] }],
  ],
  [routines.setStepChecked, ({ step }) => [step, TODAY, true]],
  [routines.deleteRoutine, ({ routine }) => [routine]],
  [
    medications.saveMedication,
    (_, stores) => [{ ...selectMedicationFormValues(stores), name: 'New' }],
  ],
  [medications.setMedicationActive, ({ medication }) => [medication.id, false]],
  [medications.recountSupply, ({ medication }) => [medication.id, 30]],
  [medications.deleteMedication, ({ medication }) => [medication.id]],
  [
    doses.logDose,
    ({ medication }) => [
      {
        medicationId: medication.id,
        date: TODAY,
        scheduledTime: '13:00',
        status: 'taken',
      },
    ],
    resaveMedication,
  ],
  [doses.logAsNeededDose, ({ asNeededMedication }) => [asNeededMedication]],
  [doses.correctDoseLog, ({ doseLog }) => [doseLog, { status: 'skipped' }]],
  [doses.clearDoseLog, ({ doseLog }) => [doseLog], resaveMedication],
  [moods.logMood, () => [3]],
  [moods.saveMoodEntry, ({ mood }) => [{ ...mood, date: TODAY }]],
  [moods.deleteMoodEntry, ({ mood }) => [mood]],
  [journal.saveJournalEntry, ({ entry }) => [{ ...entry, body: 'Edited' }]],
  [
    journal.deleteJournalEntry,
    ({ entry }) => [entry, DRAFT_ID],
    saveJournalDraft,
  ],
  [journal.discardJournalDraft, () => [DRAFT_ID], saveJournalDraft],
  [
    answerNotification,
    ({ repeatingTask }) => [buildTaskPress(repeatingTask, 'done')],
  ],
  [
    answerNotification,
    ({ repeatingTask }) => [buildTaskPress(repeatingTask, 'snooze')],
  ],
  [
    sleep.saveSleepLog,
    ({ sleepLog }) => [
      { ...sleepLog, date: TODAY, bedTime: '23:00', wakeTime: '06:00' },
    ],
  ],
  [sleep.deleteSleepLog, ({ sleepLog }) => [sleepLog.id]],
];

const UNDOABLE_ACTIONS = [
  absence.dismissAbsence,
  absence.resolveAbsence,
  tasks.completeTask,
  tasks.reopenTask,
  tasks.deleteTask,
  tasks.reschedulePastDueTasks,
  brainDump.convertThoughtToTask,
  brainDump.convertThoughtToJournalEntry,
  brainDump.archiveThought,
  brainDump.restoreThought,
  brainDump.deleteThought,
  focus.deleteFocusSession,
  doses.logDose,
  doses.logAsNeededDose,
  doses.clearDoseLog,
  moods.deleteMoodEntry,
  journal.deleteJournalEntry,
  sleep.deleteSleepLog,
];

export const UNDO_FAULT_CASES = WRITE_FAULT_CASES.filter(([action]) =>
  UNDOABLE_ACTIONS.includes(action),
);
