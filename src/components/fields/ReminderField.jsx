import RowGroup from '../common/RowGroup';
import ReminderSwitchRow from './ReminderSwitchRow';
import ReminderTimeRow from './ReminderTimeRow';

/** Edits a recurring reminder: an 'HH:mm' `value`, or null for none. */
const ReminderField = ({ value, onChange, defaultTime = '09:00' }) => (
  <RowGroup>
    <ReminderSwitchRow
      value={value !== null}
      onChange={isEnabled => onChange(isEnabled ? defaultTime : null)}
    />
    {value !== null && <ReminderTimeRow value={value} onChange={onChange} />}
  </RowGroup>
);

export default ReminderField;
