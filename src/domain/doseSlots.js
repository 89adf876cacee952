// A slot is one scheduled dose: `{ medication, date, time, dosage, log, isPending }`.
// `log` is null while it is unlogged. Only a pending slot is shown as due or reminds.
import { EVENING_START_TIME, NIGHT_END_TIME } from '../constants/medications';
import { MS_PER_MINUTE } from '../constants/time';
import { groupBy } from '../utils/arrays';
import {
  addDays,
  getCalendarDate,
  getInstantMs,
  getLocalTime,
  getMinutesOfDay,
  getTimestamp,
  getWeekday,
} from '../utils/dateKeys';
import { findPastSchedule } from './scheduleHistory';

export function isAsNeeded(schedule) {
  return schedule.times.length === 0;
}

export function isTaken(log) {
  return log?.status === 'taken';
}

/** Returns the time of the slot of `log`, or the time at which an as-needed dose was taken. */
export function getLogTime(log) {
  return log.scheduledTime ?? getLocalTime(log.takenAt ?? log.loggedAt);
}

/** Returns an object with the `dosage`, `times`, `days` and `active` in force on `date`. */
export function getMedicationSchedule(medication, date) {
  return findPastSchedule(medication.scheduleHistory, date) ?? medication;
}

/** Returns the 'HH:mm' that is `minuteCount` after `time`, wrapping around midnight. */
export function shiftTime(time, minuteCount) {
  const instantMs = (getMinutesOfDay(time) + minuteCount) * MS_PER_MINUTE;
  return getTimestamp(instantMs).slice(11, 16);
}

/** Returns a local 'YYYY-MM-DDTHH:mm' key. Keys compare with `<`. */
export function getSlotKey({ date, time }) {
  return `${date}T${time}`;
}

/** Returns the slot key of the minute that contains `instant`. */
export function getInstantSlotKey(instant) {
  return getSlotKey({
    date: getCalendarDate(instant),
    time: getLocalTime(instant),
  });
}

export function isSlotAhead({ date, time }, nowMs) {
  return getInstantMs(date, time) > nowMs;
}

/**
 * Returns `times` without the new after-midnight times that replace an evening time
 * logged the day before. Moving a taken 23:30 dose to 00:30 must not repeat it that night.
 */
function omitTimesMovedPastMidnight(times, medication, date, logsByDate) {
  const previousDate = addDays(date, -1);
  const hasMovedEveningLog = logsByDate
    .get(previousDate)
    ?.some(
      ({ scheduledTime }) =>
        scheduledTime >= EVENING_START_TIME && !times.includes(scheduledTime),
    );
  if (!hasMovedEveningLog) {
    return times;
  }
  const previousTimes = getMedicationSchedule(medication, previousDate).times;
  return times.filter(
    time => time >= NIGHT_END_TIME || previousTimes.includes(time),
  );
}

/**
 * Returns the slots of `medication` on the ascending consecutive `dates`, in time order.
 * `logs` are its logs from the day before the first date. A logged slot is always listed.
 */
export function listDoseSlots(medication, logs, dates, calendarDate) {
  const logsByDate = groupBy(
    logs.filter(log => log.scheduledTime !== null),
    log => log.date,
  );
  const { createdAt } = medication;
  const creationKey = createdAt ? getInstantSlotKey(createdAt) : '';
  const firstWeekday = getWeekday(dates[0]);
  const slots = [];

  function canBeDue(date, time) {
    return (
      medication.active &&
      getSlotKey({ date, time }) >= creationKey &&
      (date >= calendarDate || medication.times.includes(time))
    );
  }

  dates.forEach((date, index) => {
    const schedule = getMedicationSchedule(medication, date);
    const dateLogs = logsByDate.get(date) ?? [];
    const isScheduled =
      schedule.active && schedule.days.includes((firstWeekday + index) % 7);
    let times = isScheduled ? schedule.times : [];
    if (times[0] < NIGHT_END_TIME) {
      times = omitTimesMovedPastMidnight(times, medication, date, logsByDate);
    }
    if (dateLogs.length > 0) {
      const loggedTimes = dateLogs.map(log => log.scheduledTime);
      times = [...new Set([...times, ...loggedTimes])].sort();
    }
    times.forEach(time => {
      const log =
        dateLogs.find(({ scheduledTime }) => scheduledTime === time) ?? null;
      const dosage = log?.dosage || schedule.dosage;
      const isPending = !log && canBeDue(date, time);
      slots.push({ medication, date, time, dosage, log, isPending });
    });
  });
  return slots;
}
