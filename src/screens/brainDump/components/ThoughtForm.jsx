import { saveThought } from '../../../actions/brainDumpActions';
import Button from '../../../components/common/Button';
import TextField from '../../../components/fields/TextField';
import { thoughtFormSchema } from '../../../domain/schemas/brainDumpItemSchema';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { createId } from '../../../utils/ids';

const ThoughtForm = () => {
  const form = useEditorForm({
    schema: thoughtFormSchema,
    getInitialValues: () => ({ id: createId(), text: '' }),
    action: saveThought,
    draftId: 'brainDump',
  });

  const handleSave = () => {
    if (form.submitForm()) {
      form.resetForm();
    }
  };

  return (
    <>
      <TextField
        accessibleName="New thought"
        placeholder="What's on your mind?"
        multiline
        className="max-h-40"
        {...form.getFieldProps('text')}
      />
      {form.values.text !== '' && <Button label="Save" onPress={handleSave} />}
    </>
  );
};

export default ThoughtForm;
