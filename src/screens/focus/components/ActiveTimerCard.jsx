import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { getCurrentTimer } from '../../../domain/focusSession';
import { hasTimerEnded } from '../../../domain/timer';
import { useRemainingSeconds } from '../../../hooks/useRemainingSeconds';
import { useSelector } from '../../../hooks/useSelector';
import { selectLogicalDate } from '../../../selectors/settingsSelectors';
import { formatRelativeDateInSentence } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/textFormat';
import { formatMinutesLeft, formatOfferTitle } from '../focusText';

function selectPauseText(stores, timer) {
  if (timer.state !== 'paused') {
    return null;
  }
  const today = stores.clock.getValue('today');
  const date = selectLogicalDate(stores, timer.pausedAt);
  return date === today
    ? 'Paused'
    : `Paused ${formatRelativeDateInSentence(date, today)}`;
}

function getRowText(session, remainingSeconds, pauseText) {
  if (hasTimerEnded(getCurrentTimer(session))) {
    return { title: formatOfferTitle(session), subtitle: "Choose what's next" };
  }
  return {
    title: session.breakTimer ? 'Break timer' : 'Focus timer',
    subtitle: joinDetails(pauseText, formatMinutesLeft(remainingSeconds)),
  };
}

const ActiveTimerCard = ({ session }) => {
  const navigation = useNavigation();
  const timer = getCurrentTimer(session);
  const seconds = useRemainingSeconds(timer, useIsFocused());
  const pauseText = useSelector(selectPauseText, timer);
  const tone = session.breakTimer ? 'amber' : 'accent';
  const icon = session.breakTimer ? faMugHot : faHourglassHalf;

  return (
    <Card tone={tone} className="py-1">
      <ListRow
        {...getRowText(session, seconds, pauseText)}
        leading={<IconDisc icon={icon} tone={tone} isOnTint />}
        onPress={() => navigation.navigate(ROUTES.timer)}
      />
    </Card>
  );
};

export default ActiveTimerCard;
