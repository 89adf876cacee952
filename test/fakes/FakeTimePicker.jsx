import { TextInput } from 'react-native';

/** Confirms the 'HH:mm' text that a test enters. */
const FakeTimePicker = ({ value, onChange, onClose }) => (
  <TextInput
    accessibilityLabel="Time picker"
    value={value}
    onChangeText={time => {
      onClose();
      onChange(time);
    }}
  />
);

export default FakeTimePicker;
