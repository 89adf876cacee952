import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import DateSheet from '../../../components/common/DateSheet';
import Field from '../../../components/fields/Field';
import TimeButton from '../../../components/fields/TimeButton';
import { inferTakenDate } from '../../../domain/doseCorrection';
import { useCalendarDate } from '../../../hooks/useClock';
import { useSheet } from '../../../hooks/useSheet';
import { formatRelativeDate } from '../../../utils/dateFormat';
import {
  getCalendarDate,
  getInstantMs,
  getLocalTime,
  getTimestamp,
} from '../../../utils/dateKeys';

/**
 * Edits the `takenAt` timestamp of `log`. The date is inferred from the time, unless
 * the user chose one or the stored date is neither the slot's nor the inferred one.
 */
const TakenAtField = ({ log, value, onChange, error }) => {
  const calendarDate = useCalendarDate();
  const openSheet = useSheet();
  const date = getCalendarDate(value);
  const time = getLocalTime(value);
  const [isDateFixed, setIsDateFixed] = useState(
    date !== log.date && date !== inferTakenDate(log, time, calendarDate),
  );
  const dateText = formatRelativeDate(date, calendarDate);

  const handleDateChange = newDate => {
    setIsDateFixed(true);
    onChange(getTimestamp(getInstantMs(newDate, time)));
  };

  const handleTimeChange = newTime => {
    const newDate = isDateFixed
      ? date
      : inferTakenDate(log, newTime, calendarDate);
    onChange(getTimestamp(getInstantMs(newDate, newTime)));
  };

  const handleDatePress = () =>
    openSheet(DateSheet, {
      title: 'Day taken',
      value: date,
      maxDate: calendarDate,
      onChange: handleDateChange,
    });

  return (
    <Field label="When you took it" error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          variant="secondary"
          size="small"
          label={dateText}
          accessibleName={`Day taken, ${dateText}`}
          onPress={handleDatePress}
        />
        <TimeButton
          label="Time taken"
          value={time}
          onChange={handleTimeChange}
        />
      </View>
    </Field>
  );
};

export default TakenAtField;
