import { faCapsules } from '@fortawesome/free-solid-svg-icons/faCapsules';
import { updateSettings } from '../../actions/settingsActions';
import Card from '../../components/common/Card';
import Field from '../../components/fields/Field';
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

function getMedicationNamesHint(appLock, showMedicationNames) {
  if (appLock) {
    return 'While app lock is on, reminders show no names at all.';
  }
  return showMedicationNames
    ? 'Anyone who sees your lock screen can read them.'
    : 'Dose reminders leave out names, for privacy.';
}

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
        <Field hint={getMedicationNamesHint(appLock, showMedicationNames)}>
          <Card>
            <SwitchRow
              icon={faCapsules}
              title="Show med names"
              value={showMedicationNames}
              onChange={value => saveSettings({ showMedicationNames: value })}
            />
          </Card>
        </Field>
        <UpcomingReminders isPermitted={permission === 'granted'} />
      </PageScrollView>
    </DetailLayout>
  );
};

export default RemindersScreen;
