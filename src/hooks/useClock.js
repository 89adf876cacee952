import { useSelector } from './useSelector';

function selectClockValue({ clock }, key) {
  return clock.getValue(key);
}

/** Returns today's date key, which changes at `dayStartHour`. */
export function useToday() {
  return useSelector(selectClockValue, 'today');
}

/** Returns the date key that changes at midnight. */
export function useCalendarDate() {
  return useSelector(selectClockValue, 'calendarDate');
}

/** Returns epoch milliseconds and re-renders once a minute. */
export function useNowMs() {
  return useSelector(selectClockValue, 'nowMs');
}
