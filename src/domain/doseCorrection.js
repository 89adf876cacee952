import {
  addDays,
  getInstantMs,
  getMinutesOfDay,
  getTimestamp,
} from '../utils/dateKeys';

const HALF_DAY_MINUTES = 12 * 60;

/** Returns the `takenAt` of a newly taken dose: `nowMs` with `isTakenNow`, otherwise its slot's time. */
export function getDefaultTakenAt({ date, scheduledTime, isTakenNow }, nowMs) {
  return getTimestamp(
    isTakenNow || !scheduledTime ? nowMs : getInstantMs(date, scheduledTime),
  );
}

/** Returns the date on which the dose of `log` was most likely taken, given its `time`. */
export function inferTakenDate({ date, scheduledTime }, time, calendarDate) {
  const isAfterMidnight =
    scheduledTime !== null &&
    date < calendarDate &&
    getMinutesOfDay(scheduledTime) - getMinutesOfDay(time) > HALF_DAY_MINUTES;
  return isAfterMidnight ? addDays(date, 1) : date;
}
