import { formatDate, formatShortDate } from './dateFormat';
import { getDayOfMonth, getMonthKey } from './dateKeys';

/** Returns "January 7 to 13" within the month of `today`, otherwise "Nov 15 to Dec 14, 2026". */
export function formatDateRange(startDate, endDate, today) {
  const month = getMonthKey(today);
  return getMonthKey(startDate) === month && getMonthKey(endDate) === month
    ? `${formatDate(startDate, 'MMMM d')} to ${getDayOfMonth(endDate)}`
    : `${formatShortDate(startDate, endDate)} to ${formatShortDate(endDate, today)}`;
}
