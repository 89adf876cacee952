import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useIsLocked } from '../hooks/useIsLocked';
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
  const isLocked = useIsLocked();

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
    // The dialog has its own window, which the lock screen cannot cover.
    if (isLocked) {
      return undefined;
    }
    openDialog();
    return () => {
      runBestEffort('Dismissing the time dialog', () =>
        DateTimePickerAndroid.dismiss('time'),
      );
    };
  }, [isLocked]);

  return null;
};

export default AndroidTimeDialog;
