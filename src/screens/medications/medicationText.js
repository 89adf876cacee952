import {
  DELETED_MEDICATION_NAME,
  LAST_TAKEN_DAY_COUNT,
} from '../../constants/medications';
import { NO_BREAK_SPACE } from '../../constants/messages';
import { isTaken } from '../../domain/doseSlots';
import {
  formatInstantTime,
  formatRelativeDate,
  formatRelativeDateInSentence,
  formatShortDate,
  formatTime,
} from '../../utils/dateFormat';
import { countDaysBetween, getCalendarDate } from '../../utils/dateKeys';
import { getExcerpt, joinDetails } from '../../utils/textFormat';

const SHORT_NAME_LENGTH = 60;

/** `medication` is undefined once it is deleted. */
export function getMedicationName(medication) {
  return medication?.name ?? DELETED_MEDICATION_NAME;
}

/** Returns the name at a length that leaves room for the fields of a sheet. */
export function getShortMedicationName(medication) {
  return getExcerpt(getMedicationName(medication), SHORT_NAME_LENGTH);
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
function formatLastTaken(takenAt, calendarDate, locale) {
  const date = getCalendarDate(takenAt);
  const text =
    countDaysBetween(date, calendarDate) > 1
      ? formatRelativeDate(date, calendarDate)
      : formatTakenAt(takenAt, calendarDate, calendarDate, locale);
  return `Last taken ${text}`;
}

/** Returns "Last taken at 8:04 AM · 10 mg". `lastTakenLog` is a `selectLastTakenLog` result. */
export function formatMedicationDetails(
  { dosage, createdAt },
  lastTakenLog,
  calendarDate,
  locale,
) {
  if (!lastTakenLog) {
    const isRecentlyAdded =
      createdAt &&
      countDaysBetween(getCalendarDate(createdAt), calendarDate) <=
        LAST_TAKEN_DAY_COUNT;
    return joinDetails(
      !isRecentlyAdded && `None taken in the last ${LAST_TAKEN_DAY_COUNT} days`,
      dosage,
    );
  }
  const takenDosage = lastTakenLog.dosage || dosage;
  const details = joinDetails(
    formatLastTaken(lastTakenLog.takenAt, calendarDate, locale),
    takenDosage,
  );
  return dosage && dosage !== takenDosage
    ? `${details}\nCurrent dosage: ${dosage}`
    : details;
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
        `Runs out around ${formatShortDate(runOutDate, calendarDate).replace(' ', NO_BREAK_SPACE)}`;
  return joinDetails(`${remainingAmount} left`, estimateText);
}
