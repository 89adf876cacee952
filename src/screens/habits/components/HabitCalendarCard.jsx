import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { memo, useState } from 'react';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import MonthCalendar from '../../../components/common/MonthCalendar';
import { useToday } from '../../../hooks/useClock';
import { getMonthKey } from '../../../utils/dateKeys';
import HabitDayCell from './HabitDayCell';

const DAY_APPEARANCES = {
  checked: { variant: 'accent' },
  grace: { variant: 'tint', icon: faLeaf },
  unchecked: { variant: 'outlined' },
  beforeStart: { variant: 'plain' },
  unscheduled: { variant: 'plain' },
  future: { variant: 'plain' },
};

const HabitCalendarCard = ({ habit, firstGraceDayNumber }) => {
  const currentMonth = getMonthKey(useToday());
  // Null follows the current month across a date change.
  const [pastMonth, setPastMonth] = useState(null);

  const renderDay = date => (
    <HabitDayCell
      habit={habit}
      date={date}
      firstGraceDayNumber={firstGraceDayNumber}
      appearances={DAY_APPEARANCES}
    />
  );

  return (
    <Card className="gap-2 px-3 pb-4 pt-2">
      <MonthCalendar
        month={pastMonth ?? currentMonth}
        maxMonth={currentMonth}
        onMonthChange={month =>
          setPastMonth(month < currentMonth ? month : null)
        }
        renderDay={renderDay}
      />
      <Caption className="text-center">Tap a day to fill it in.</Caption>
    </Card>
  );
};

export default memo(HabitCalendarCard);
