import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { useReorderableDrag } from 'react-native-reorderable-list';
import ActionSheet from '../../../components/common/ActionSheet';
import IconButton from '../../../components/common/IconButton';
import { useRuntime } from '../../../context/RuntimeContext';
import { useSheet } from '../../../hooks/useSheet';

const DRAG_DELAY_MS = 180;
const MOVES = [
  { name: 'moveUp', label: 'Move up', icon: faArrowUp, offset: -1 },
  { name: 'moveDown', label: 'Move down', icon: faArrowDown, offset: 1 },
];

/** A long press starts the drag. A tap and the screen-reader actions call `onMove(newIndex)`. */
const StepDragHandle = ({ text, index, stepCount, onMove }) => {
  const { haptics } = useRuntime().services;
  const startDrag = useReorderableDrag();
  const openSheet = useSheet();
  const moves = MOVES.filter(
    ({ offset }) => index + offset >= 0 && index + offset < stepCount,
  );

  const handleLongPress = () => {
    haptics.playTick();
    startDrag();
  };

  const handlePress = () =>
    openSheet(ActionSheet, {
      title: `Step ${index + 1} of ${stepCount}`,
      message: text || undefined,
      actions: moves.map(({ label, icon, offset }) => ({
        label,
        icon,
        variant: 'secondary',
        onPress: () => onMove(index + offset),
      })),
    });

  const handleAccessibilityAction = ({ nativeEvent }) =>
    onMove(
      index + moves.find(move => move.name === nativeEvent.actionName).offset,
    );

  return (
    <IconButton
      variant="plain"
      icon={faGripLines}
      label={`Reorder step ${index + 1}`}
      disabled={moves.length === 0}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={handleLongPress}
      onPress={handlePress}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      className="-mx-[9px]"
    />
  );
};

export default StepDragHandle;
