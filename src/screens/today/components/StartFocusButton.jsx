import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import Control from '../../../components/common/Control';
import IconDisc from '../../../components/common/IconDisc';
import { useStartFocus } from '../../../hooks/useStartFocus';

/** Starts a focus session of the default length, on `task` if given. */
const StartFocusButton = ({ task }) => {
  const startFocus = useStartFocus();
  return (
    <Control
      label={task ? `Focus on ${task.title}` : 'Start a focus session'}
      onPress={() => startFocus({ taskId: task?.id })}
      className="-mx-1.5 p-1.5"
    >
      <IconDisc icon={faPlay} size="small" />
    </Control>
  );
};

export default StartFocusButton;
