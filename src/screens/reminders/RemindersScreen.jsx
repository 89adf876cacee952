import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { updateSettings } from '../../actions/settingsActions';
import Card from '../../components/common/Card';
import SwitchRow from '../../components/fields/SwitchRow';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { useAction } from '../../hooks/useAction';
import { useSelector } from '../../hooks/useSelector';
import { useSetting } from '../../hooks/useSetting';
import { selectNotificationPermission } from '../../selectors/notificationStatusSelectors';
import ExactAlarmNotice from './components/ExactAlarmNotice';
import PermissionCard from './components/PermissionCard';
import UpcomingReminders from './components/UpcomingReminders';

const RemindersScreen = () => {
  const permission = useSelector(selectNotificationPermission);
  const showMedicationNames = useSetting('showMedicationNames');
  const appLock = useSetting('appLock');
  const saveSettings = useAction(updateSettings);

  return (
    <DetailLayout title="Reminders">
      <PageScrollView>
        {permission && <PermissionCard permission={permission} />}
        <ExactAlarmNotice />
        <Card>
          <SwitchRow
            icon={faPills}
            title="Show medication names"
            subtitle={
              appLock
                ? 'Names stay hidden while app lock is on'
                : 'They can be read on your lock screen'
            }
            value={showMedicationNames}
            onChange={value => saveSettings({ showMedicationNames: value })}
          />
        </Card>
        <UpcomingReminders isPermitted={permission === 'granted'} />
      </PageScrollView>
    </DetailLayout>
  );
};

export default RemindersScreen;
