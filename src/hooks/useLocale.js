import { selectLocale } from '../selectors/settingsSelectors';
import { useSelector } from './useSelector';

/** Returns the device's `{ uses24HourClock, firstWeekday }`. */
export function useLocale() {
  return useSelector(selectLocale);
}
