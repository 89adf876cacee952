import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import SwitchRow from './SwitchRow';

const ReminderSwitchRow = ({ value, onChange }) => (
  <SwitchRow icon={faBell} title="Reminder" value={value} onChange={onChange} />
);

export default ReminderSwitchRow;
