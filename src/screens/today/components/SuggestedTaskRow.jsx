import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Checkbox from '../../../components/common/Checkbox';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useToday } from '../../../hooks/useClock';
import { useTaskToggle } from '../../../hooks/useTaskToggle';
import { formatSuggestionDetails } from '../../tasks/taskText';
import StartFocusButton from './StartFocusButton';

const SuggestedTaskRow = ({ task }) => {
  const navigation = useNavigation();
  const today = useToday();
  const toggleTask = useTaskToggle(task);

  return (
    <ListRow
      title={task.title}
      subtitle={formatSuggestionDetails(task, today)}
      onPress={() =>
        navigation.navigate(ROUTES.taskEditor, { taskId: task.id })
      }
      leadingControl={
        <Checkbox label={task.title} value={false} onChange={toggleTask} />
      }
      trailingControl={<StartFocusButton task={task} />}
    />
  );
};

export default memo(SuggestedTaskRow);
