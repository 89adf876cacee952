import { MS_PER_MINUTE } from '../constants/time';

/** Returns the elapsed minutes of `log`, which a clock change does not distort. */
export function getSleepMinutes({ bedAt, wakeAt }) {
  return (Date.parse(wakeAt) - Date.parse(bedAt)) / MS_PER_MINUTE;
}
