import { logDose } from '../../src/actions/doseActions';
import { saveMedication } from '../../src/actions/medicationActions';
import { selectMedicationFormValues } from '../../src/selectors/medicationFormSelectors';
import { selectDoseSlots } from '../../src/selectors/medicationSelectors';
import { buildDoseLog, buildMedication } from './builders';
import { setNow } from './clock';

export const MEDICATION_ID = 'medication-1';

/** Returns seed data with one medication, and a log of it for each of `logOverrides`. */
export function buildMedicationData(overrides, logOverrides = []) {
  return {
    medications: [buildMedication({ id: MEDICATION_ID, ...overrides })],
    doseLogs: logOverrides.map(values =>
      buildDoseLog({ medicationId: MEDICATION_ID, ...values }),
    ),
  };
}

/** Sets the clock of a runtime that has no UI. */
export function setRuntimeTime({ stores }, localDateTime) {
  setNow(localDateTime);
  stores.clock.refreshTime();
}

/** Logs the slot at `scheduledTime`, by default today's and as taken now. */
export function logSlot(runtime, scheduledTime, overrides) {
  return logDose(runtime, {
    medicationId: MEDICATION_ID,
    date: runtime.stores.clock.readCurrentTime().calendarDate,
    scheduledTime,
    status: 'taken',
    isTakenNow: true,
    ...overrides,
  });
}

/** Saves the editor with `changes` to its values. */
export function editMedication(runtime, changes) {
  const values = selectMedicationFormValues(runtime.stores, MEDICATION_ID);
  saveMedication(runtime, { ...values, ...changes });
}

/** Saves the editor with one row for each `[savedTime, time]`. */
export function editTimes(runtime, ...timePairs) {
  const timeRows = timePairs.map(([savedTime, time]) => ({ savedTime, time }));
  editMedication(runtime, { timeRows });
}

/** Returns the slots of `date` as text: "08:00 taken", "14:00 pending" or "20:00 blank". */
export function describeSlots({ stores }, date = '2027-03-02') {
  return selectDoseSlots(stores, [date]).map(
    ({ time, log, isPending }) =>
      `${time} ${log?.status ?? (isPending ? 'pending' : 'blank')}`,
  );
}

/** Syncs, then returns the ascending `fireAt` of the pending notifications of `sourceType`. */
export async function listReminderTimestamps(runtime, sourceType) {
  await runtime.notificationScheduler.syncNotifications();
  return runtime.services.notifier
    .getPendingNotifications()
    .filter(notification => notification.sourceType === sourceType)
    .map(notification => notification.fireAt)
    .sort();
}
