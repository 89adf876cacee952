import { getHabitState } from '../../../domain/habitSchedule';
import { useLocale } from '../../../hooks/useLocale';
import { formatWeekdays } from '../../../utils/dateFormat';
import HabitRow from './HabitRow';
import HabitWeekRow from './HabitWeekRow';
import ReactivateButton from './ReactivateButton';

const HabitListRow = ({ record: habit }) => {
  const locale = useLocale();

  if (getHabitState(habit) === 'active') {
    return <HabitWeekRow habit={habit} />;
  }
  return (
    <HabitRow
      habit={habit}
      tone="foregroundMuted"
      subtitle={formatWeekdays(habit.days, locale)}
      trailingControl={
        <ReactivateButton habit={habit} variant="secondary" size="small" />
      }
    />
  );
};

export default HabitListRow;
