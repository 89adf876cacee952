import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useState } from 'react';
import { updateSettings } from '../../actions/settingsActions';
import EmptyState from '../../components/common/EmptyState';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Field from '../../components/fields/Field';
import SwitchRow from '../../components/fields/SwitchRow';
import TimeButton from '../../components/fields/TimeButton';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useSelector } from '../../hooks/useSelector';
import { selectQuietHours } from '../../selectors/notificationStatusSelectors';
import { formatTime } from '../../utils/dateFormat';

const SUGGESTED_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: '00:00', quietEnd: '00:00' };

const TIME_ROWS = [
  { key: 'quietStart', title: 'From', label: 'Quiet from', icon: faBed },
  { key: 'quietEnd', title: 'Until', label: 'Quiet until', icon: faMugHot },
];

const QuietHoursScreen = () => {
  const quietHours = useSelector(selectQuietHours);
  const locale = useLocale();
  const saveSettings = useAction(updateSettings);
  const [error, setError] = useState(null);
  const isEnabled = quietHours.quietStart !== quietHours.quietEnd;

  const handleToggle = value => {
    setError(null);
    saveSettings(value ? SUGGESTED_QUIET_HOURS : NO_QUIET_HOURS);
  };

  const handleTimeChange = (key, time) => {
    const newQuietHours = { ...quietHours, [key]: time };
    const isEmpty = newQuietHours.quietStart === newQuietHours.quietEnd;
    setError(isEmpty ? 'Choose two different times.' : null);
    if (!isEmpty) {
      saveSettings(newQuietHours);
    }
  };

  return (
    <DetailLayout title="Quiet hours">
      <PageScrollView>
        <EmptyState
          icon={faMoon}
          tone="indigo"
          title="Time to rest"
          message={
            isEnabled
              ? `Reminders in these hours wait until ${formatTime(quietHours.quietEnd, locale)}.`
              : 'Choose the hours when reminders wait.'
          }
        />
        <Field error={error}>
          <RowGroup>
            <SwitchRow
              icon={faMoon}
              title="Quiet hours"
              value={isEnabled}
              onChange={handleToggle}
            />
            {isEnabled &&
              TIME_ROWS.map(({ key, title, label, icon }) => (
                <ListRow
                  key={key}
                  title={title}
                  leading={<IconDisc icon={icon} size="small" />}
                  trailingControl={
                    <TimeButton
                      label={label}
                      value={quietHours[key]}
                      onChange={time => handleTimeChange(key, time)}
                    />
                  }
                />
              ))}
          </RowGroup>
        </Field>
        <Notice>
          Focus timers still ring, and so does a reminder that you put off for
          15 minutes. For a bedtime dose, edit the medication to ignore quiet
          hours.
        </Notice>
      </PageScrollView>
    </DetailLayout>
  );
};

export default QuietHoursScreen;
