// Reads a habit's checks month by month. `kindStreak.js` defines a counted day.
// A write replaces only its own partition array, so values derived from the other
// partitions stay cached.
import { listScheduledDays } from '../domain/habitSchedule';
import { getHabitCheckPartitionKey } from '../stores/collectionDefinitions';
import { groupBy } from '../utils/arrays';
import { addMonths, getDayNumber, getMonthKey } from '../utils/dateKeys';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectLogicalDate } from './settingsSelectors';

const groupKeysByHabitId = memoizeByIdentity(partitionKeys =>
  groupBy(partitionKeys, key => key.slice(0, key.indexOf('/'))),
);

const getCheckedDates = memoizeByIdentity(
  checks => new Set(checks.filter(({ done }) => done).map(({ date }) => date)),
);

const monthSummariesByChecks = new WeakMap();

/** Returns the keys of the check partitions of `habitId`, oldest first. */
function selectPartitionKeys({ habitChecks }, habitId) {
  return groupKeysByHabitId(habitChecks.getPartitionKeys()).get(habitId) ?? [];
}

/** Returns every check partition of `habitId`. */
export function selectCheckPartitions(stores, habitId) {
  return selectPartitionKeys(stores, habitId).map(key =>
    stores.habitChecks.getPartition(key),
  );
}

/** Returns the checks of `habitId` in the month of `date`. */
export function selectMonthChecks({ habitChecks }, habitId, date) {
  return habitChecks.getPartition(getHabitCheckPartitionKey({ habitId, date }));
}

export function selectCheckedDateCount(stores, habitId) {
  return selectCheckPartitions(stores, habitId).reduce(
    (count, checks) => count + getCheckedDates(checks).size,
    0,
  );
}

/** Returns the earlier of the creation date and the first checked date. */
export function selectHabitStartDate(stores, habit) {
  const createdDate = selectLogicalDate(stores, habit.createdAt);
  for (const key of selectPartitionKeys(stores, habit.id)) {
    const checkedDates = getCheckedDates(stores.habitChecks.getPartition(key));
    if (checkedDates.size > 0) {
      return [createdDate, ...checkedDates].sort()[0];
    }
  }
  return createdDate;
}

function selectMonthSummary(stores, habit, month) {
  const checks = selectMonthChecks(stores, habit.id, month);
  let summary = monthSummariesByChecks.get(checks);
  if (summary?.habit !== habit) {
    summary = {
      habit,
      previousMonth: addMonths(month, -1),
      scheduledDays: listScheduledDays(habit, month, getCheckedDates(checks)),
    };
    monthSummariesByChecks.set(checks, summary);
  }
  return summary;
}

function createCountedDayFilter(firstDate, lastDate, today) {
  const firstDayNumber = getDayNumber(firstDate);
  const lastDayNumber = getDayNumber(lastDate);
  const todayDayNumber = getDayNumber(today);
  return ({ dayNumber, isChecked }) =>
    dayNumber >= firstDayNumber &&
    dayNumber <= lastDayNumber &&
    (isChecked || dayNumber < todayDayNumber);
}

/**
 * Yields the counted days of each month, newest first, and reads a month only when it
 * is requested. `range` is an optional inclusive `{ startDate, endDate }`.
 */
export function* iterateCountedDaysByMonth(stores, habit, range) {
  const today = stores.clock.getValue('today');
  const startDate = selectHabitStartDate(stores, habit);
  const firstDate =
    range && range.startDate > startDate ? range.startDate : startDate;
  const lastDate = range && range.endDate < today ? range.endDate : today;
  const isCounted = createCountedDayFilter(firstDate, lastDate, today);
  const firstMonth = getMonthKey(firstDate);
  const lastMonth = getMonthKey(lastDate);

  let month = lastMonth;
  while (month >= firstMonth) {
    const summary = selectMonthSummary(stores, habit, month);
    yield month === firstMonth || month === lastMonth
      ? summary.scheduledDays.filter(isCounted)
      : summary.scheduledDays;
    month = summary.previousMonth;
  }
}

/** Returns the counted days in the inclusive `{ startDate, endDate }`, newest first. */
export function selectCountedDays(stores, habit, range) {
  return [...iterateCountedDaysByMonth(stores, habit, range)].flat();
}
