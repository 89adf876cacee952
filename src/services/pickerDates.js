// The native pickers take a Date. Using UTC on a fixed day keeps every 'HH:mm'
// selectable, including the hour that daylight saving skips.
export const PICKER_TIME_ZONE = 'UTC';

export function createPickerDate(time) {
  return new Date(`2020-01-01T${time}:00Z`);
}

export function getPickerTime(date) {
  return date.toISOString().slice(11, 16);
}
