import { Platform } from 'react-native';
import AndroidTimeDialog from './AndroidTimeDialog';
import IosTimeSheet from './IosTimeSheet';

/** The content of a sheet route. `value` and the argument of `onChange` are 'HH:mm'. */
const TimePicker = ({ title, value, onChange, onClose }) => {
  const handleConfirm = time => {
    onClose();
    onChange(time);
  };

  return Platform.OS === 'android' ? (
    <AndroidTimeDialog
      value={value}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  ) : (
    <IosTimeSheet
      title={title}
      value={value}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default TimePicker;
