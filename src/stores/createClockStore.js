import { getCalendarDate, getLogicalDate } from '../utils/dateKeys';
import { createMemoryStore } from './createMemoryStore';

/**
 * Holds the time that screens display: `{ nowMs, today, calendarDate }`.
 * `today` honours `dayStartHour`. Doses and sleep use `calendarDate`.
 */
export function createClockStore(readTracker, settings) {
  /** Returns the exact current values. Actions use it, as the state is up to a minute old. */
  function readCurrentTime() {
    const nowMs = Date.now();
    return {
      nowMs,
      today: getLogicalDate(nowMs, settings.getState().dayStartHour),
      calendarDate: getCalendarDate(nowMs),
    };
  }

  const store = createMemoryStore(readTracker, readCurrentTime());

  function refreshTime() {
    store.setState(readCurrentTime());
  }

  settings.subscribe((current, previous) => {
    if (current.dayStartHour !== previous.dayStartHour) {
      refreshTime();
    }
  });

  return { ...store, readCurrentTime, refreshTime };
}
