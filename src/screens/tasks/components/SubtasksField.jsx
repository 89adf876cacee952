import AddRowButton from '../../../components/common/AddRowButton';
import Card from '../../../components/common/Card';
import Checkbox from '../../../components/common/Checkbox';
import Field from '../../../components/fields/Field';
import StepInputRow from '../../../components/fields/StepInputRow';
import { createId } from '../../../utils/ids';

const SubtasksField = ({ value: subtasks, onChange, error }) => {
  const updateSubtask = (id, changes) =>
    onChange(
      subtasks.map(subtask =>
        subtask.id === id ? { ...subtask, ...changes } : subtask,
      ),
    );

  const handleAdd = () =>
    onChange([...subtasks, { id: createId(), text: '', done: false }]);

  return (
    <Field label="Small steps" error={error}>
      <Card className="py-1">
        {subtasks.map((subtask, index) => (
          <StepInputRow
            key={subtask.id}
            index={index}
            value={subtask.text}
            isMuted={subtask.done}
            onChange={text => updateSubtask(subtask.id, { text })}
            onRemove={() =>
              onChange(subtasks.filter(other => other !== subtask))
            }
            leadingControl={
              <Checkbox
                label={subtask.text || `Step ${index + 1} done`}
                value={subtask.done}
                onChange={done => updateSubtask(subtask.id, { done })}
              />
            }
          />
        ))}
        <AddRowButton label="Add a step" onPress={handleAdd} />
      </Card>
    </Field>
  );
};

export default SubtasksField;
