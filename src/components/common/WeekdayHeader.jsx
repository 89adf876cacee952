import { View } from 'react-native';
import { WEEKDAY_NAMES } from '../../constants/time';
import AppText from './AppText';

/** The initials of `weekdays`, as column headings for a row of `DayCell`. */
const WeekdayHeader = ({ weekdays }) => (
  <View aria-hidden className="flex-row">
    {weekdays.map(weekday => (
      <AppText
        key={weekday}
        variant="cellRegular"
        color="foregroundMuted"
        className="flex-1 text-center"
      >
        {WEEKDAY_NAMES[weekday][0]}
      </AppText>
    ))}
  </View>
);

export default WeekdayHeader;
