import { getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';
import { removeWithUndo } from './recordActions';

export function saveMoodEntry({ stores }, entry) {
  return stores.moodEntries.saveRecord(entry);
}

/** Saves a check-in with `score` at the current time and returns the entry. */
export function logMood(runtime, score) {
  const { nowMs, today } = runtime.stores.clock.readCurrentTime();
  return saveMoodEntry(runtime, {
    id: createId(),
    score,
    at: getTimestamp(nowMs),
    date: today,
  });
}

export function deleteMoodEntry({ stores }, entry) {
  return removeWithUndo(stores.moodEntries, entry);
}
