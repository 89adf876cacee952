import { View } from 'react-native';
import DateButton from '../../../components/fields/DateButton';
import Field from '../../../components/fields/Field';
import TimeButton from '../../../components/fields/TimeButton';
import { getCheckInTimestamp } from '../../../domain/moodEntries';
import { useToday } from '../../../hooks/useClock';
import { useSetting } from '../../../hooks/useSetting';
import { getLocalTime } from '../../../utils/dateKeys';

/** Edits a check-in's `date` and `at`. `onChange` receives both. */
const CheckInTimeField = ({ date, at, onChange, error }) => {
  const today = useToday();
  const dayStartHour = useSetting('dayStartHour');
  const time = getLocalTime(at);

  const changeTimestamp = (newDate, newTime) =>
    onChange({
      date: newDate,
      at: getCheckInTimestamp(newDate, newTime, dayStartHour),
    });

  return (
    <Field label="When" error={error}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <DateButton
          label="Day"
          value={date}
          maxDate={today}
          onChange={newDate => changeTimestamp(newDate, time)}
        />
        <TimeButton
          label="Time"
          value={time}
          onChange={newTime => changeTimestamp(date, newTime)}
        />
      </View>
    </Field>
  );
};

export default CheckInTimeField;
