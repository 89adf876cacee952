import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useRuntime } from '../../context/RuntimeContext';
import { useSelector } from '../../hooks/useSelector';
import { selectNotificationPermission } from '../../selectors/notificationStatusSelectors';
import ReminderPermissionNote from './ReminderPermissionNote';
import SwitchRow from './SwitchRow';

/** Turning it on asks for the notification permission, if the user was never asked. */
const ReminderSwitchRow = ({ value, onChange }) => {
  const { notificationScheduler } = useRuntime();
  const permission = useSelector(selectNotificationPermission);
  const hasNote =
    permission === 'denied' || (permission === 'undetermined' && value);

  const handleChange = isEnabled => {
    onChange(isEnabled);
    if (isEnabled) {
      notificationScheduler.requestPermission();
    }
  };

  return (
    <>
      <SwitchRow
        icon={faBell}
        title="Reminder"
        value={value}
        onChange={handleChange}
      />
      {hasNote && <ReminderPermissionNote permission={permission} />}
    </>
  );
};

export default ReminderSwitchRow;
