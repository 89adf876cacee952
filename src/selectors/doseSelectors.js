import {
  ADHERENCE_DAY_COUNT,
  EVENING_START_TIME,
  NIGHT_END_TIME,
} from '../constants/medications';
import { calculateAdherence, filterCountedSlots } from '../domain/adherence';
import { getSlotKey, isTaken } from '../domain/doseSlots';
import { groupBy, sortBy, sortByDescending } from '../utils/arrays';
import { formatRelativeDate } from '../utils/dateFormat';
import { addDays, getLocalTime, listDatesEndingOn } from '../utils/dateKeys';
import { readDateRange, readNewestMonths } from './collectionSelectors';
import {
  selectDoseLogs,
  selectDoseSlots,
  selectMedication,
  selectMedications,
} from './medicationSelectors';

const LAST_TAKEN_LOOKBACK_DAYS = 90;

function selectWeekDates({ clock }) {
  return listDatesEndingOn(clock.getValue('calendarDate'), ADHERENCE_DAY_COUNT);
}

/** Returns the time of the slot of `log`, or the time at which an as-needed dose was taken. */
function getLogTime(log) {
  return log.scheduledTime ?? getLocalTime(log.takenAt ?? log.loggedAt);
}

/** Returns the slots of `medication` on `dates` that count towards adherence. */
export function selectCountedSlots(stores, medication, dates) {
  // The grid reaches back one week, so no slot is logged earlier than that before `createdAt`.
  const logs = selectDoseLogs(
    stores,
    medication.id,
    addDays(dates[0], -ADHERENCE_DAY_COUNT),
    dates[dates.length - 1],
  );
  const slots = selectDoseSlots(stores, dates, [medication]);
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

/** Returns the latest `takenAt` within `LAST_TAKEN_LOOKBACK_DAYS`, or ''. */
export function selectLastTakenAt(stores, medicationId) {
  const calendarDate = stores.clock.getValue('calendarDate');
  // After travel to the west, the latest log can be dated tomorrow.
  return selectDoseLogs(
    stores,
    medicationId,
    addDays(calendarDate, -LAST_TAKEN_LOOKBACK_DAYS),
    addDays(calendarDate, 1),
  )
    .filter(isTaken)
    .reduce((latest, { takenAt }) => (takenAt > latest ? takenAt : latest), '');
}

/** Returns the as-needed doses on the two `dates`, in the shape of logged slots. */
function selectAsNeededDoses(stores, dates) {
  return readDateRange(stores.doseLogs, ...dates)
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

/** Returns today's logged and pending doses, and last evening's until `NIGHT_END_TIME`. */
export function selectTodayDoses(stores) {
  const dates = listDatesEndingOn(stores.clock.getValue('calendarDate'), 2);
  const [previousDate, date] = dates;
  const isNight = getLocalTime(stores.clock.getValue('nowMs')) < NIGHT_END_TIME;
  const firstKey = isNight
    ? getSlotKey({ date: previousDate, time: EVENING_START_TIME })
    : getSlotKey({ date, time: '00:00' });
  const doses = [
    ...selectDoseSlots(stores, dates),
    ...selectAsNeededDoses(stores, dates),
  ];
  return sortBy(
    doses.filter(
      dose => (dose.log || dose.isPending) && getSlotKey(dose) >= firstKey,
    ),
    getSlotKey,
  );
}

/** Returns the dose history with one section for each date, newest first. */
export function selectDoseHistoryPage(stores, minCount) {
  const calendarDate = stores.clock.getValue('calendarDate');
  const page = readNewestMonths(stores.doseLogs, minCount);
  const sections = [...groupBy(page.records, log => log.date)].map(
    ([date, logs]) => ({
      key: date,
      title: formatRelativeDate(date, calendarDate),
      records: sortByDescending(logs, getLogTime),
    }),
  );
  return {
    ...page,
    sections: sortByDescending(sections, section => section.key),
  };
}
