import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import CheckMark from '../../../components/common/CheckMark';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { ROUTINE_KIND_DETAILS } from '../../../constants/routineKinds';
import { useToday } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectRoutineProgress } from '../../../selectors/routineSelectors';
import { formatTime, formatWeekdays } from '../../../utils/dateFormat';
import { formatCount, joinDetails } from '../../../utils/textFormat';
import StepProgressRing from './StepProgressRing';

/** Returns the `ListRow` props that describe today's `progress`. */
function getProgressProps(progress, scheduleText) {
  const { checkedCount, stepCount, nextStep, isComplete } = progress;
  const stepCountText = formatCount(stepCount, 'step');
  if (isComplete) {
    return { subtitle: 'Done today', trailing: <CheckMark isChecked /> };
  }
  if (checkedCount === 0) {
    return { subtitle: joinDetails(scheduleText, stepCountText) };
  }
  return {
    subtitle: `Next: ${nextStep.text}`,
    trailing: <StepProgressRing progress={progress} />,
    trailingLabel: `${checkedCount}/${stepCountText}`,
  };
}

const RoutineRow = ({ routine, areDaysVisible = true }) => {
  const navigation = useNavigation();
  const locale = useLocale();
  const progress = useSelector(selectRoutineProgress, routine.id, useToday());
  const scheduleText = joinDetails(
    areDaysVisible && formatWeekdays(routine.days, locale),
    routine.reminderTime && formatTime(routine.reminderTime, locale),
  );

  return (
    <ListRow
      title={routine.name}
      leading={
        <IconDisc icon={ROUTINE_KIND_DETAILS[routine.kind].icon} tone="amber" />
      }
      onPress={() =>
        navigation.navigate(ROUTES.routineRun, { routineId: routine.id })
      }
      {...getProgressProps(progress, scheduleText)}
    />
  );
};

export default memo(RoutineRow);
