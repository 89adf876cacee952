import { memo } from 'react';
import { setHabitChecked } from '../../../actions/habitActions';
import DayCell from '../../../components/common/DayCell';
import { useRuntime } from '../../../context/RuntimeContext';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectHabitDayStatus } from '../../../selectors/habitProgressSelectors';
import { formatFullDate } from '../../../utils/dateFormat';
import { getDayOfMonth } from '../../../utils/dateKeys';
import { joinLabels } from '../../../utils/textFormat';

const STATUS_DESCRIPTIONS = { grace: 'grace day', unscheduled: 'day off' };

/** Toggles the check of `habit` on `date`. `appearances` maps a day status to `DayCell` props. */
const HabitDayCell = ({ habit, date, firstGraceDayNumber, appearances }) => {
  const { haptics } = useRuntime().services;
  const status = useSelector(
    selectHabitDayStatus,
    habit,
    date,
    firstGraceDayNumber,
  );
  const saveCheck = useAction(setHabitChecked);
  const isChecked = status === 'checked';

  const handlePress = () => {
    haptics.playTick();
    saveCheck(habit.id, date, !isChecked);
  };

  return (
    <DayCell
      role="checkbox"
      label={joinLabels(
        habit.name,
        formatFullDate(date),
        STATUS_DESCRIPTIONS[status],
      )}
      aria-checked={isChecked}
      disabled={status === 'future'}
      onPress={handlePress}
      text={getDayOfMonth(date)}
      {...appearances[status]}
    />
  );
};

export default memo(HabitDayCell);
