import { useSelector } from '../../../hooks/useSelector';
import { selectResumableSession } from '../../../selectors/focusSelectors';
import ActiveTimerCard from './ActiveTimerCard';

/** Returns to the timer in progress, or to the offer that follows it. */
const ActiveTimerRow = () => {
  const session = useSelector(selectResumableSession);
  return session && <ActiveTimerCard session={session} />;
};

export default ActiveTimerRow;
