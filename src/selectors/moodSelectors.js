import { MOOD_LABELS } from '../constants/moodScores';
import { calculateDailyMean } from '../domain/dailyValues';
import { listFrequentEmotions } from '../domain/moodEntries';
import { formatInstantTime, formatShortDate } from '../utils/dateFormat';
import { addDays, listDatesEndingOn } from '../utils/dateKeys';
import {
  readDateRange,
  readMonthSections,
  readNewestMonths,
} from './collectionSelectors';
import { selectDailyMood } from './dailyValueSelectors';
import { selectLocale } from './settingsSelectors';

/** Returns the most recent check-in, or null. */
export function selectLatestMoodEntry({ moodEntries }) {
  return readNewestMonths(moodEntries, 1).records.reduce(
    (latest, entry) => (latest && latest.at > entry.at ? latest : entry),
    null,
  );
}

/** Returns "Good at 9:12 AM", "Good yesterday" or "Good on Jan 9" for the latest check-in. */
export function selectMoodStatusText(stores) {
  const entry = selectLatestMoodEntry(stores);
  if (!entry) {
    return 'Check in with one tap';
  }
  const today = stores.clock.getValue('today');
  const label = MOOD_LABELS[entry.score];
  if (entry.date === today) {
    return `${label} at ${formatInstantTime(entry.at, selectLocale(stores))}`;
  }
  return entry.date === addDays(today, -1)
    ? `${label} yesterday`
    : `${label} on ${formatShortDate(entry.date, today)}`;
}

/** Returns the daily moods of the last `dayCount` days, their average and their top emotions. */
export function selectMoodTrend(stores, dayCount) {
  const today = stores.clock.getValue('today');
  const dates = listDatesEndingOn(today, dayCount);
  const values = selectDailyMood(stores, dates);
  return {
    dates,
    values,
    average: calculateDailyMean(values),
    frequentEmotions: listFrequentEmotions(
      readDateRange(stores.moodEntries, dates[0], today),
    ),
  };
}

export function selectMoodPage(stores, minCount) {
  return readMonthSections(stores, stores.moodEntries, minCount, 'at');
}
