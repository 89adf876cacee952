import { getSleepMinutes } from '../domain/sleepTimes';
import { sortByDescending } from '../utils/arrays';
import { formatDuration, formatShortDate } from '../utils/dateFormat';
import { readNewestMonths } from './collectionSelectors';

/** Returns the log with the latest date, if any. */
export function selectLatestSleepLog({ sleepLogs }) {
  const { records } = readNewestMonths(sleepLogs, 1);
  return sortByDescending(records, log => log.date)[0];
}

export function selectSleepStatusText(stores) {
  const log = selectLatestSleepLog(stores);
  if (!log) {
    return 'How was last night?';
  }
  const calendarDate = stores.clock.getValue('calendarDate');
  const durationText = formatDuration(getSleepMinutes(log));
  return log.date === calendarDate
    ? `${durationText} last night`
    : `${durationText} on ${formatShortDate(log.date, calendarDate)}`;
}
