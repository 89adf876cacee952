import { z } from 'zod/v3';
import { saveThought } from '../../actions/brainDumpActions';
import { saveTask } from '../../actions/taskActions';
import { ENERGY_OPTIONS } from '../../constants/energyOptions';
import { thoughtFormSchema } from '../../domain/schemas/brainDumpItemSchema';
import { taskTitleSchema } from '../../domain/schemas/taskSchema';
import { useEditorForm } from '../../hooks/useEditorForm';
import { createId } from '../../utils/ids';
import Button from '../common/Button';
import ChoiceField from '../fields/ChoiceField';
import TextField from '../fields/TextField';

const FORM_OPTIONS = {
  thought: {
    schema: thoughtFormSchema,
    action: saveThought,
    successMessage: 'Saved to Brain Dump',
  },
  task: {
    schema: z.object({ text: taskTitleSchema }).passthrough(),
    action: (runtime, { id, text, energy }) =>
      saveTask(runtime, { id, title: text, energy }),
    successMessage: 'Task saved',
  },
};

/** Both segments edit one draft, so switching between them keeps the text. */
const TextCapture = ({ segment, onSaved }) => {
  const isTask = segment === 'task';
  const form = useEditorForm({
    ...FORM_OPTIONS[segment],
    getInitialValues: () => ({ id: createId(), text: '', energy: null }),
    draftId: 'capture',
  });

  const handleSave = () => {
    if (form.submitForm()) {
      onSaved();
    }
  };

  return (
    <>
      <TextField
        key={segment}
        accessibleName={isTask ? 'Task title' : 'Your thought'}
        placeholder={isTask ? 'What needs doing?' : "What's on your mind?"}
        autoFocus
        multiline={!isTask}
        returnKeyType={isTask ? 'done' : 'default'}
        onSubmitEditing={handleSave}
        className={isTask ? '' : 'max-h-40 min-h-[100px]'}
        {...form.getFieldProps('text')}
      />
      {isTask && (
        <ChoiceField
          accessibleName="Energy it takes"
          options={ENERGY_OPTIONS}
          isClearable
          {...form.getFieldProps('energy')}
        />
      )}
      <Button label="Save" onPress={handleSave} />
    </>
  );
};

export default TextCapture;
