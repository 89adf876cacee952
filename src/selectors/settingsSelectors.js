import { getLogicalDate } from '../utils/dateKeys';

/** Returns the energy chosen today, or null. */
export function selectCurrentEnergy({ settings, clock }) {
  const isCurrent = settings.getValue('energyDate') === clock.getValue('today');
  return isCurrent ? settings.getValue('currentEnergy') : null;
}

export function selectLocale({ locale }) {
  return {
    uses24HourClock: locale.getValue('uses24HourClock'),
    firstWeekday: locale.getValue('firstWeekday'),
  };
}

/** Returns the date that `instant` belongs to under the user's `dayStartHour`. */
export function selectLogicalDate({ settings }, instant) {
  return getLogicalDate(instant, settings.getValue('dayStartHour'));
}
