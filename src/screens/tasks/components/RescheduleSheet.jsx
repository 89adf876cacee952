import { reschedulePastDueTasks } from '../../../actions/taskActions';
import ActionSheet from '../../../components/common/ActionSheet';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useClock';
import { addDays } from '../../../utils/dateKeys';
import { formatCount } from '../../../utils/textFormat';

/** Moves `tasks`: the past-due tasks that match the `energy` filter. */
const RescheduleSheet = ({ tasks, energy, onClose }) => {
  const today = useToday();
  const countText = formatCount(tasks.length, 'task');
  const moveTasks = useAction(reschedulePastDueTasks, `${countText} moved`);
  const targets = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'No date', date: null },
  ];

  return (
    <ActionSheet
      title={`Move ${countText} to`}
      message={
        tasks.some(task => task.recurrence)
          ? 'Plans change. A repeating task moves to its next regular day.'
          : 'Plans change. Pick what suits you now.'
      }
      actions={targets.map(({ label, date }) => ({
        label,
        variant: 'secondary',
        onPress: () => moveTasks(date, energy),
      }))}
      onClose={onClose}
    />
  );
};

export default RescheduleSheet;
