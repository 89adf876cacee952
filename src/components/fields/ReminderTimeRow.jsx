import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useQuietHoursNote } from '../../hooks/useQuietHoursNote';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import TimeButton from './TimeButton';

const ReminderTimeRow = ({ value, onChange }) => {
  const quietHoursNote = useQuietHoursNote(value);
  return (
    <ListRow
      title="Time"
      subtitle={quietHoursNote}
      leading={<IconDisc icon={faClock} size="small" />}
      trailingControl={
        <TimeButton label="Reminder time" value={value} onChange={onChange} />
      }
    />
  );
};

export default ReminderTimeRow;
