import TabHeader from '../../../components/layout/TabHeader';
import { useToday } from '../../../hooks/useClock';
import { useSettingsAction } from '../../../hooks/useHeaderActions';
import { useSelector } from '../../../hooks/useSelector';
import { formatFullDate } from '../../../utils/dateFormat';

function selectGreeting({ clock }) {
  const hour = new Date(clock.getValue('nowMs')).getHours();
  const isBeforeDayStart =
    clock.getValue('today') !== clock.getValue('calendarDate');
  if (isBeforeDayStart || hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

const TodayHeader = () => (
  <TabHeader
    title={useSelector(selectGreeting)}
    subtitle={formatFullDate(useToday())}
    iconAction={useSettingsAction()}
  />
);

export default TodayHeader;
