import { MOOD_LABELS } from '../constants/moodScores';
import { formatInstantTime, formatShortDate } from '../utils/dateFormat';
import { addDays } from '../utils/dateKeys';
import { readNewestMonths } from './collectionSelectors';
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
