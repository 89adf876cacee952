import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useNavigation } from '@react-navigation/native';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { NO_BREAK_SPACE } from '../../../constants/messages';
import { ROUTES } from '../../../constants/routes';
import { getSleepMinutes } from '../../../domain/sleepTimes';
import { useCalendarDate } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { formatDuration, formatInstantTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/textFormat';
import { formatNightName } from '../sleepText';

const SleepLogRow = ({ record: log }) => {
  const navigation = useNavigation();
  const calendarDate = useCalendarDate();
  const locale = useLocale();

  return (
    <ListRow
      title={joinDetails(
        formatNightName(log.date, calendarDate),
        formatDuration(getSleepMinutes(log)),
      )}
      subtitle={joinDetails(
        `${formatInstantTime(log.bedAt, locale)} to ${formatInstantTime(log.wakeAt, locale)}`,
        `Quality${NO_BREAK_SPACE}${log.quality}`,
      )}
      leading={<IconDisc icon={faMoon} tone="indigo" />}
      onPress={() =>
        navigation.navigate(ROUTES.sleepEditor, { entryId: log.id })
      }
    />
  );
};

export default SleepLogRow;
