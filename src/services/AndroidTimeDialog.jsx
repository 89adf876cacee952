import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../hooks/useLocale';
import {
  createPickerDate,
  getPickerTime,
  PICKER_TIME_ZONE,
} from './pickerDates';
import { runBestEffort } from './runBestEffort';

/** Shows the system's time dialog while mounted, and renders nothing. */
const AndroidTimeDialog = ({ value, onConfirm, onClose }) => {
  const { uses24HourClock } = useLocale();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(getPickerTime(date)),
      onDismiss: onClose,
      // Otherwise the empty sheet route would stay open and block every touch.
      onError: () => onClose(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      runBestEffort('Dismissing the time dialog', () =>
        DateTimePickerAndroid.dismiss('time'),
      );
    };
  }, []);

  return null;
};

export default AndroidTimeDialog;
