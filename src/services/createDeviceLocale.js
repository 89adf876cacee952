import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { PixelRatio } from 'react-native';
import { runBestEffort } from './runBestEffort';

/**
 * Hermes keeps the UTC offset of the launch time zone, so `Date` is wrong from
 * the moment `hasTimeZoneChanged` returns true until `reloadApp` has run.
 */
export function createDeviceLocale() {
  const launchTimeZone = getCalendars()[0].timeZone;

  return {
    getPreferences() {
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      // expo-localization numbers Sunday as 1; Date.getDay numbers it as 0.
      return {
        uses24HourClock: uses24hourClock,
        firstWeekday: firstWeekday - 1,
        fontScale: PixelRatio.getFontScale(),
      };
    },
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
    reloadApp: () => runBestEffort('Reloading the app', () => reloadAppAsync()),
  };
}
