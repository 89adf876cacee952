import {
  ADHERENCE_DAY_COUNT,
  DEFAULT_DOSE_TIME,
  REFILL_LEAD_DAYS,
} from '../constants/medications';
import { EVERY_DAY } from '../constants/time';
import { applyScheduleEdit, createTimeRows } from '../domain/medicationEditing';
import {
  addDays,
  getCalendarDate,
  getWeekday,
  listDatesEndingOn,
} from '../utils/dateKeys';
import { createId } from '../utils/ids';
import {
  selectDoseLogs,
  selectDoseSlots,
  selectMedication,
} from './medicationSelectors';
import { selectSupply } from './supplySelectors';

const NEW_MEDICATION = {
  name: '',
  dosage: '',
  times: [DEFAULT_DOSE_TIME],
  days: EVERY_DAY,
  active: true,
  reminderEnabled: true,
  ignoreQuietHours: false,
  inventory: null,
};

/** Returns the editor's values for `medicationId`, or for a new medication when it is not found. */
export function selectMedicationFormValues(stores, medicationId) {
  const medication = selectMedication(stores, medicationId) ?? NEW_MEDICATION;
  const { inventory } = medication;
  const countText = String(
    selectSupply(stores, medication)?.remainingAmount ?? '',
  );
  return {
    id: medication.id ?? createId(),
    name: medication.name,
    dosage: medication.dosage,
    timeRows: createTimeRows(medication.times),
    days: medication.days,
    active: medication.active,
    reminderEnabled: medication.reminderEnabled,
    ignoreQuietHours: medication.ignoreQuietHours,
    isSupplyTracked: inventory !== null,
    countText,
    initialCountText: countText,
    amountPerDoseText: String(inventory?.amountPerDose ?? 1),
    reminderLeadDays: inventory?.reminderLeadDays ?? REFILL_LEAD_DAYS.default,
  };
}

/** Returns `medication` with the schedule `changes` of `applyScheduleEdit`. */
export function selectEditedMedication(stores, medication, changes, nowMs) {
  const date = getCalendarDate(nowMs);
  const logs = selectDoseLogs(
    stores,
    medication.id,
    addDays(date, -ADHERENCE_DAY_COUNT),
    addDays(date, 1),
  );
  return applyScheduleEdit(medication, changes, logs, nowMs);
}

/** Returns the first slot of each time in `timeRows` that a logged dose keeps from starting today. */
export function selectDeferredSlots(stores, medicationId, timeRows, days) {
  const medication = selectMedication(stores, medicationId);
  const calendarDate = stores.clock.getValue('calendarDate');
  if (!medication || !days.includes(getWeekday(calendarDate))) {
    return [];
  }
  const editedMedication = selectEditedMedication(
    stores,
    medication,
    { timeRows, days, active: true },
    stores.clock.getValue('nowMs'),
  );
  const dates = listDatesEndingOn(addDays(calendarDate, 7), 8);
  const slots = selectDoseSlots(stores, dates, [editedMedication]);
  return [...new Set(editedMedication.times)]
    .map(time => slots.find(slot => slot.time === time))
    .filter(slot => slot?.date > calendarDate);
}
