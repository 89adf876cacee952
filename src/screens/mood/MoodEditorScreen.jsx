import { deleteMoodEntry, saveMoodEntry } from '../../actions/moodActions';
import Card from '../../components/common/Card';
import DeleteButton from '../../components/common/DeleteButton';
import Field from '../../components/fields/Field';
import MoodScale from '../../components/fields/MoodScale';
import TextField from '../../components/fields/TextField';
import EditorLayout from '../../components/layout/EditorLayout';
import { createMoodFormSchema } from '../../domain/schemas/moodEntrySchema';
import { useAction } from '../../hooks/useAction';
import { useNowMs } from '../../hooks/useClock';
import { useEditorForm } from '../../hooks/useEditorForm';
import { getTimestamp } from '../../utils/dateKeys';
import { createId } from '../../utils/ids';
import CheckInTimeField from './components/CheckInTimeField';
import EmotionsField from './components/EmotionsField';

function createEntryValues({ nowMs, today }) {
  return {
    id: createId(),
    score: null,
    emotions: [],
    note: '',
    at: getTimestamp(nowMs),
    date: today,
  };
}

const MoodEditorScreen = ({ route }) => {
  const entryId = route.params?.entryId;
  const removeEntry = useAction(deleteMoodEntry, 'Check-in deleted');
  const form = useEditorForm({
    schema: createMoodFormSchema(useNowMs()),
    getInitialValues: ({ moodEntries, clock }) =>
      (entryId && moodEntries.findById(entryId)) ||
      createEntryValues(clock.readCurrentTime()),
    action: saveMoodEntry,
    successMessage: 'Check-in saved',
  });
  const { values, initialValues, updateValues, getFieldProps } = form;
  const { error: scoreError, ...scoreField } = getFieldProps('score');
  const isExisting = values.id === entryId;

  const handleDelete = () =>
    form.closeFormOnSuccess(removeEntry(initialValues));

  return (
    <EditorLayout
      form={form}
      title={isExisting ? 'Edit check-in' : 'New check-in'}
    >
      <Field error={scoreError}>
        <Card className="p-3">
          <MoodScale {...scoreField} />
        </Card>
      </Field>
      <CheckInTimeField
        date={values.date}
        at={values.at}
        onChange={updateValues}
        error={getFieldProps('at').error}
      />
      <EmotionsField
        label="Emotions"
        score={values.score}
        {...getFieldProps('emotions')}
      />
      <TextField
        label="Note"
        placeholder="What was going on?"
        multiline
        className="max-h-64 min-h-32"
        {...getFieldProps('note')}
      />
      {isExisting && (
        <DeleteButton label="Delete check-in" onPress={handleDelete} />
      )}
    </EditorLayout>
  );
};

export default MoodEditorScreen;
