import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useLocale } from '../../hooks/useLocale';
import { formatDate, listWeekdays } from '../../utils/dateFormat';
import { addMonths } from '../../utils/dateKeys';
import AppText from './AppText';
import IconButton from './IconButton';
import WeekdayHeader from './WeekdayHeader';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

// The library memoizes its days, so `renderDay` reaches them through a context.
const RenderDayContext = createContext(null);

const CalendarDay = ({ date }) => (
  <View className="flex-row self-stretch">
    {useContext(RenderDayContext)(date.dateString)}
  </View>
);

const HiddenHeader = () => null;

/** A grid of the 'YYYY-MM' `month`. `renderDay(date)` returns a `DayCell`. */
const MonthCalendar = ({
  month,
  maxMonth,
  onMonthChange,
  renderDay,
  className,
}) => {
  const locale = useLocale();
  return (
    <View className={className}>
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon={faChevronLeft}
          label="Previous month"
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <AppText variant="heading" className="flex-1 text-center">
          {formatDate(`${month}-01`, 'MMMM yyyy')}
        </AppText>
        <IconButton
          variant="plain"
          icon={faChevronRight}
          label="Next month"
          disabled={month === maxMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <WeekdayHeader weekdays={listWeekdays(locale)} />
      <RenderDayContext.Provider value={renderDay}>
        <Calendar
          initialDate={`${month}-01`}
          firstDay={locale.firstWeekday}
          hideExtraDays
          customHeader={HiddenHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </RenderDayContext.Provider>
    </View>
  );
};

export default MonthCalendar;
