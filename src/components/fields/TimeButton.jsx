import { useLocale } from '../../hooks/useLocale';
import { useTimePicker } from '../../hooks/useTimePicker';
import { formatTime } from '../../utils/dateFormat';
import Button from '../common/Button';

/** Shows the 'HH:mm' `value` and opens the time picker, titled `label`. */
const TimeButton = ({ label, value, onChange }) => {
  const openTimePicker = useTimePicker();
  const timeText = formatTime(value, useLocale());
  return (
    <Button
      variant="secondary"
      size="small"
      label={timeText}
      accessibleName={`${label}, ${timeText}`}
      onPress={() => openTimePicker({ title: label, value, onChange })}
    />
  );
};

export default TimeButton;
