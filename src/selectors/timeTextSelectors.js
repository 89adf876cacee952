import { formatRelativeDate, formatTimeAgo } from '../utils/dateFormat';
import { selectLogicalDate } from './settingsSelectors';

/** Returns "20 min ago" for a `timestamp` of today, otherwise its relative date. */
export function selectAgeText(stores, timestamp) {
  const today = stores.clock.getValue('today');
  const date = selectLogicalDate(stores, timestamp);
  return date === today
    ? formatTimeAgo(timestamp, stores.clock.getValue('nowMs'))
    : formatRelativeDate(date, today);
}
