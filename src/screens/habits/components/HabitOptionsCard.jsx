import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { deleteHabit, setHabitState } from '../../../actions/habitActions';
import ActionSheet from '../../../components/common/ActionSheet';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import { getHabitState } from '../../../domain/habitSchedule';
import { useAction } from '../../../hooks/useAction';
import { useLocale } from '../../../hooks/useLocale';
import { useRowAction } from '../../../hooks/useRowAction';
import { useSheet } from '../../../hooks/useSheet';
import { formatTime, formatWeekdays } from '../../../utils/dateFormat';

const HabitOptionsCard = ({ habit, onEdit }) => {
  const locale = useLocale();
  const openSheet = useSheet();
  const savePausedState = useRowAction(setHabitState, 'Habit paused');
  const saveArchivedState = useRowAction(setHabitState, 'Habit archived');
  const removeHabit = useAction(deleteHabit, 'Habit deleted');

  const handleArchive = () => saveArchivedState(habit, 'archived');

  const handleDelete = () =>
    openSheet(ActionSheet, {
      title: 'Delete this habit?',
      message: "Its whole history goes with it. This can't be undone.",
      actions: [
        !habit.archived && {
          label: 'Archive instead',
          variant: 'secondary',
          onPress: handleArchive,
        },
        {
          label: 'Delete',
          variant: 'muted',
          onPress: () => removeHabit(habit),
        },
      ].filter(Boolean),
    });

  const options = [
    {
      icon: faCalendarDay,
      title: formatWeekdays(habit.days, locale),
      subtitle: habit.reminderTime
        ? `Reminder at ${formatTime(habit.reminderTime, locale)}`
        : 'No reminder',
      hasChevron: true,
      onPress: onEdit,
    },
    getHabitState(habit) === 'active' && {
      icon: faPause,
      title: 'Pause',
      subtitle: 'Take a break. Your streak waits.',
      onPress: () => savePausedState(habit, 'paused'),
    },
    !habit.archived && {
      icon: faBoxArchive,
      title: 'Archive',
      subtitle: 'Put it away and keep its history.',
      onPress: handleArchive,
    },
    { icon: faTrashCan, title: 'Delete habit', onPress: handleDelete },
  ].filter(Boolean);

  return (
    <RowGroup>
      {options.map(({ icon, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          leading={<IconDisc icon={icon} tone="foregroundMuted" size="small" />}
          hasChevron={false}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
};

export default HabitOptionsCard;
