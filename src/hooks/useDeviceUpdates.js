import { useEffect } from 'react';
import { MS_PER_MINUTE } from '../constants/time';
import { useRuntime } from '../context/RuntimeContext';
import { useAppStateChange, useForegroundEffect } from './useAppState';

/** Keeps the clock and locale stores current, and writes drafts before the app is suspended. */
export function useDeviceUpdates() {
  const { stores, services } = useRuntime();

  useEffect(() => {
    let timeoutId;
    function scheduleNextMinute() {
      timeoutId = setTimeout(
        () => {
          stores.clock.refreshTime();
          scheduleNextMinute();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    }
    scheduleNextMinute();
    return () => clearTimeout(timeoutId);
  }, [stores]);

  useAppStateChange(stores.drafts.flushDrafts);

  useForegroundEffect(() => {
    // Hermes keeps the launch-time UTC offset until the bundle is reloaded.
    if (services.deviceLocale.hasTimeZoneChanged()) {
      services.deviceLocale.reloadApp();
    }
    stores.locale.setState(services.deviceLocale.getPreferences());
    stores.clock.refreshTime();
  });
}
