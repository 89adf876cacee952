import { getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';

/** Saves a check-in with `score` at the current time and returns the entry. */
export function logMood({ stores }, score) {
  const { nowMs, today } = stores.clock.readCurrentTime();
  return stores.moodEntries.saveRecord({
    id: createId(),
    score,
    at: getTimestamp(nowMs),
    date: today,
  });
}
