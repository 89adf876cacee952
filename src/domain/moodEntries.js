import { MS_PER_MINUTE } from '../constants/time';
import { groupBy, sortBy } from '../utils/arrays';
import {
  addDays,
  getInstantMs,
  getMinutesOfDay,
  getTimestamp,
} from '../utils/dateKeys';

const CORRECTION_WINDOW_MS = 10 * MS_PER_MINUTE;
const MAX_FREQUENT_EMOTION_COUNT = 5;

/** Returns whether another score at `nowMs` corrects `entry` instead of starting a new one. */
export function isWithinCorrectionWindow(entry, nowMs) {
  return nowMs - Date.parse(entry.at) < CORRECTION_WINDOW_MS;
}

/** Returns the timestamp of `time` on `date`, a day that lasts until `dayStartHour` of the next. */
export function getCheckInTimestamp(date, time, dayStartHour) {
  const isAfterMidnight = getMinutesOfDay(time) < dayStartHour * 60;
  return getTimestamp(
    getInstantMs(isAfterMidnight ? addDays(date, 1) : date, time),
  );
}

/** Returns the top `{ emotion, count }` pairs, where `count` is a number of `entries`. */
export function listFrequentEmotions(entries) {
  const groups = groupBy(
    entries.flatMap(entry => entry.emotions),
    emotion => emotion,
  );
  return sortBy(
    [...groups].map(([emotion, group]) => ({ emotion, count: group.length })),
    ({ count }) => -count,
    ({ emotion }) => emotion,
  ).slice(0, MAX_FREQUENT_EMOTION_COUNT);
}
