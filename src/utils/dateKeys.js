// A date is a local 'YYYY-MM-DD' key, a month is 'YYYY-MM' and a time is 'HH:mm'.
// An instant is an ISO timestamp or epoch milliseconds. Keys compare with `<`.
// Arithmetic uses UTC day numbers, which daylight saving does not affect.
import { MS_PER_DAY } from '../constants/time';

const EPOCH_WEEKDAY = 4;

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function getDateOfDayNumber(dayNumber) {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getWeekdayOfDayNumber(dayNumber) {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return getWeekdayOfDayNumber(getDayNumber(date));
}

export function addDays(date, dayCount) {
  return getDateOfDayNumber(getDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

/** Returns the `dayCount` dates that end on `endDate`, oldest first. */
export function listDatesEndingOn(endDate, dayCount) {
  const firstDayNumber = getDayNumber(endDate) - dayCount + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    getDateOfDayNumber(firstDayNumber + index),
  );
}

/** Returns the month of a date, or the UTC month of an ISO timestamp. */
export function getMonthKey(dateOrTimestamp) {
  return dateOrTimestamp.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getMonthKey(
    getTimestamp(Date.UTC(year, monthNumber - 1 + monthCount)),
  );
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Returns the local calendar date of `instant`. */
export function getCalendarDate(instant) {
  const localDate = new Date(instant);
  const month = padTwoDigits(localDate.getMonth() + 1);
  return `${localDate.getFullYear()}-${month}-${padTwoDigits(localDate.getDate())}`;
}

/** Returns the date that `instant` belongs to when days begin at `dayStartHour`. */
export function getLogicalDate(instant, dayStartHour) {
  const calendarDate = getCalendarDate(instant);
  return new Date(instant).getHours() < dayStartHour
    ? addDays(calendarDate, -1)
    : calendarDate;
}

/** Returns the local wall-clock time of `instant`. */
export function getLocalTime(instant) {
  const localDate = new Date(instant);
  return `${padTwoDigits(localDate.getHours())}:${padTwoDigits(localDate.getMinutes())}`;
}

export function getMinutesOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns epoch milliseconds of the local wall-clock `time` on the calendar `date`. */
export function getInstantMs(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, getMinutesOfDay(time)).getTime();
}

/** Returns epoch milliseconds at which `date` begins when days begin at `dayStartHour`. */
export function getDayStartMs(date, dayStartHour) {
  return getInstantMs(date, `${padTwoDigits(dayStartHour)}:00`);
}

/** Returns `instant`, by default the current one, as a UTC ISO timestamp. */
export function getTimestamp(instant = Date.now()) {
  return new Date(instant).toISOString();
}
