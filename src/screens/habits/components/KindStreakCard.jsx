import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import { getHabitState } from '../../../domain/habitSchedule';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useSelector } from '../../../hooks/useSelector';
import { selectRemainingGraceDayCount } from '../../../selectors/habitProgressSelectors';
import { formatCount, joinDetails } from '../../../utils/textFormat';
import { getHabitIconOption } from '../habitIcons';
import { formatKindStreak } from '../habitText';
import ReactivateButton from './ReactivateButton';

function getActiveTexts(streak, graceDayCount) {
  if (streak.status !== 'active') {
    return {
      title: formatKindStreak(streak),
      message: 'Any day is a good day to begin.',
    };
  }
  const graceText =
    graceDayCount > 0
      ? `${formatCount(graceDayCount, 'grace day')} left`
      : 'Both grace days in use';
  return {
    title: formatCount(streak.count, 'day'),
    message: joinDetails('Kind streak', graceText),
  };
}

function getInactiveTexts(streak, habit) {
  return {
    title: habit.archived ? 'Archived' : 'Paused',
    message:
      streak.status === 'active'
        ? `Your ${formatKindStreak(streak)} will wait.`
        : "It's here whenever you're ready.",
  };
}

const KindStreakCard = ({ habit, streak }) => {
  const graceDayCount = useSelector(selectRemainingGraceDayCount, habit);
  const layoutClass = useIsLargeText() ? 'flex-col' : 'flex-row items-center';
  const isActive = getHabitState(habit) === 'active';
  const { title, message } = isActive
    ? getActiveTexts(streak, graceDayCount)
    : getInactiveTexts(streak, habit);
  const tone =
    isActive && streak.status !== 'freshStart' ? 'accent' : 'foregroundMuted';
  const hasLongTitle = isActive && streak.status === 'notStarted';

  return (
    <Card tone={tone} className="gap-4 p-4">
      <View className={`gap-4 ${layoutClass}`}>
        <IconDisc
          icon={getHabitIconOption(habit.icon).icon}
          tone={tone}
          size="large"
          isOnTint
        />
        <View accessible aria-live="polite" className="shrink">
          <AppText variant={hasLongTitle ? 'heading' : 'title'}>
            {title}
          </AppText>
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {!isActive && <ReactivateButton habit={habit} />}
    </Card>
  );
};

export default KindStreakCard;
