// A counted day is `{ dayNumber, isChecked }`: a scheduled day from the habit's start
// through yesterday, or today once it is checked. A miss is an unchecked counted day.
// A break is a miss that has two later misses within the same 7 consecutive days.
// `countedDaysByMonth` is an iterable of arrays of counted days, all newest first.

export const GRACE_WINDOW_DAYS = 7;
export const GRACE_DAYS_PER_WINDOW = 2;

/**
 * Returns at most `maxCount` streaks as `{ count, breakDayNumber }`, newest first.
 * A streak counts the checks after its break (null for the oldest streak), up to
 * the third miss that produced the next break. Consecutive streaks can overlap.
 */
function listStreaks(countedDaysByMonth, maxCount) {
  const streaks = [];
  // The two nearest misses after the day being visited.
  let secondMiss = null;
  let thirdMiss = null;
  let checkCount = 0;
  let checkCountAfterStreak = 0;

  for (const countedDays of countedDaysByMonth) {
    for (let index = 0; index < countedDays.length; index += 1) {
      const { dayNumber, isChecked } = countedDays[index];
      if (isChecked) {
        checkCount += 1;
        continue;
      }
      if (thirdMiss && thirdMiss.dayNumber - dayNumber < GRACE_WINDOW_DAYS) {
        const count = checkCount - checkCountAfterStreak;
        streaks.push({ count, breakDayNumber: dayNumber });
        if (streaks.length === maxCount) {
          return streaks;
        }
        checkCountAfterStreak = thirdMiss.laterCheckCount;
      }
      thirdMiss = secondMiss;
      secondMiss = { dayNumber, laterCheckCount: checkCount };
    }
  }
  const count = checkCount - checkCountAfterStreak;
  return streaks.concat({ count, breakDayNumber: null });
}

/**
 * Returns `{ status, count, firstGraceDayNumber }`, reading no month before the latest
 * break. `status` is 'active', 'freshStart' or 'notStarted'. The misses from
 * `firstGraceDayNumber` on are the grace days of an active streak.
 */
export function calculateKindStreak(countedDaysByMonth, todayDayNumber) {
  const [{ count, breakDayNumber }] = listStreaks(countedDaysByMonth, 1);
  const hasBreak = breakDayNumber !== null;
  const hasRecentBreak =
    hasBreak && todayDayNumber - breakDayNumber <= GRACE_WINDOW_DAYS;

  if (count === 0 || hasRecentBreak) {
    const status = hasBreak ? 'freshStart' : 'notStarted';
    return { status, count, firstGraceDayNumber: Infinity };
  }
  const firstGraceDayNumber = hasBreak ? breakDayNumber + 1 : -Infinity;
  return { status: 'active', count, firstGraceDayNumber };
}

/** Returns the highest count that the kind streak had on any day. */
export function calculateBestStreak(countedDaysByMonth) {
  return listStreaks(countedDaysByMonth, Infinity).reduce(
    (bestCount, { count }) => Math.max(bestCount, count),
    0,
  );
}
