// In this module, `logs` are a medication's logs from the day before its last count.
import { REFILL_REMINDER_TIME } from '../constants/medications';
import {
  addDays,
  getCalendarDate,
  getInstantMs,
  getWeekday,
} from '../utils/dateKeys';
import { isAsNeeded, isTaken, listDoseSlots } from './doseSlots';

const MAX_ESTIMATE_DAYS = 730;

/** Removes binary floating-point error: 3 - 3 * 0.1 gives 2.7. */
function roundAmount(amount) {
  return Number(amount.toFixed(6));
}

/** Returns the count less the doses taken since `countedAt`, and at least 0. */
export function getRemainingAmount({ count, countedAt, amountPerDose }, logs) {
  const takenCount = logs.filter(
    log => isTaken(log) && log.takenAt >= countedAt,
  ).length;
  return Math.max(0, roundAmount(count - takenCount * amountPerDose));
}

/**
 * Returns the date of the last scheduled dose that the supply covers, from `calendarDate` on.
 * It is null when `medication` is paused or as-needed, and beyond `MAX_ESTIMATE_DAYS`.
 */
export function estimateRunOutDate(medication, logs, calendarDate) {
  const { inventory, times, days } = medication;
  if (!medication.active || isAsNeeded(medication)) {
    return null;
  }
  const pendingSlots = listDoseSlots(
    medication,
    logs,
    [calendarDate],
    calendarDate,
  ).filter(slot => slot.isPending);
  const remainingDoseCount = Math.floor(
    roundAmount(getRemainingAmount(inventory, logs) / inventory.amountPerDose),
  );
  const weekday = getWeekday(calendarDate);
  let requiredDoseCount = pendingSlots.length;
  for (let dayOffset = 0; dayOffset <= MAX_ESTIMATE_DAYS; dayOffset += 1) {
    if (dayOffset > 0 && days.includes((weekday + dayOffset) % 7)) {
      requiredDoseCount += times.length;
    }
    if (requiredDoseCount >= remainingDoseCount) {
      return addDays(calendarDate, dayOffset);
    }
  }
  return null;
}

/**
 * Returns the next value of `inventory.reminderDate`. A reminder that was due keeps its
 * date, so it is not repeated. Any other never moves into the past, so it is not lost.
 */
export function getRefillReminderDate(medication, logs, nowMs) {
  const { reminderDate, reminderLeadDays } = medication.inventory;
  const isAhead = date => getInstantMs(date, REFILL_REMINDER_TIME) > nowMs;
  if (reminderDate && !isAhead(reminderDate)) {
    return reminderDate;
  }
  const calendarDate = getCalendarDate(nowMs);
  const runOutDate = estimateRunOutDate(medication, logs, calendarDate);
  if (!runOutDate) {
    return null;
  }
  const preferredDate = addDays(runOutDate, -reminderLeadDays);
  return [preferredDate, calendarDate, addDays(calendarDate, 1)].find(isAhead);
}
