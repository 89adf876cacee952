import {
  formatDayAndTime,
  formatRelativeDate,
  formatTimeAgo,
} from '../utils/dateFormat';
import { selectLocale, selectLogicalDate } from './settingsSelectors';

/** Returns "20 min ago" for a `timestamp` of today, otherwise its relative `date`. */
export function selectAgeText(
  stores,
  timestamp,
  date = selectLogicalDate(stores, timestamp),
) {
  const today = stores.clock.getValue('today');
  return date === today
    ? formatTimeAgo(timestamp, stores.clock.getValue('nowMs'))
    : formatRelativeDate(date, today);
}

/** Returns "Yesterday, 6:30 PM". `date` is the record's stored date, if it has one. */
export function selectDayAndTimeText(
  stores,
  timestamp,
  date = selectLogicalDate(stores, timestamp),
) {
  return formatDayAndTime(
    timestamp,
    date,
    stores.clock.getValue('today'),
    selectLocale(stores),
  );
}
