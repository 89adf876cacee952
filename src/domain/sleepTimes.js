import { MS_PER_DAY, MS_PER_MINUTE } from '../constants/time';
import {
  addDays,
  getInstantMs,
  getLocalTime,
  getMinutesOfDay,
  getTimestamp,
  padTwoDigits,
} from '../utils/dateKeys';
import { calculateSum } from '../utils/statistics';

const TIME_FIELDS = ['date', 'bedTime', 'wakeTime'];
const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;
const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** Returns the elapsed minutes of `log`, which a clock change does not distort. */
export function getSleepMinutes({ bedAt, wakeAt }) {
  return (Date.parse(wakeAt) - Date.parse(bedAt)) / MS_PER_MINUTE;
}

/** `date` is the wake date. A `bedTime` later than `wakeTime` falls on the day before. */
export function getSleepInstants({ date, bedTime, wakeTime }) {
  const bedDate = bedTime > wakeTime ? addDays(date, -1) : date;
  return {
    bedAt: getTimestamp(getInstantMs(bedDate, bedTime)),
    wakeAt: getTimestamp(getInstantMs(date, wakeTime)),
  };
}

export function getSleepFormValues({ date, bedAt, wakeAt, quality }) {
  return {
    date,
    bedTime: getLocalTime(bedAt),
    wakeTime: getLocalTime(wakeAt),
    quality,
  };
}

/**
 * Returns the instants of the form `values`. While they match the optional `log`,
 * its own instants are kept, as they may come from another time zone.
 */
export function getEditedInstants(log, values) {
  const savedValues = log && getSleepFormValues(log);
  return TIME_FIELDS.every(field => values[field] === savedValues?.[field])
    ? { bedAt: log.bedAt, wakeAt: log.wakeAt }
    : getSleepInstants(values);
}

/** Returns the circular mean of the non-empty `times`: 23:00 and 01:00 give 00:00. */
export function calculateMeanTime(times) {
  const angles = times.map(time => getMinutesOfDay(time) * RADIANS_PER_MINUTE);
  const meanAngle = Math.atan2(
    calculateSum(angles.map(Math.sin)),
    calculateSum(angles.map(Math.cos)),
  );
  const minutes =
    (Math.round(meanAngle / RADIANS_PER_MINUTE) + MINUTES_PER_DAY) %
    MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}
