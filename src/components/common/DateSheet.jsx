import { useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { formatFullDate } from '../../utils/dateFormat';
import { getDayOfMonth, getMonthKey } from '../../utils/dateKeys';
import DayCell from './DayCell';
import MonthCalendar from './MonthCalendar';
import SheetPanel from './SheetPanel';

/** Chooses a date key. `value` and `maxDate` are optional. */
const DateSheet = ({ title, value, maxDate, onChange, onClose }) => {
  const today = useToday();
  const [month, setMonth] = useState(getMonthKey(value ?? today));

  const renderDay = date => {
    const unselectedVariant = date === today ? 'tint' : 'plain';
    return (
      <DayCell
        role="radio"
        label={formatFullDate(date)}
        aria-checked={date === value}
        text={getDayOfMonth(date)}
        variant={date === value ? 'accent' : unselectedVariant}
        disabled={Boolean(maxDate) && date > maxDate}
        onPress={() => {
          onClose();
          onChange(date);
        }}
      />
    );
  };

  return (
    <SheetPanel title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        maxMonth={maxDate && getMonthKey(maxDate)}
        onMonthChange={setMonth}
        renderDay={renderDay}
        // The height of six weeks keeps the arrows in position from month to month.
        className="min-h-[326px]"
      />
    </SheetPanel>
  );
};

export default DateSheet;
