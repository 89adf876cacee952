import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import RowGroup from '../../../components/common/RowGroup';
import ReminderSwitchRow from '../../../components/fields/ReminderSwitchRow';
import SwitchRow from '../../../components/fields/SwitchRow';
import { isInQuietHours } from '../../../domain/notifications/quietHours';
import { useSelector } from '../../../hooks/useSelector';
import { selectQuietHours } from '../../../selectors/notificationStatusSelectors';

const DoseReminderFields = ({ form: { values, getFieldProps } }) => {
  const quietHours = useSelector(selectQuietHours);
  const hasQuietTime = values.timeRows.some(row =>
    isInQuietHours(row.time, quietHours),
  );

  return (
    <RowGroup>
      <ReminderSwitchRow {...getFieldProps('reminderEnabled')} />
      {values.reminderEnabled && hasQuietTime && (
        <SwitchRow
          icon={faMoon}
          title="Ignore quiet hours"
          subtitle="Remind me at the time of the dose"
          {...getFieldProps('ignoreQuietHours')}
        />
      )}
    </RowGroup>
  );
};

export default DoseReminderFields;
