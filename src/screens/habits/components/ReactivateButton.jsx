import { setHabitState } from '../../../actions/habitActions';
import Button from '../../../components/common/Button';
import { useRowAction } from '../../../hooks/useRowAction';

/** Resumes a paused `habit` or restores an archived one. */
const ReactivateButton = ({ habit, ...buttonProps }) => {
  const label = habit.archived ? 'Restore' : 'Resume';
  const saveState = useRowAction(
    setHabitState,
    habit.archived ? 'Habit restored' : 'Habit resumed',
  );

  return (
    <Button
      label={label}
      accessibleName={`${label} ${habit.name}`}
      onPress={() => saveState(habit, 'active')}
      {...buttonProps}
    />
  );
};

export default ReactivateButton;
