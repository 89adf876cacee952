import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { useRuntime } from '../../../context/RuntimeContext';
import { useSelector } from '../../../hooks/useSelector';
import { selectExactAlarmPermission } from '../../../selectors/notificationStatusSelectors';

/** Renders only while Android's exact-alarm permission is missing. */
const ExactAlarmNotice = () => {
  const { notificationScheduler } = useRuntime();
  if (useSelector(selectExactAlarmPermission) !== 'denied') {
    return null;
  }
  return (
    <Card tone="amber">
      <ListRow
        title="Allow exact timing"
        subtitle="Without it, alerts may arrive late"
        leading={
          <IconDisc icon={faStopwatch} tone="amber" size="small" isOnTint />
        }
        onPress={notificationScheduler.openExactAlarmSettings}
      />
    </Card>
  );
};

export default ExactAlarmNotice;
