import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import EmptyState from '../../../components/common/EmptyState';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import { useRuntime } from '../../../context/RuntimeContext';
import { useSelector } from '../../../hooks/useSelector';
import {
  selectExactAlarmPermission,
  selectIsTimerChannelBlocked,
} from '../../../selectors/notificationStatusSelectors';

/** Shows what the phone allows, with the way to change or test it. */
const PermissionCard = ({ permission }) => {
  const { stores, notificationScheduler: scheduler } = useRuntime();
  const exactAlarmPermission = useSelector(selectExactAlarmPermission);
  const isTimerChannelBlocked = useSelector(selectIsTimerChannelBlocked);

  const handleTestPress = () => {
    scheduler.sendTestReminder();
    stores.toast.showToast('It should arrive in a few seconds');
  };

  if (permission !== 'granted') {
    return (
      <EmptyState
        icon={faBellSlash}
        tone="amber"
        title="Notifications are off"
        message="Reminders and timers stay silent until you allow them. Everything else works."
        action={
          permission === 'denied'
            ? { label: 'Open settings', onPress: scheduler.openSystemSettings }
            : {
                label: 'Turn on reminders',
                onPress: scheduler.requestPermission,
              }
        }
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        title="Notifications"
        subtitle={isTimerChannelBlocked && 'Timer alerts are off'}
        value={isTimerChannelBlocked ? 'Partly on' : 'On'}
        leading={<IconDisc icon={faBell} size="small" />}
        onPress={scheduler.openSystemSettings}
      />
      {exactAlarmPermission === 'granted' && (
        <ListRow
          title="Exact timing"
          value="On"
          leading={<IconDisc icon={faStopwatch} size="small" />}
          onPress={scheduler.openExactAlarmSettings}
        />
      )}
      <ListRow
        title="Send a test reminder"
        leading={<IconDisc icon={faPaperPlane} size="small" />}
        hasChevron={false}
        onPress={handleTestPress}
      />
    </RowGroup>
  );
};

export default PermissionCard;
