import {
  ADHERENCE_DAY_COUNT,
  EVENING_START_TIME,
  NIGHT_END_TIME,
} from '../constants/medications';
import { calculateAdherence, filterCountedSlots } from '../domain/adherence';
import { getLogTime, getSlotKey, isTaken } from '../domain/doseSlots';
import { groupBy, sortBy } from '../utils/arrays';
import {
  addDays,
  getInstantMs,
  getLocalTime,
  listDatesEndingOn,
} from '../utils/dateKeys';
import { listMonthKeys, readDateRange } from './collectionSelectors';
import {
  selectDoseLogs,
  selectDoseSlots,
  selectMedication,
  selectMedications,
} from './medicationSelectors';

function selectWeekDates({ clock }) {
  return listDatesEndingOn(clock.getValue('calendarDate'), ADHERENCE_DAY_COUNT);
}

/** Returns the date from which logs show whether `medication` started before `date`. */
function selectLookbackDate({ doseLogs }, { id, createdAt }, date) {
  if (createdAt) {
    // The grid reaches back one week, so no slot is logged earlier than that before `createdAt`.
    return addDays(date, -ADHERENCE_DAY_COUNT);
  }
  const isEarlierSlotLog = log =>
    log.medicationId === id && log.scheduledTime !== null && log.date < date;
  const month = listMonthKeys(doseLogs).find(key =>
    doseLogs.getPartition(key).some(isEarlierSlotLog),
  );
  return month ? `${month}-01` : date;
}

/** Returns the slots of `medication` on `dates` that count towards adherence. */
export function selectCountedSlots(stores, medication, dates) {
  const slots = selectDoseSlots(stores, dates, [medication]);
  if (slots.length === 0) {
    return slots;
  }
  const logs = selectDoseLogs(
    stores,
    medication.id,
    selectLookbackDate(stores, medication, dates[0]),
    dates[dates.length - 1],
  );
  return filterCountedSlots(
    slots,
    medication,
    logs,
    stores.clock.getValue('nowMs'),
  );
}

export function selectWeeklyAdherence(stores) {
  const dates = selectWeekDates(stores);
  return calculateAdherence(
    selectMedications(stores).flatMap(medication =>
      selectCountedSlots(stores, medication, dates),
    ),
  );
}

/** Returns `{ dates, rows }`. A row is `{ time, slots }` and has no slot on an unscheduled date. */
export function selectWeekGrid(stores, medication) {
  const dates = selectWeekDates(stores);
  const slotsByTime = groupBy(
    selectDoseSlots(stores, dates, [medication]),
    slot => slot.time,
  );
  const rows = [...slotsByTime].map(([time, slots]) => ({ time, slots }));
  return { dates, rows: sortBy(rows, row => row.time) };
}

/** Returns the as-needed doses on `dates`, in the shape of logged slots. */
function selectAsNeededDoses(stores, dates) {
  return readDateRange(stores.doseLogs, dates[0], dates[dates.length - 1])
    .filter(log => log.scheduledTime === null)
    .map(log => ({
      medication: selectMedication(stores, log.medicationId),
      date: log.date,
      time: getLogTime(log),
      dosage: log.dosage,
      log,
    }))
    .filter(dose => dose.medication);
}

/**
 * Returns today's logged and pending doses, and last evening's until `NIGHT_END_TIME`.
 * A dose of another date is included when it was taken in the current night or daytime.
 */
export function selectTodayDoses(stores) {
  const calendarDate = stores.clock.getValue('calendarDate');
  const isNight = getLocalTime(stores.clock.getValue('nowMs')) < NIGHT_END_TIME;
  const periodStart = isNight
    ? { date: addDays(calendarDate, -1), time: EVENING_START_TIME }
    : { date: calendarDate, time: NIGHT_END_TIME };
  const periodStartMs = getInstantMs(periodStart.date, periodStart.time);
  const isCurrentSlot = ({ date, time }) =>
    date === calendarDate ||
    (date === periodStart.date && time >= periodStart.time);
  const isTakenInPeriod = ({ log }) =>
    isTaken(log) && Date.parse(log.takenAt) >= periodStartMs;

  // An old notification logs an earlier slot. After travel to the west, a log can be dated tomorrow.
  const dates = [...selectWeekDates(stores), addDays(calendarDate, 1)];
  const doses = [
    ...selectDoseSlots(stores, dates),
    ...selectAsNeededDoses(stores, dates),
  ]
    .filter(dose => dose.log || dose.isPending)
    .filter(dose => isCurrentSlot(dose) || isTakenInPeriod(dose));
  return sortBy(doses, getSlotKey);
}
