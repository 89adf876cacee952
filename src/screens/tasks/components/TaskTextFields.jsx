import { View } from 'react-native';
import AppTextInput from '../../../components/fields/AppTextInput';
import Field from '../../../components/fields/Field';

/** The title and the notes in one box. Both props are `{ value, onChange, error }`. */
const TaskTextFields = ({ titleField, notesField, autoFocus }) => {
  const error = titleField.error ?? notesField.error;
  return (
    <Field error={error}>
      <View
        className={`rounded-field border bg-surface py-1 ${error ? 'border-amber' : 'border-outline'}`}
      >
        <AppTextInput
          label="Title"
          placeholder="What needs doing?"
          variant="heading"
          autoFocus={autoFocus}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={titleField.value}
          onChange={titleField.onChange}
          className="min-h-11 px-4 pb-1.5 pt-3.5"
        />
        <AppTextInput
          label="Notes"
          placeholder="Notes"
          multiline
          value={notesField.value}
          onChange={notesField.onChange}
          className="max-h-64 min-h-11 px-4 pb-3 pt-1"
        />
      </View>
    </Field>
  );
};

export default TaskTextFields;
