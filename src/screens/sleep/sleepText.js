import { WEEKDAY_NAMES } from '../../constants/time';
import { formatRelativeDate } from '../../utils/dateFormat';
import { addDays, getWeekday } from '../../utils/dateKeys';

/** Names a night by its wake `date`: "Last night", "Monday" or "January 4". */
export function formatNightName(date, calendarDate) {
  if (date === calendarDate) {
    return 'Last night';
  }
  // "Yesterday" would read as the same night as "Last night".
  return date === addDays(calendarDate, -1)
    ? WEEKDAY_NAMES[getWeekday(date)]
    : formatRelativeDate(date, calendarDate);
}
