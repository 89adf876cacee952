import { getDefaultTakenAt } from '../domain/doseCorrection';
import { getMedicationSchedule } from '../domain/doseSlots';
import { getRefillReminderDate } from '../domain/medicationSupply';
import {
  selectDoseLogs,
  selectMedication,
} from '../selectors/medicationSelectors';
import { selectSupplyLogs } from '../selectors/supplySelectors';
import { getCalendarDate, getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';

const DOUBLE_TAP_INTERVAL_MS = 3000;

/** Saves the refill reminder date that applies once `nextLog` replaces `previousLog`. */
function updateRefillReminder(stores, previousLog, nextLog) {
  const { id, medicationId } = nextLog ?? previousLog;
  const medication = selectMedication(stores, medicationId);
  if (!medication?.inventory) {
    return;
  }
  const logs = selectSupplyLogs(stores, medication)
    .filter(log => log.id !== id)
    .concat(nextLog ?? []);
  const { nowMs } = stores.clock.readCurrentTime();
  const reminderDate = getRefillReminderDate(medication, logs, nowMs);
  if (reminderDate !== medication.inventory.reminderDate) {
    stores.medications.saveRecord({
      ...medication,
      inventory: { ...medication.inventory, reminderDate },
    });
  }
}

function hasConflictingLog(stores, { id, medicationId, date, scheduledTime }) {
  return (
    scheduledTime !== null &&
    selectDoseLogs(stores, medicationId, date, date).some(
      log => log.scheduledTime === scheduledTime && log.id !== id,
    )
  );
}

/**
 * `previousLog` is null for an insert, and `nextLog` is null for a removal.
 * Does nothing when the slot of `nextLog` has another log.
 */
function replaceDoseLog(runtime, previousLog, nextLog) {
  const { stores } = runtime;
  if (nextLog && hasConflictingLog(stores, nextLog)) {
    return undefined;
  }
  runtime.runTransaction(() => {
    if (nextLog) {
      stores.doseLogs.saveRecord(nextLog);
    } else {
      stores.doseLogs.removeRecord(previousLog);
    }
    updateRefillReminder(stores, previousLog, nextLog);
  });
  return { undo: () => replaceDoseLog(runtime, nextLog, previousLog) };
}

function insertDoseLog(runtime, medication, values) {
  return replaceDoseLog(runtime, null, {
    id: createId(),
    medicationId: medication.id,
    dosage: getMedicationSchedule(medication, values.date).dosage,
    loggedAt: getTimestamp(),
    ...values,
  });
}

/**
 * Logs a slot, unless it has a log or its medication was deleted. With `isTakenNow`,
 * `takenAt` is `nowMs`, the time of the user's press. Otherwise it is the slot's time.
 */
export function logDose(
  runtime,
  {
    medicationId,
    date,
    scheduledTime,
    status,
    isTakenNow,
    nowMs = runtime.stores.clock.readCurrentTime().nowMs,
  },
) {
  const medication = selectMedication(runtime.stores, medicationId);
  if (!medication) {
    return undefined;
  }
  const takenAt = getDefaultTakenAt({ date, scheduledTime, isTakenNow }, nowMs);
  return insertDoseLog(runtime, medication, {
    date,
    scheduledTime,
    status,
    takenAt,
  });
}

/** Logs an as-needed dose as taken now. A double tap logs one dose. */
export function logAsNeededDose(runtime, medication) {
  const { stores } = runtime;
  const { nowMs, calendarDate: date } = stores.clock.readCurrentTime();
  const repeatedLog = selectDoseLogs(stores, medication.id, date, date).find(
    log =>
      log.scheduledTime === null &&
      Math.abs(nowMs - Date.parse(log.takenAt)) < DOUBLE_TAP_INTERVAL_MS,
  );
  if (repeatedLog) {
    return { undo: () => clearDoseLog(runtime, repeatedLog) };
  }
  return insertDoseLog(runtime, medication, {
    date,
    scheduledTime: null,
    status: 'taken',
    takenAt: getTimestamp(nowMs),
  });
}

/** A scheduled log stays on its slot. An as-needed log follows a changed `takenAt`. */
export function correctDoseLog(runtime, log, { status, takenAt, dosage }) {
  const isMoved =
    log.scheduledTime === null && status === 'taken' && takenAt !== log.takenAt;
  return replaceDoseLog(runtime, log, {
    ...log,
    status,
    takenAt,
    dosage,
    date: isMoved ? getCalendarDate(takenAt) : log.date,
    loggedAt: getTimestamp(),
  });
}

export function clearDoseLog(runtime, log) {
  return replaceDoseLog(runtime, log, null);
}
