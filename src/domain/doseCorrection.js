import { EVENING_START_TIME, NIGHT_END_TIME } from '../constants/medications';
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
  if (scheduledTime === null) {
    return date;
  }
  if (scheduledTime < NIGHT_END_TIME && time >= EVENING_START_TIME) {
    return addDays(date, -1);
  }
  const isAfterMidnight =
    date < calendarDate &&
    getMinutesOfDay(scheduledTime) - getMinutesOfDay(time) > HALF_DAY_MINUTES;
  return isAfterMidnight ? addDays(date, 1) : date;
}
