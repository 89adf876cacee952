import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { getCurrentTimer } from '../../../domain/focusSession';
import { getEndMs, hasTimerEnded } from '../../../domain/timer';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectResumableSession } from '../../../selectors/focusSelectors';
import { formatInstantTime } from '../../../utils/dateFormat';
import { formatOfferTitle } from '../focusText';
import CountdownText from './CountdownText';

function getRowText(session, locale) {
  const timer = getCurrentTimer(session);
  if (hasTimerEnded(timer)) {
    return { title: formatOfferTitle(session), subtitle: "Choose what's next" };
  }
  return {
    title: session.breakTimer ? 'Break timer' : 'Focus timer',
    subtitle:
      timer.state === 'paused'
        ? 'Paused'
        : `Ends at ${formatInstantTime(getEndMs(timer), locale)}`,
  };
}

/** Returns to the timer, or to the offer that follows it. */
const ActiveTimerRow = () => {
  const navigation = useNavigation();
  const locale = useLocale();
  const session = useSelector(selectResumableSession);

  if (!session) {
    return null;
  }
  const timer = getCurrentTimer(session);
  const tone = session.breakTimer ? 'amber' : 'accent';
  const icon = session.breakTimer ? faMugHot : faHourglassHalf;
  return (
    <Card tone={tone} className="py-1">
      <ListRow
        {...getRowText(session, locale)}
        leading={<IconDisc icon={icon} tone={tone} isOnTint />}
        trailing={
          !hasTimerEnded(timer) && <CountdownText timer={timer} color={tone} />
        }
        hasChevron
        onPress={() => navigation.navigate(ROUTES.timer)}
      />
    </Card>
  );
};

export default ActiveTimerRow;
