import Card from '../../../components/common/Card';
import CheckboxRow from '../../../components/common/CheckboxRow';
import { useTaskToggle } from '../../../hooks/useTaskToggle';

const OfferTaskCard = ({ task }) => {
  const toggleTask = useTaskToggle(task);
  const isDone = task.status === 'done';
  return (
    <Card>
      <CheckboxRow
        title={task.title}
        subtitle={isDone ? 'Done' : 'Mark as done'}
        value={isDone}
        onChange={toggleTask}
      />
    </Card>
  );
};

export default OfferTaskCard;
