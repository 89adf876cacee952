import { LAST_TAKEN_DAY_COUNT } from '../constants/medications';
import { getLogTime, isTaken } from '../domain/doseSlots';
import { groupBy, sortByDescending } from '../utils/arrays';
import { formatRelativeDate } from '../utils/dateFormat';
import { addDays } from '../utils/dateKeys';
import { readNewestMonths } from './collectionSelectors';
import { selectDoseLogs } from './medicationSelectors';

/** Returns the log with the latest `takenAt` in the last `LAST_TAKEN_DAY_COUNT` days, if any. */
export function selectLastTakenLog(stores, medicationId) {
  const calendarDate = stores.clock.getValue('calendarDate');
  // After travel to the west, the latest log can be dated tomorrow.
  const logs = selectDoseLogs(
    stores,
    medicationId,
    addDays(calendarDate, -LAST_TAKEN_DAY_COUNT),
    addDays(calendarDate, 1),
  );
  return sortByDescending(logs.filter(isTaken), log => log.takenAt)[0];
}

/** Returns the dose history with one section for each date, newest first. */
export function selectDoseHistoryPage(stores, minCount) {
  const calendarDate = stores.clock.getValue('calendarDate');
  const page = readNewestMonths(stores.doseLogs, minCount);
  const sections = [...groupBy(page.records, log => log.date)].map(
    ([date, logs]) => ({
      key: date,
      title: formatRelativeDate(date, calendarDate),
      records: sortByDescending(logs, getLogTime),
    }),
  );
  return {
    ...page,
    sections: sortByDescending(sections, section => section.key),
  };
}
