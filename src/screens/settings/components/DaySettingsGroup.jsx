import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { updateSettings } from '../../../actions/settingsActions';
import OptionSheet from '../../../components/common/OptionSheet';
import { MAX_DAY_START_HOUR } from '../../../constants/limits';
import { ROUTES } from '../../../constants/routes';
import { useRuntime } from '../../../context/RuntimeContext';
import { useAction } from '../../../hooks/useAction';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import { selectNotificationPermission } from '../../../selectors/notificationStatusSelectors';
import { formatDayEnd, formatQuietHours } from '../settingsText';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';
import TimerLengthsSheet from './TimerLengthsSheet';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const DaySettingsGroup = () => {
  const navigation = useNavigation();
  const settings = useStore(useRuntime().stores.settings);
  const permission = useSelector(selectNotificationPermission);
  const locale = useLocale();
  const openSheet = useSheet();
  const saveSettings = useAction(updateSettings);

  const handleDayEndPress = () =>
    openSheet(OptionSheet, {
      title: 'My day ends at',
      message:
        'Up late? Until this time, what you do counts for the day before. Doses and sleep keep the calendar date.',
      options: Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
        value: hour,
        label: formatDayEnd(hour, locale),
      })),
      value: settings.dayStartHour,
      onChange: dayStartHour => saveSettings({ dayStartHour }),
    });

  const handleAppearancePress = () =>
    openSheet(OptionSheet, {
      title: 'Appearance',
      options: APPEARANCE_OPTIONS,
      value: settings.colorScheme,
      onChange: colorScheme => saveSettings({ colorScheme }),
    });

  return (
    <SettingsGroup title="Your day">
      <SettingsRow
        icon={faBell}
        title="Reminders"
        value={permission && (permission === 'granted' ? 'On' : 'Off')}
        onPress={() => navigation.navigate(ROUTES.reminders)}
      />
      <SettingsRow
        icon={faMoon}
        title="Quiet hours"
        value={formatQuietHours(settings.quietStart, settings.quietEnd, locale)}
        onPress={() => navigation.navigate(ROUTES.quietHours)}
      />
      <SettingsRow
        icon={faHourglassHalf}
        title="Focus and break"
        value={`${settings.focusMin} and ${settings.breakMin} min`}
        onPress={() => openSheet(TimerLengthsSheet)}
      />
      <SettingsRow
        icon={faBed}
        title="My day ends at"
        value={formatDayEnd(settings.dayStartHour, locale)}
        onPress={handleDayEndPress}
      />
      <SettingsRow
        icon={faCircleHalfStroke}
        title="Appearance"
        value={
          APPEARANCE_OPTIONS.find(({ value }) => value === settings.colorScheme)
            .label
        }
        onPress={handleAppearancePress}
      />
    </SettingsGroup>
  );
};

export default DaySettingsGroup;
