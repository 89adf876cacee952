import {
  estimateRunOutDate,
  getRemainingAmount,
} from '../domain/medicationSupply';
import { groupBy } from '../utils/arrays';
import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getMonthKey,
} from '../utils/dateKeys';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';

const groupLogsByMedicationId = memoizeByIdentity(logs =>
  groupBy(logs, log => log.medicationId),
);

/** Returns the logs that can affect the supply. Months after it reached 0 are not read. */
export function selectSupplyLogs({ doseLogs }, { id, inventory }) {
  const firstMonth = getMonthKey(
    addDays(getCalendarDate(inventory.countedAt), -1),
  );
  const months = doseLogs.getPartitionKeys().filter(key => key >= firstMonth);
  const logs = [];
  let { count } = inventory;
  for (const month of months) {
    const monthLogs =
      groupLogsByMedicationId(doseLogs.getPartition(month)).get(id) ?? [];
    logs.push(...monthLogs);
    count = getRemainingAmount({ ...inventory, count }, monthLogs);
    if (count === 0) {
      break;
    }
  }
  return logs;
}

/** Returns `{ remainingAmount, runOutDate, isLow }`, or null when the supply is not tracked. */
export function selectSupply(stores, medication) {
  const { inventory } = medication;
  if (!inventory) {
    return null;
  }
  const calendarDate = stores.clock.getValue('calendarDate');
  const logs = selectSupplyLogs(stores, medication);
  const remainingAmount = getRemainingAmount(inventory, logs);
  const runOutDate = estimateRunOutDate(medication, logs, calendarDate);
  const isLow = runOutDate
    ? countDaysBetween(calendarDate, runOutDate) <= inventory.reminderLeadDays
    : remainingAmount < inventory.amountPerDose;
  return { remainingAmount, runOutDate, isLow };
}
