import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import EmptyState from '../../../components/common/EmptyState';
import { getEnergyOption } from '../../../constants/energyOptions';

const TaskListEmptyState = ({
  status,
  energy,
  onAdd,
  onClearEnergy,
  onShowOpen,
}) => {
  if (energy) {
    const { icon, tone } = getEnergyOption(energy);
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={`No ${energy}-energy tasks here`}
        message="The energy filter hides any others."
        action={{
          label: 'Show any energy',
          variant: 'secondary',
          onPress: onClearEnergy,
        }}
      />
    );
  }
  if (status === 'done') {
    return (
      <EmptyState
        icon={faCheck}
        title="Finished tasks land here"
        message="Small ones count too."
        action={{
          label: 'Show open tasks',
          variant: 'secondary',
          onPress: onShowOpen,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={faListCheck}
      title="Nothing on your list"
      message="When something comes up, put it here."
      action={{ label: 'Add a task', onPress: onAdd }}
    />
  );
};

export default TaskListEmptyState;
