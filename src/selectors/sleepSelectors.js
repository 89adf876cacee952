import { NIGHT_END_TIME } from '../constants/medications';
import { calculateDailyMean } from '../domain/dailyValues';
import {
  calculateMeanTime,
  getSleepFormValues,
  getSleepMinutes,
} from '../domain/sleepTimes';
import { sortByDescending } from '../utils/arrays';
import { formatDuration, formatShortDate } from '../utils/dateFormat';
import { addDays, getLocalTime, listDatesEndingOn } from '../utils/dateKeys';
import { calculateMean } from '../utils/statistics';
import {
  readDateRange,
  readMonthSections,
  readNewestMonths,
} from './collectionSelectors';
import { selectDailySleepMinutes } from './dailyValueSelectors';

const DEFAULT_FORM_VALUES = { bedTime: '23:00', wakeTime: '07:00', quality: 3 };

function selectLatestSleepLog({ sleepLogs }) {
  const { records } = readNewestMonths(sleepLogs, 1);
  return sortByDescending(records, log => log.date)[0];
}

/** Returns the log of the night that ended on `date`, if any. */
export function selectSleepLog({ sleepLogs }, date) {
  return readDateRange(sleepLogs, date, date)[0];
}

/** Returns the wake date of the latest night that is over: yesterday until `NIGHT_END_TIME`. */
export function selectLatestWakeDate({ clock }) {
  const calendarDate = clock.getValue('calendarDate');
  return getLocalTime(clock.getValue('nowMs')) < NIGHT_END_TIME
    ? addDays(calendarDate, -1)
    : calendarDate;
}

/** Skips yesterday once it has a log, so that a save before `NIGHT_END_TIME` cannot replace it. */
function selectDefaultWakeDate(stores) {
  const latestWakeDate = selectLatestWakeDate(stores);
  return selectSleepLog(stores, latestWakeDate)
    ? stores.clock.getValue('calendarDate')
    : latestWakeDate;
}

/** Returns form values for the wake `date`: its own log's, or else those of the latest log. */
export function selectSleepFormValues(
  stores,
  date = selectDefaultWakeDate(stores),
) {
  const log = selectSleepLog(stores, date) ?? selectLatestSleepLog(stores);
  return { ...(log ? getSleepFormValues(log) : DEFAULT_FORM_VALUES), date };
}

/** Returns the minutes of the last `dayCount` nights, and `averages`, null without a log. */
export function selectSleepTrend(stores, dayCount) {
  const endDate = stores.clock.getValue('calendarDate');
  const dates = listDatesEndingOn(endDate, dayCount);
  const values = selectDailySleepMinutes(stores, dates);
  const nights = readDateRange(stores.sleepLogs, dates[0], endDate).map(
    getSleepFormValues,
  );
  if (nights.length === 0) {
    return { dates, values, averages: null };
  }
  const averages = {
    minutes: calculateDailyMean(values),
    bedTime: calculateMeanTime(nights.map(night => night.bedTime)),
    wakeTime: calculateMeanTime(nights.map(night => night.wakeTime)),
    quality: calculateMean(nights.map(night => night.quality)),
  };
  return { dates, values, averages };
}

export function selectSleepPage(stores, minCount) {
  return readMonthSections(stores, stores.sleepLogs, minCount, 'wakeAt');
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
