import { View } from 'react-native';
import { formatDate } from '../../utils/dateFormat';
import { getWeekday } from '../../utils/dateKeys';
import AppText from '../common/AppText';
import WeekdayHeader from '../common/WeekdayHeader';

const DAYS_PER_WEEK = 7;
// Centres four weekly labels on 30 columns.
const FIRST_LABEL_INDEX = 4;

/** Labels each day of a week with its initial, and a longer period once a week. */
const DateAxis = ({ points }) =>
  points.length <= DAYS_PER_WEEK ? (
    <WeekdayHeader weekdays={points.map(point => getWeekday(point.date))} />
  ) : (
    <View aria-hidden className="h-[18px]">
      {points
        .filter((_, index) => index % DAYS_PER_WEEK === FIRST_LABEL_INDEX)
        .map(({ date, x }) => (
          <AppText
            key={date}
            variant="cellRegular"
            color="foregroundMuted"
            className="absolute -ml-7 w-14 text-center"
            style={{ left: x }}
          >
            {formatDate(date, 'MMM d')}
          </AppText>
        ))}
    </View>
  );

export default DateAxis;
