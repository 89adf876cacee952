import { useSelector } from '../../../hooks/useSelector';
import { selectKindStreak } from '../../../selectors/habitProgressSelectors';
import HabitCalendarCard from './HabitCalendarCard';
import HabitStatisticsCard from './HabitStatisticsCard';
import KindStreakCard from './KindStreakCard';

const HabitOverview = ({ habit }) => {
  const streak = useSelector(selectKindStreak, habit);
  return (
    <>
      <KindStreakCard habit={habit} streak={streak} />
      <HabitCalendarCard
        habit={habit}
        firstGraceDayNumber={streak.firstGraceDayNumber}
      />
      <HabitStatisticsCard habit={habit} />
    </>
  );
};

export default HabitOverview;
