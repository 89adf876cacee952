import { View } from 'react-native';
import Caption from '../../../components/common/Caption';
import PastWeekHeader from '../../../components/common/PastWeekHeader';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectWeekGrid } from '../../../selectors/doseSelectors';
import { formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/textFormat';
import DoseCell from './DoseCell';

/** The past seven days, with today last. It renders nothing when they have no slot. */
const WeekGrid = ({ medication }) => {
  const locale = useLocale();
  const { dates, rows } = useSelector(selectWeekGrid, medication);

  const renderCell = (slots, date) => {
    const slot = slots.find(candidate => candidate.date === date);
    return slot ? (
      <DoseCell key={date} {...slot} />
    ) : (
      <View key={date} className="h-11 flex-1 items-center justify-center">
        <View className="h-1.5 w-1.5 rounded-full bg-outline" />
      </View>
    );
  };

  if (rows.length === 0) {
    return null;
  }
  return (
    <View className="gap-1 px-3 pb-3.5">
      <PastWeekHeader dates={dates} tone="teal" />
      {rows.map(({ time, slots }) => (
        <View key={time}>
          <Caption variant="captionBold" className="px-1.5">
            {joinDetails(
              formatTime(time, locale),
              !medication.times.includes(time) && 'Earlier schedule',
            )}
          </Caption>
          <View className="flex-row">
            {dates.map(date => renderCell(slots, date))}
          </View>
        </View>
      ))}
      <Caption className="px-1.5 pt-1">
        Tap for taken. Press and hold for skipped.
      </Caption>
    </View>
  );
};

export default WeekGrid;
