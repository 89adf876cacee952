// Daily values hold one number per date, or null for a date without an entry.
import { calculateMean } from '../utils/statistics';

export function omitGaps(dailyValues) {
  return dailyValues.filter(value => value !== null);
}

/** Returns the mean of the dates that have a value, or null when none has. */
export function calculateDailyMean(dailyValues) {
  return calculateMean(omitGaps(dailyValues));
}

/** Formats a mean on the 1 to 5 scale. `toFixed` alone would round 4.35 down. */
export function formatRating(rating) {
  return (Math.round(rating * 10) / 10).toFixed(1);
}
