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
import { joinDetails } from '../../../utils/textFormat';
import { formatMinutesLeft, formatOfferTitle } from '../focusText';

function getRowText(session, remainingSeconds) {
  const timer = getCurrentTimer(session);
  if (hasTimerEnded(timer)) {
    return { title: formatOfferTitle(session), subtitle: "Choose what's next" };
  }
  return {
    title: session.breakTimer ? 'Break timer' : 'Focus timer',
    subtitle: joinDetails(
      timer.state === 'paused' && 'Paused',
      formatMinutesLeft(remainingSeconds),
    ),
  };
}

const ActiveTimerCard = ({ session }) => {
  const navigation = useNavigation();
  const seconds = useRemainingSeconds(getCurrentTimer(session), useIsFocused());
  const tone = session.breakTimer ? 'amber' : 'accent';
  const icon = session.breakTimer ? faMugHot : faHourglassHalf;

  return (
    <Card tone={tone} className="py-1">
      <ListRow
        {...getRowText(session, seconds)}
        leading={<IconDisc icon={icon} tone={tone} isOnTint />}
        onPress={() => navigation.navigate(ROUTES.timer)}
      />
    </Card>
  );
};

export default ActiveTimerCard;
