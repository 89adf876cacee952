import { formatInstantTime, formatRelativeDate } from '../../utils/dateFormat';

/** Returns "Yesterday, 6:30 PM". */
export function formatCheckInTime(entry, today, locale) {
  return `${formatRelativeDate(entry.date, today)}, ${formatInstantTime(entry.at, locale)}`;
}
