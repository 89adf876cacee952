import { REFILL_REMINDER_TIME } from '../constants/medications';
import { isAsNeeded, listDoseSlots } from '../domain/doseSlots';
import { groupBy, sortBy } from '../utils/arrays';
import { formatTime } from '../utils/dateFormat';
import { addDays, getLocalTime } from '../utils/dateKeys';
import { readDateRange } from './collectionSelectors';
import { selectLocale } from './settingsSelectors';

export function selectMedications({ medications }) {
  return medications.getAll();
}

export function selectMedication({ medications }, medicationId) {
  return medications.findById(medicationId);
}

/** Returns the logs of one medication from `startDate` through `endDate`. */
export function selectDoseLogs({ doseLogs }, medicationId, startDate, endDate) {
  return readDateRange(doseLogs, startDate, endDate).filter(
    log => log.medicationId === medicationId,
  );
}

/** Returns the slots on the ascending consecutive `dates`, by medication and then by time. */
export function selectDoseSlots(
  stores,
  dates,
  medications = selectMedications(stores),
) {
  const calendarDate = stores.clock.getValue('calendarDate');
  const logsByMedicationId = groupBy(
    readDateRange(
      stores.doseLogs,
      addDays(dates[0], -1),
      dates[dates.length - 1],
    ),
    log => log.medicationId,
  );
  return medications.flatMap(medication =>
    listDoseSlots(
      medication,
      logsByMedicationId.get(medication.id) ?? [],
      dates,
      calendarDate,
    ),
  );
}

/** Returns `{ medication, key, date, time }` for each count's reminder, also after it was due. */
export function selectRefillReminders(stores) {
  return selectMedications(stores)
    .filter(({ active, inventory }) => active && inventory?.reminderDate)
    .map(medication => ({
      medication,
      key: `${medication.id}-${Date.parse(medication.inventory.countedAt)}`,
      date: medication.inventory.reminderDate,
      time: REFILL_REMINDER_TIME,
    }));
}

function getUnscheduledStatusText(medications) {
  const activeMedications = medications.filter(({ active }) => active);
  if (activeMedications.length === 0) {
    return medications.length === 0 ? 'See what you took' : 'Paused';
  }
  return activeMedications.every(isAsNeeded) ? 'As needed' : 'None due today';
}

export function selectMedicationsStatusText(stores) {
  const slots = selectDoseSlots(stores, [
    stores.clock.getValue('calendarDate'),
  ]);
  const nextSlot = sortBy(slots, slot => slot.time).find(
    slot => slot.isPending,
  );
  if (nextSlot) {
    const timeText = formatTime(nextSlot.time, selectLocale(stores));
    return nextSlot.time > getLocalTime(stores.clock.getValue('nowMs'))
      ? `Next at ${timeText}`
      : `${timeText} not logged yet`;
  }
  return slots.some(slot => slot.log)
    ? 'All logged today'
    : getUnscheduledStatusText(selectMedications(stores));
}
