import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../components/common/Button';
import SheetPanel from '../components/common/SheetPanel';
import { usePalette } from '../context/PaletteContext';
import {
  createPickerDate,
  getPickerTime,
  PICKER_TIME_ZONE,
} from './pickerDates';

/** The spinner follows the system's 12- or 24-hour setting by itself. */
const IosTimeSheet = ({ title, value, onConfirm, onClose }) => {
  const { colorScheme, colors } = usePalette();
  const [selectedTime, setSelectedTime] = useState(value);

  return (
    <SheetPanel title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          value={createPickerDate(selectedTime)}
          timeZoneName={PICKER_TIME_ZONE}
          themeVariant={colorScheme}
          textColor={colors.foreground}
          onValueChange={(_event, date) => setSelectedTime(getPickerTime(date))}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(selectedTime)} />
    </SheetPanel>
  );
};

export default IosTimeSheet;
