import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import TimeButton from './TimeButton';

const ReminderTimeRow = ({ value, onChange }) => (
  <ListRow
    title="Time"
    leading={<IconDisc icon={faClock} size="small" />}
    trailingControl={
      <TimeButton label="Reminder time" value={value} onChange={onChange} />
    }
  />
);

export default ReminderTimeRow;
