import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import Caption from '../../../components/common/Caption';
import EmptyState from '../../../components/common/EmptyState';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { useCalendarDate } from '../../../hooks/useClock';
import { useSelector } from '../../../hooks/useSelector';
import { selectUpcomingReminders } from '../../../selectors/notificationPlanSelectors';
import { formatMonthDay } from '../../../utils/dateFormat';
import { getCalendarDate } from '../../../utils/dateKeys';
import UpcomingReminderRow from './UpcomingReminderRow';

const UpcomingReminders = ({ isPermitted }) => {
  const { deliveries, renewalAt } = useSelector(selectUpcomingReminders);
  const calendarDate = useCalendarDate();

  if (deliveries.length === 0) {
    return (
      isPermitted && (
        <EmptyState
          icon={faBell}
          title="Nothing coming up"
          message="Reminders for your tasks, habits, routines and doses appear here."
        />
      )
    );
  }
  return (
    <Section title={isPermitted ? 'Coming up' : 'Once notifications are on'}>
      <RowGroup>
        {deliveries.map(delivery => (
          <UpcomingReminderRow key={delivery.id} delivery={delivery} />
        ))}
      </RowGroup>
      {isPermitted && renewalAt && (
        <Caption className="px-1">
          {`Every reminder is set until ${formatMonthDay(getCalendarDate(renewalAt), calendarDate)}. Each time you open Amble, it sets more.`}
        </Caption>
      )}
    </Section>
  );
};

export default UpcomingReminders;
