import { isTaken } from '../../domain/doseSlots';
import {
  formatInstantTime,
  formatRelativeDate,
  formatRelativeDateInSentence,
  formatShortDate,
  formatTime,
  formatTimeAgo,
} from '../../utils/dateFormat';
import {
  countDaysBetween,
  getCalendarDate,
  getInstantMs,
} from '../../utils/dateKeys';
import { joinDetails } from '../../utils/textFormat';

/** `medication` is undefined once it is deleted. */
export function getMedicationName(medication) {
  return medication?.name ?? 'removed med';
}

/** Returns "at 8:04 AM" when `takenAt` is on `impliedDate`, otherwise "yesterday at 8:04 AM". */
function formatTakenAt(takenAt, impliedDate, calendarDate, locale) {
  const date = getCalendarDate(takenAt);
  const timeText = `at ${formatInstantTime(takenAt, locale)}`;
  return date === impliedDate
    ? timeText
    : `${formatRelativeDateInSentence(date, calendarDate)} ${timeText}`;
}

/** Returns "Last taken at 8:04 AM". A dose from before yesterday has only its day. */
export function formatLastTaken(takenAt, calendarDate, locale) {
  const date = getCalendarDate(takenAt);
  const text =
    countDaysBetween(date, calendarDate) > 1
      ? formatRelativeDate(date, calendarDate)
      : formatTakenAt(takenAt, calendarDate, calendarDate, locale);
  return `Last taken ${text}`;
}

/** Returns "Skipped" or "Taken at 8:04 AM", with the day when it is not the date of `log`. */
export function formatLogStatus(log, calendarDate, locale) {
  return isTaken(log)
    ? `Taken ${formatTakenAt(log.takenAt, log.date, calendarDate, locale)}`
    : 'Skipped';
}

/** Returns "8:00 AM dose" or "As needed". */
export function formatLogSlot({ scheduledTime }, locale) {
  return scheduledTime
    ? `${formatTime(scheduledTime, locale)} dose`
    : 'As needed';
}

/** Returns the second line of a dose on Today. */
export function formatDoseDetails({ date, time, log }, nowMs, locale) {
  const calendarDate = getCalendarDate(nowMs);
  const dateText = date < calendarDate && 'Last evening';
  if (isTaken(log)) {
    return joinDetails(
      dateText,
      formatLogStatus(log, calendarDate, locale),
      formatTimeAgo(log.takenAt, nowMs),
    );
  }
  const unloggedText = getInstantMs(date, time) <= nowMs && 'Not logged yet';
  return joinDetails(
    dateText,
    formatTime(time, locale),
    log ? 'Skipped' : unloggedText,
  );
}

export function formatDeferredNote(slots, calendarDate, locale) {
  const clauses = slots.map(
    ({ date, time }) =>
      `${formatTime(time, locale)} starts ${formatRelativeDateInSentence(date, calendarDate)}`,
  );
  return `A dose is already logged, so ${clauses.join(' and ')}.`;
}

export function formatSupply({ remainingAmount, runOutDate }, calendarDate) {
  if (remainingAmount === 0) {
    return 'None left';
  }
  const estimateText =
    runOutDate === calendarDate
      ? 'Runs out today'
      : runOutDate &&
        `Runs out around ${formatShortDate(runOutDate, calendarDate)}`;
  return joinDetails(`${remainingAmount} left`, estimateText);
}
