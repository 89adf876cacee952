import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { View } from 'react-native';
import PastWeekHeader from '../../../components/common/PastWeekHeader';
import { GRACE_WINDOW_DAYS } from '../../../domain/kindStreak';
import { useToday } from '../../../hooks/useClock';
import { useSelector } from '../../../hooks/useSelector';
import { selectKindStreak } from '../../../selectors/habitProgressSelectors';
import { listDatesEndingOn } from '../../../utils/dateKeys';
import { formatKindStreak } from '../habitText';
import HabitDayCell from './HabitDayCell';
import HabitRow from './HabitRow';

const DAY_APPEARANCES = {
  checked: { variant: 'accent', icon: faCheck },
  grace: { variant: 'tint', icon: faLeaf },
  unchecked: { variant: 'outlined', text: null },
  beforeStart: { variant: 'unselected', text: '·' },
  unscheduled: { variant: 'plain', text: '·' },
};

/** The streak of `habit` above a strip of its last seven days. */
const HabitWeekRow = ({ habit }) => {
  const dates = listDatesEndingOn(useToday(), GRACE_WINDOW_DAYS);
  const streak = useSelector(selectKindStreak, habit);

  return (
    <View className="pb-3 pt-1">
      <HabitRow habit={habit} subtitle={formatKindStreak(streak)} />
      <View className="px-3">
        <PastWeekHeader dates={dates} tone="accent" />
        <View className="flex-row">
          {dates.map(date => (
            <HabitDayCell
              key={date}
              habit={habit}
              date={date}
              firstGraceDayNumber={streak.firstGraceDayNumber}
              appearances={DAY_APPEARANCES}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

export default HabitWeekRow;
