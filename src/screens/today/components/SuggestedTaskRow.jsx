import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Checkbox from '../../../components/common/Checkbox';
import Control from '../../../components/common/Control';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useToday } from '../../../hooks/useClock';
import { useStartFocus } from '../../../hooks/useStartFocus';
import { useTaskToggle } from '../../../hooks/useTaskToggle';
import { formatSuggestionDetails } from '../../tasks/taskText';

const SuggestedTaskRow = ({ task }) => {
  const navigation = useNavigation();
  const today = useToday();
  const toggleTask = useTaskToggle(task);
  const startFocus = useStartFocus();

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
      trailingControl={
        <Control
          label={`Focus on ${task.title}`}
          onPress={() => startFocus({ taskId: task.id })}
          className="-mx-1.5 p-1.5"
        >
          <IconDisc icon={faPlay} size="small" />
        </Control>
      }
    />
  );
};

export default memo(SuggestedTaskRow);
