// Each selector takes ascending `dates` and returns one value per date,
// null where the date has no record.
import { getSleepMinutes } from '../domain/sleepTimes';
import { hasTimerEnded } from '../domain/timer';
import { groupBy } from '../utils/arrays';
import { calculateMean, calculateSum } from '../utils/statistics';
import { readDateRange } from './collectionSelectors';

/** Returns one list of records for each of the ascending `dates`. */
export function readDailyRecords(collection, dates) {
  const recordsByDate = groupBy(
    readDateRange(collection, dates[0], dates[dates.length - 1]),
    record => record.date,
  );
  return dates.map(date => recordsByDate.get(date) ?? []);
}

export function selectDailyMood({ moodEntries }, dates) {
  return readDailyRecords(moodEntries, dates).map(entries =>
    calculateMean(entries.map(entry => entry.score)),
  );
}

export function selectDailySleepMinutes({ sleepLogs }, dates) {
  return readDailyRecords(sleepLogs, dates).map(([log]) =>
    log ? getSleepMinutes(log) : null,
  );
}

export function selectDailyFocusMinutes({ focusSessions }, dates) {
  return readDailyRecords(focusSessions, dates).map(sessions => {
    const minutes = sessions
      .filter(hasTimerEnded)
      .map(session => session.actualMin);
    return minutes.length === 0 ? null : calculateSum(minutes);
  });
}
