import { format } from 'date-fns/format';
import { DAY_PRESETS, MS_PER_MINUTE, WEEKDAY_NAMES } from '../constants/time';
import {
  countDaysBetween,
  getDayOfMonth,
  getInstantMs,
  getLocalTime,
  getMonthKey,
  getWeekday,
} from './dateKeys';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function isSameYear(left, right) {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** Formats the date key `date` with a date-fns `pattern`. */
export function formatDate(date, pattern) {
  return format(getInstantMs(date, '12:00'), pattern);
}

/** Returns "Wednesday, January 13". */
export function formatFullDate(date) {
  return formatDate(date, 'EEEE, MMMM d');
}

/** Returns "January 22", with the year when it differs from that of `today`. */
export function formatMonthDay(date, today) {
  return formatDate(date, isSameYear(date, today) ? 'MMMM d' : 'MMMM d, yyyy');
}

/** Returns "Jan 22", with the year when it differs from that of `today`. */
export function formatShortDate(date, today) {
  return formatDate(date, isSameYear(date, today) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "January 7 to 13" within the month of `today`, otherwise "Nov 15 to Dec 14, 2026". */
export function formatDateRange(startDate, endDate, today) {
  const month = getMonthKey(today);
  return getMonthKey(startDate) === month && getMonthKey(endDate) === month
    ? `${formatDate(startDate, 'MMMM d')} to ${getDayOfMonth(endDate)}`
    : `${formatShortDate(startDate, endDate)} to ${formatShortDate(endDate, today)}`;
}

/** Returns "Today", "Tomorrow", "Yesterday", a weekday within 6 days, or "January 22". */
export function formatRelativeDate(date, today) {
  const dayOffset = countDaysBetween(today, date);
  if (Math.abs(dayOffset) > 6) {
    return formatMonthDay(date, today);
  }
  return RELATIVE_DAY_NAMES[dayOffset] ?? WEEKDAY_NAMES[getWeekday(date)];
}

/** Returns `formatRelativeDate` with "today", "tomorrow" and "yesterday" in lower case. */
export function formatRelativeDateInSentence(date, today) {
  const text = formatRelativeDate(date, today);
  return Math.abs(countDaysBetween(today, date)) > 1
    ? text
    : text.toLowerCase();
}

/** Returns "January", with the year when it differs from that of `today`. */
export function formatMonth(month, today) {
  return formatDate(
    `${month}-01`,
    isSameYear(month, today) ? 'MMMM' : 'MMMM yyyy',
  );
}

/** Formats the 'HH:mm' `time` as "8:04 AM" or "08:04". */
export function formatTime(time, { uses24HourClock }) {
  if (uses24HourClock) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatInstantTime(instant, locale) {
  return formatTime(getLocalTime(instant), locale);
}

/** Returns "Yesterday, 6:30 PM" for an `instant` that belongs to `date`. */
export function formatDayAndTime(instant, date, today, locale) {
  return `${formatRelativeDate(date, today)}, ${formatInstantTime(instant, locale)}`;
}

/** Returns "45 min", "8 h" or "6 h 56 min". */
export function formatDuration(minutes) {
  const roundedMinutes = Math.round(minutes);
  const hours = Math.floor(roundedMinutes / 60);
  const remainder = roundedMinutes % 60;
  if (hours === 0) {
    return `${remainder} min`;
  }
  return remainder === 0 ? `${hours} h` : `${hours} h ${remainder} min`;
}

/** Returns "Just now" or "1 h 37 min ago". */
export function formatTimeAgo(timestamp, nowMs) {
  const minutes = Math.floor((nowMs - Date.parse(timestamp)) / MS_PER_MINUTE);
  return minutes < 1 ? 'Just now' : `${formatDuration(minutes)} ago`;
}

/** Returns the seven weekday indexes, starting at `firstWeekday`. */
export function listWeekdays({ firstWeekday }) {
  return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % 7);
}

/** Returns the `DAY_PRESETS` entry that equals the ascending `days`, if any. */
export function findDayPreset(days) {
  return DAY_PRESETS.find(preset => preset.days.join() === days.join());
}

/** Returns "Every day", "Weekdays", "Weekends" or "Mon, Wed, Fri" for ascending `days`. */
export function formatWeekdays(days, locale) {
  return (
    findDayPreset(days)?.label ??
    listWeekdays(locale)
      .filter(weekday => days.includes(weekday))
      .map(weekday => WEEKDAY_NAMES[weekday].slice(0, 3))
      .join(', ')
  );
}
