import { View } from 'react-native';
import { getWeekday } from '../../utils/dateKeys';
import AppText from './AppText';
import WeekdayHeader from './WeekdayHeader';

/** The column headings of seven `dates` that end today. `tone` is the colour of "Today". */
const PastWeekHeader = ({ dates, tone }) => (
  <View aria-hidden className="flex-row">
    <View className="flex-[6]">
      <WeekdayHeader weekdays={dates.slice(0, -1).map(getWeekday)} />
    </View>
    <View className="flex-1 items-center">
      <AppText variant="cell" color={tone} className="w-12 text-center">
        Today
      </AppText>
    </View>
  </View>
);

export default PastWeekHeader;
