import { isHabitScheduled } from '../domain/habitSchedule';
import {
  calculateBestStreak,
  calculateKindStreak,
  GRACE_DAYS_PER_WINDOW,
  GRACE_WINDOW_DAYS,
} from '../domain/kindStreak';
import { addDays, getDayNumber } from '../utils/dateKeys';
import { calculatePercentage } from '../utils/statistics';
import {
  iterateCountedDaysByMonth,
  selectCheckedDateCount,
  selectCountedDays,
  selectHabitStartDate,
} from './habitHistorySelectors';
import { selectIsHabitChecked } from './habitSelectors';

export const RATE_PERIOD_DAYS = 30;

/** Returns the counted days among the `dayCount` days that end today. */
function selectRecentCountedDays(stores, habit, dayCount) {
  const endDate = stores.clock.getValue('today');
  const startDate = addDays(endDate, 1 - dayCount);
  return selectCountedDays(stores, habit, { startDate, endDate });
}

export function selectKindStreak(stores, habit) {
  return calculateKindStreak(
    iterateCountedDaysByMonth(stores, habit),
    getDayNumber(stores.clock.getValue('today')),
  );
}

export function selectRemainingGraceDayCount(stores, habit) {
  const misses = selectRecentCountedDays(
    stores,
    habit,
    GRACE_WINDOW_DAYS,
  ).filter(day => !day.isChecked);
  return Math.max(0, GRACE_DAYS_PER_WINDOW - misses.length);
}

/** `ratePercentage` is null while the period has no counted day. */
export function selectHabitStatistics(stores, habit) {
  const recentDays = selectRecentCountedDays(stores, habit, RATE_PERIOD_DAYS);
  return {
    bestStreak: calculateBestStreak(iterateCountedDaysByMonth(stores, habit)),
    doneCount: selectCheckedDateCount(stores, habit.id),
    ratePercentage: calculatePercentage(
      recentDays.filter(day => day.isChecked).length,
      recentDays.length,
    ),
  };
}

/** Returns 'checked', 'future', 'unscheduled', 'beforeStart', 'grace' or 'unchecked'. */
export function selectHabitDayStatus(stores, habit, date, firstGraceDayNumber) {
  if (selectIsHabitChecked(stores, habit.id, date)) {
    return 'checked';
  }
  const today = stores.clock.getValue('today');
  if (date > today) {
    return 'future';
  }
  if (!isHabitScheduled(habit, date)) {
    return 'unscheduled';
  }
  if (date < selectHabitStartDate(stores, habit)) {
    return 'beforeStart';
  }
  const isGraceDay = date < today && getDayNumber(date) >= firstGraceDayNumber;
  return isGraceDay ? 'grace' : 'unchecked';
}
