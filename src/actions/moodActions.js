import { readDateRange } from '../selectors/collectionSelectors';
import { getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';
import { removeWithUndo } from './recordActions';

const DOUBLE_TAP_WINDOW_MS = 1000;

export function saveMoodEntry({ stores }, entry) {
  return stores.moodEntries.saveRecord(entry);
}

/**
 * Saves a check-in with `score` at the current time and returns the entry.
 * The second tap of a double tap saves the same entry again.
 */
export function logMood(runtime, score) {
  const { clock, moodEntries } = runtime.stores;
  const { nowMs, today } = clock.readCurrentTime();
  const repeatedEntry = readDateRange(moodEntries, today, today).find(
    entry =>
      entry.score === score &&
      Math.abs(nowMs - Date.parse(entry.at)) < DOUBLE_TAP_WINDOW_MS,
  );
  return saveMoodEntry(
    runtime,
    repeatedEntry ?? {
      id: createId(),
      score,
      at: getTimestamp(nowMs),
      date: today,
    },
  );
}

export function deleteMoodEntry({ stores }, entry) {
  return removeWithUndo(stores.moodEntries, entry);
}
