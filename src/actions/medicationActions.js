import { isAsNeeded } from '../domain/doseSlots';
import { getRefillReminderDate } from '../domain/medicationSupply';
import { parseAmount } from '../domain/schemas/medicationFormSchemas';
import { medicationSchema } from '../domain/schemas/medicationSchemas';
import { selectEditedMedication } from '../selectors/medicationFormSelectors';
import { selectMedication } from '../selectors/medicationSelectors';
import { selectSupplyLogs } from '../selectors/supplySelectors';
import { getTimestamp } from '../utils/dateKeys';

/** Returns the inventory fields that start a new count, which has its own refill reminder. */
function createCount(count) {
  return { count, countedAt: getTimestamp(), reminderDate: null };
}

/** Returns the inventory for the editor's `values`. Changing either amount starts a new count. */
function getEditedInventory(inventory, values) {
  if (!values.isSupplyTracked) {
    return null;
  }
  const amountPerDose = parseAmount(values.amountPerDoseText);
  const isSameCount =
    inventory?.amountPerDose === amountPerDose &&
    values.countText === values.initialCountText;
  return {
    ...(isSameCount ? inventory : createCount(parseAmount(values.countText))),
    amountPerDose,
    reminderLeadDays: values.reminderLeadDays,
  };
}

/** Saves `medication` with `scheduleChanges` and the refill reminder date that results. */
function writeMedication(stores, medication, scheduleChanges = {}) {
  const { nowMs } = stores.clock.readCurrentTime();
  const edited = selectEditedMedication(
    stores,
    medication,
    scheduleChanges,
    nowMs,
  );
  const inventory = edited.inventory && {
    ...edited.inventory,
    reminderDate: getRefillReminderDate(
      edited,
      selectSupplyLogs(stores, edited),
      nowMs,
    ),
  };
  return stores.medications.saveRecord({ ...edited, inventory });
}

/** Saves the editor's `values`, which `selectMedicationFormValues` describes. */
export function saveMedication({ stores, notificationScheduler }, values) {
  const { id, name, reminderEnabled, ignoreQuietHours } = values;
  const stored =
    selectMedication(stores, id) ??
    medicationSchema.parse({ id, name, createdAt: getTimestamp() });
  const inventory = getEditedInventory(stored.inventory, values);
  const medication = writeMedication(
    stores,
    { ...stored, name, reminderEnabled, ignoreQuietHours, inventory },
    values,
  );
  // The reminder switch is on by default, so it may never have been pressed.
  if (
    medication.active &&
    !isAsNeeded(medication) &&
    (reminderEnabled || inventory)
  ) {
    notificationScheduler.requestPermission();
  }
}

export function setMedicationActive({ stores }, medicationId, active) {
  writeMedication(stores, selectMedication(stores, medicationId), { active });
}

export function recountSupply({ stores }, medicationId, count) {
  const medication = selectMedication(stores, medicationId);
  writeMedication(stores, {
    ...medication,
    inventory: { ...medication.inventory, ...createCount(count) },
  });
}

/** Deletes the medication and keeps its dose logs. */
export function deleteMedication({ stores }, medicationId) {
  stores.medications.removeRecord({ id: medicationId });
}
