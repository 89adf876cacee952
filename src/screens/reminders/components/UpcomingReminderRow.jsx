import { faCapsules } from '@fortawesome/free-solid-svg-icons/faCapsules';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPrescriptionBottle } from '@fortawesome/free-solid-svg-icons/faPrescriptionBottle';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { joinReminderNames } from '../../../domain/notifications/notificationText';
import { useCalendarDate } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import {
  formatInstantTime,
  formatRelativeDate,
} from '../../../utils/dateFormat';
import { getCalendarDate } from '../../../utils/dateKeys';
import { joinDetails } from '../../../utils/textFormat';

const SOURCE_ICONS = {
  task: { icon: faListCheck, tone: 'accent' },
  habit: { icon: faSeedling, tone: 'accent' },
  routine: { icon: faMugHot, tone: 'amber' },
  med: { icon: faCapsules, tone: 'teal' },
  refill: { icon: faPrescriptionBottle, tone: 'teal' },
};

const UpcomingReminderRow = ({ delivery }) => {
  const calendarDate = useCalendarDate();
  const locale = useLocale();
  const { fireMs, reminders } = delivery;
  const { sourceType } = reminders[0];
  return (
    <ListRow
      title={joinReminderNames(reminders)}
      titleLineCount={2}
      subtitle={joinDetails(
        sourceType === 'refill' && 'Refill',
        formatRelativeDate(getCalendarDate(fireMs), calendarDate),
        formatInstantTime(fireMs, locale),
      )}
      leading={<IconDisc {...SOURCE_ICONS[sourceType]} size="small" />}
    />
  );
};

export default UpcomingReminderRow;
