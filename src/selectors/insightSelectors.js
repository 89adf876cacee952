import { listComparisons } from '../domain/comparisons';
import { calculateDailyMean, omitGaps } from '../domain/dailyValues';
import { isHabitScheduled } from '../domain/habitSchedule';
import { addDays, listDatesEndingOn } from '../utils/dateKeys';
import { calculatePercentage, calculateSum } from '../utils/statistics';
import {
  readDailyRecords,
  selectDailyFocusMinutes,
  selectDailyMood,
  selectDailySleepMinutes,
} from './dailyValueSelectors';
import { selectHabitDayCounts } from './habitSelectors';

function summarizeDailyValues(values) {
  const loggedValues = omitGaps(values);
  return {
    values,
    average: calculateDailyMean(values),
    total: calculateSum(loggedValues),
    dayCount: loggedValues.length,
  };
}

function summarizeHabitCounts(dayCounts) {
  const checkedCount = calculateSum(dayCounts.map(day => day.checkedCount));
  const scheduledCount = calculateSum(dayCounts.map(day => day.scheduledCount));
  return {
    values: dayCounts.map(day =>
      calculatePercentage(day.checkedCount, day.scheduledCount),
    ),
    average: calculatePercentage(checkedCount, scheduledCount),
    checkedCount,
    scheduledCount,
  };
}

/** Unlike the habit rate, the share counts the habits that are still unchecked today. */
function selectHabitShare({ habits, clock }, date, dayCounts) {
  const dueCount =
    date === clock.getValue('today')
      ? habits.getAll().filter(habit => isHabitScheduled(habit, date)).length
      : dayCounts.scheduledCount;
  return dueCount === 0 ? null : dayCounts.checkedCount / dueCount;
}

/** Returns, per date, whether a routine of kind 'morning' was finished. */
function selectDailyMorningRoutine({ routines, routineRuns }, dates) {
  return readDailyRecords(routineRuns, dates).map(runs =>
    runs.some(
      run =>
        run.completedAt !== null &&
        routines.findById(run.routineId)?.kind === 'morning',
    ),
  );
}

/**
 * Returns `{ dates, metrics, comparisons }` for the `dayCount` days that end
 * `periodOffset` periods before today. Each metric has daily `values` and an
 * `average`, which is null without data.
 */
export function selectInsights(stores, dayCount, periodOffset) {
  const today = stores.clock.getValue('today');
  const endDate = addDays(today, -periodOffset * dayCount);
  const dates = listDatesEndingOn(endDate, dayCount);
  const focusMinutes = selectDailyFocusMinutes(stores, dates);
  const moods = selectDailyMood(stores, dates);
  const sleepMinutes = selectDailySleepMinutes(stores, dates);
  const habitCounts = selectHabitDayCounts(stores, dates);
  const morningRoutines = selectDailyMorningRoutine(stores, dates);
  const days = dates.map((date, index) => ({
    mood: moods[index],
    sleepMinutes: sleepMinutes[index],
    focusMinutes: focusMinutes[index],
    habitShare: selectHabitShare(stores, date, habitCounts[index]),
    hasMorningRoutine: morningRoutines[index],
    isOver: date < today,
  }));

  return {
    dates,
    metrics: {
      focus: summarizeDailyValues(focusMinutes),
      mood: summarizeDailyValues(moods),
      sleep: summarizeDailyValues(sleepMinutes),
      habits: summarizeHabitCounts(habitCounts),
    },
    comparisons: listComparisons(days),
  };
}
