import { padTwoDigits } from '../../utils/dateKeys';
import { formatCount } from '../../utils/textFormat';

/** Returns "18:04". */
export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}

/** Returns "19 minutes left". It changes once a minute, so screen readers stay quiet. */
export function formatMinutesLeft(seconds) {
  return `${formatCount(Math.ceil(seconds / 60), 'minute')} left`;
}

/** Returns the title of the offer that follows the ended timer of `session`. */
export function formatOfferTitle({ breakTimer, actualMin }) {
  if (breakTimer) {
    return 'Your break is over';
  }
  return actualMin === 0
    ? 'You made a start'
    : `${formatCount(actualMin, 'minute')} of focus`;
}

export function formatBreakAction(breakMin) {
  const article = [8, 11, 18].includes(breakMin) ? 'an' : 'a';
  return `Take ${article} ${breakMin}-minute break`;
}
