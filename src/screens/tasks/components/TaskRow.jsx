import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { deleteTask } from '../../../actions/taskActions';
import Checkbox from '../../../components/common/Checkbox';
import ListRow from '../../../components/common/ListRow';
import Tag from '../../../components/common/Tag';
import { getEnergyOption } from '../../../constants/energyOptions';
import { ROUTES } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSetting } from '../../../hooks/useSetting';
import { useTaskToggle } from '../../../hooks/useTaskToggle';
import { formatTaskDetails } from '../taskText';
import SwipeAction from './SwipeAction';

const SWIPE_THRESHOLD = 72;

const TaskRow = ({ record: task }) => {
  const navigation = useNavigation();
  const details = formatTaskDetails(task, {
    today: useToday(),
    dayStartHour: useSetting('dayStartHour'),
    locale: useLocale(),
  });
  const toggleTask = useTaskToggle(task);
  const removeTask = useAction(deleteTask, 'Task deleted');
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const isDone = task.status === 'done';
  const toggleLabel = isDone ? 'Reopen' : 'Done';
  const energyOption = getEnergyOption(task.energy);

  const runRowAction = name =>
    name === 'toggle' ? toggleTask() : removeTask(task);

  const handleSwipeOpen = direction => {
    swipeableRef.current?.close();
    runRowAction(direction === SwipeDirection.RIGHT ? 'toggle' : 'delete');
  };

  // The release that ends a swipe also arrives as a press.
  const ignoreDuringSwipe = onPress => () => {
    if (!isSwiping) {
      onPress();
    }
  };

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => (
        <SwipeAction
          isVisible={isSwiping}
          isPrimary
          icon={isDone ? faRotateLeft : faCheck}
          label={toggleLabel}
        />
      )}
      renderRightActions={() => (
        <SwipeAction isVisible={isSwiping} icon={faTrashCan} label="Delete" />
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleSwipeOpen}
    >
      <View className="bg-surface">
        <ListRow
          title={task.title}
          subtitle={details}
          isMuted={isDone}
          leadingControl={
            <Checkbox
              label={task.title}
              value={isDone}
              onChange={ignoreDuringSwipe(toggleTask)}
            />
          }
          trailing={energyOption && <Tag {...energyOption} />}
          trailingLabel={energyOption && `${energyOption.label} energy`}
          hasChevron={false}
          onPress={ignoreDuringSwipe(() =>
            navigation.navigate(ROUTES.taskEditor, { taskId: task.id }),
          )}
          accessibilityActions={[
            { name: 'toggle', label: toggleLabel },
            { name: 'delete', label: 'Delete' },
          ]}
          onAccessibilityAction={event =>
            runRowAction(event.nativeEvent.actionName)
          }
        />
      </View>
    </Swipeable>
  );
};

export default TaskRow;
