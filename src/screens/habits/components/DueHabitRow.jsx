import { memo } from 'react';
import { setHabitChecked } from '../../../actions/habitActions';
import Checkbox from '../../../components/common/Checkbox';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useClock';
import { useSelector } from '../../../hooks/useSelector';
import { selectKindStreak } from '../../../selectors/habitProgressSelectors';
import { selectIsHabitChecked } from '../../../selectors/habitSelectors';
import { formatKindStreak } from '../habitText';
import HabitRow from './HabitRow';

const DueHabitRow = ({ habit }) => {
  const today = useToday();
  const streak = useSelector(selectKindStreak, habit);
  const isChecked = useSelector(selectIsHabitChecked, habit.id, today);
  const saveCheck = useAction(setHabitChecked);

  return (
    <HabitRow
      habit={habit}
      subtitle={formatKindStreak(streak)}
      trailingControl={
        <Checkbox
          label={habit.name}
          value={isChecked}
          onChange={value => saveCheck(habit.id, today, value)}
        />
      }
    />
  );
};

export default memo(DueHabitRow);
