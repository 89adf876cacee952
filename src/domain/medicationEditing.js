// A time row is one dose in the editor: `{ savedTime, time }`. `savedTime` is its time
// when the editor opened, or null for an added row. It tells a moved time from a new one.
import { DEFAULT_DOSE_TIME } from '../constants/medications';
import { addDays, getCalendarDate } from '../utils/dateKeys';
import { getMedicationSchedule, isSlotAhead, shiftTime } from './doseSlots';
import { appendPastSchedule } from './scheduleHistory';

const ADDED_ROW_OFFSET_MINUTES = 5 * 60;

function pickSchedule({ dosage, times, days, active }) {
  return { dosage, times, days, active };
}

function isSameSchedule(left, right) {
  return (
    JSON.stringify(pickSchedule(left)) === JSON.stringify(pickSchedule(right))
  );
}

export function createTimeRows(times) {
  return times.map(time => ({ savedTime: time, time }));
}

export function appendTimeRow(timeRows) {
  const lastRow = timeRows[timeRows.length - 1];
  const time = lastRow
    ? shiftTime(lastRow.time, ADDED_ROW_OFFSET_MINUTES)
    : DEFAULT_DOSE_TIME;
  return [...timeRows, { savedTime: null, time }];
}

/** Treats a time that was removed and added again as unchanged. */
function restoreSavedTimes(timeRows, savedTimes) {
  const removedTimes = savedTimes.filter(
    time => !timeRows.some(row => row.savedTime === time),
  );
  return timeRows.map(row =>
    row.savedTime === null && removedTimes.includes(row.time)
      ? { ...row, savedTime: row.time }
      : row,
  );
}

/**
 * Returns the times that apply for the rest of the date of the non-empty `dateLogs`.
 * Each unlogged time in the result comes from a distinct time that was unlogged
 * before the edit, so no sequence of edits makes a logged dose due again.
 */
function getTransitionTimes(medication, timeRows, dateLogs, nowMs) {
  const rows = restoreSavedTimes(timeRows, medication.times);
  const [{ date }] = dateLogs;
  const { times } = getMedicationSchedule(medication, date);
  const transitionTimes = times.flatMap(time => {
    const row = rows.find(({ savedTime }) => savedTime === time);
    if (dateLogs.some(log => log.scheduledTime === time)) {
      // A moved dose keeps its slot, so that it is due again if its log is cleared.
      const isRemoved = !row && medication.times.includes(time);
      return isRemoved ? [] : [time];
    }
    const isKept =
      row &&
      (row.time === time || isSlotAhead({ date, time: row.time }, nowMs));
    return isKept ? [row.time] : [];
  });
  return [...new Set(transitionTimes)].sort();
}

/** Returns the history that keeps every day before `calendarDate` as it is. */
function getPastSchedules(medication, nextSchedule, logs, calendarDate) {
  const pastSchedules = medication.scheduleHistory.filter(
    schedule => schedule.lastDate < calendarDate,
  );
  const outgoingSchedule = pickSchedule(
    getMedicationSchedule(medication, addDays(calendarDate, -1)),
  );
  const hasPastDays =
    !medication.createdAt ||
    getCalendarDate(medication.createdAt) < calendarDate ||
    logs.some(log => log.date < calendarDate);
  return hasPastDays && !isSameSchedule(outgoingSchedule, nextSchedule)
    ? appendPastSchedule(pastSchedules, outgoingSchedule, calendarDate)
    : pastSchedules;
}

/**
 * Returns `medication` with `changes` applied from `nowMs`. `changes` may hold `dosage`,
 * `timeRows`, `days` and `active`. `logs` are its logs from a week ago through tomorrow,
 * which can have logs after travel to the west.
 */
export function applyScheduleEdit(medication, changes, logs, nowMs) {
  const { timeRows = createTimeRows(medication.times) } = changes;
  const calendarDate = getCalendarDate(nowMs);
  const times = timeRows.map(row => row.time).sort();
  const schedule = pickSchedule({ ...medication, ...changes, times });

  function getDateSchedule(date) {
    const dateLogs = logs.filter(log => log.date === date);
    const dateTimes =
      dateLogs.length > 0
        ? getTransitionTimes(medication, timeRows, dateLogs, nowMs)
        : times;
    return { ...schedule, times: dateTimes, lastDate: date };
  }

  const todaySchedule = getDateSchedule(calendarDate);
  const tomorrowSchedule = getDateSchedule(addDays(calendarDate, 1));
  const scheduleHistory = getPastSchedules(
    medication,
    todaySchedule,
    logs,
    calendarDate,
  );
  if (!isSameSchedule(tomorrowSchedule, schedule)) {
    scheduleHistory.push(todaySchedule, tomorrowSchedule);
  } else if (!isSameSchedule(todaySchedule, schedule)) {
    scheduleHistory.push(todaySchedule);
  }
  return { ...medication, ...schedule, scheduleHistory };
}
