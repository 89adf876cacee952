import { EVENING_START_TIME } from '../../constants/medications';
import { WEEKDAY_NAMES } from '../../constants/time';
import { isSlotAhead, isTaken } from '../../domain/doseSlots';
import {
  formatRelativeDate,
  formatTime,
  formatTimeAgo,
} from '../../utils/dateFormat';
import { addDays, getCalendarDate, getWeekday } from '../../utils/dateKeys';
import { joinDetails } from '../../utils/textFormat';
import { formatLogStatus } from './medicationText';

/** Returns "Last evening's dose" or "Yesterday's dose", or null for a dose of `calendarDate`. */
function formatDoseDate({ date, time }, calendarDate) {
  if (date === calendarDate) {
    return null;
  }
  return date === addDays(calendarDate, -1) && time >= EVENING_START_TIME
    ? "Last evening's dose"
    : `${formatRelativeDate(date, calendarDate)}'s dose`;
}

function formatUnloggedStatus(dose, nowMs, today) {
  if (!isSlotAhead(dose, nowMs)) {
    return 'Not logged yet';
  }
  // Between midnight and `dayStartHour`, the calendar date is the day after `today`.
  return dose.date === today
    ? 'Later today'
    : `On ${WEEKDAY_NAMES[getWeekday(dose.date)]}`;
}

/** Returns the second line of `dose` on Today. */
export function formatDoseDetails(dose, nowMs, today, locale) {
  const { time, log } = dose;
  const calendarDate = getCalendarDate(nowMs);
  const dateText = formatDoseDate(dose, calendarDate);
  if (isTaken(log)) {
    return joinDetails(
      dateText,
      formatLogStatus(log, calendarDate, locale),
      formatTimeAgo(log.takenAt, nowMs),
    );
  }
  return joinDetails(
    dateText,
    formatTime(time, locale),
    log ? 'Skipped' : formatUnloggedStatus(dose, nowMs, today),
  );
}
