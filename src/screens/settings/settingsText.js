import { formatMonthDay, formatTime } from '../../utils/dateFormat';
import { getCalendarDate, padTwoDigits } from '../../utils/dateKeys';

/** Returns "10 PM" for a whole hour on a 12-hour clock, and `formatTime` otherwise. */
function formatShortTime(time, locale) {
  return formatTime(time, locale).replace(':00 ', ' ');
}

export function formatQuietHours(quietStart, quietEnd, locale) {
  return quietStart === quietEnd
    ? 'Off'
    : `${formatShortTime(quietStart, locale)} to ${formatShortTime(quietEnd, locale)}`;
}

export function formatDayEnd(hour, locale) {
  return hour === 0
    ? 'Midnight'
    : formatShortTime(`${padTwoDigits(hour)}:00`, locale);
}

export function formatLastExport(lastExportedAt, calendarDate) {
  if (!lastExportedAt) {
    return 'Not exported yet';
  }
  const date = getCalendarDate(lastExportedAt);
  return `Last exported ${date === calendarDate ? 'today' : formatMonthDay(date, calendarDate)}`;
}

export const QUARANTINE_TEXT = {
  title: "Some data couldn't be read",
  message:
    'Amble has kept it exactly as it was, and includes it when you export. Everything else works as usual.',
};
