import {
  addDays,
  getCalendarDate,
  getInstantMs,
  getLocalTime,
} from '../../utils/dateKeys';

/** `quietStart` is inside the range and `quietEnd` is outside. Equal values are an empty range. */
export function isInQuietHours(time, { quietStart, quietEnd }) {
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns the end of the quiet hours that contain `instantMs`, or else `instantMs`. */
export function applyQuietHours(instantMs, quietHours) {
  const time = getLocalTime(instantMs);
  if (!isInQuietHours(time, quietHours)) {
    return instantMs;
  }
  const { quietEnd } = quietHours;
  const date = getCalendarDate(instantMs);
  const endMs = getInstantMs(
    time < quietEnd ? date : addDays(date, 1),
    quietEnd,
  );
  // In the hour that repeats when daylight saving ends, `endMs` is the first occurrence.
  return Math.max(endMs, instantMs);
}
