import { isInQuietHours } from '../domain/notifications/quietHours';
import { selectQuietHours } from '../selectors/notificationStatusSelectors';
import { formatTime } from '../utils/dateFormat';
import { useLocale } from './useLocale';
import { useSelector } from './useSelector';

/** Returns the note for a reminder at the 'HH:mm' `time` that quiet hours move, or null. */
export function useQuietHoursNote(time) {
  const quietHours = useSelector(selectQuietHours);
  const locale = useLocale();
  return isInQuietHours(time, quietHours)
    ? `Arrives at ${formatTime(quietHours.quietEnd, locale)}, after quiet hours`
    : null;
}
