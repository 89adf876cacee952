import {
  deleteJournalEntry,
  discardJournalDraft,
  saveJournalEntry,
} from '../../actions/journalActions';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import DeleteButton from '../../components/common/DeleteButton';
import TextField from '../../components/fields/TextField';
import EditorLayout from '../../components/layout/EditorLayout';
import { findPrompt } from '../../domain/journalPrompts';
import { journalEntrySchema } from '../../domain/schemas/journalEntrySchema';
import { useAction } from '../../hooks/useAction';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSelector } from '../../hooks/useSelector';
import { getJournalDraftId } from '../../selectors/journalSelectors';
import { selectDayAndTimeText } from '../../selectors/timeTextSelectors';
import { getTimestamp } from '../../utils/dateKeys';
import { createId } from '../../utils/ids';

function createEntryValues(promptId) {
  const createdAt = getTimestamp();
  return {
    id: createId(),
    promptId,
    body: '',
    createdAt,
    updatedAt: createdAt,
  };
}

const JournalEditorScreen = ({ route }) => {
  const { entryId, promptId } = route.params;
  const draftId = getJournalDraftId(route.params);
  const deleteEntry = useAction(deleteJournalEntry, 'Entry deleted');
  const discardDraft = useAction(discardJournalDraft, 'Draft discarded');
  const form = useEditorForm({
    schema: journalEntrySchema,
    getInitialValues: ({ journalEntries }) => {
      const entry = entryId && journalEntries.findById(entryId);
      return { ...(entry ?? createEntryValues(promptId)), entryId };
    },
    action: saveJournalEntry,
    successMessage: 'Entry saved',
    draftId,
  });
  const { values, initialValues } = form;
  const timeText = useSelector(selectDayAndTimeText, values.createdAt);
  const hasDraft = values.body !== initialValues.body;

  // The draft carries both ids so that the Journal screen can reopen it.
  const handleBodyChange = body =>
    form.updateValues({ body, entryId, promptId: values.promptId });

  const handleDiscard = () => form.closeFormOnSuccess(discardDraft(draftId));

  const handleDelete = () =>
    form.closeFormOnSuccess(deleteEntry(initialValues, draftId));

  return (
    <EditorLayout form={form} title={entryId ? 'Edit entry' : 'New entry'}>
      <Card tone="brown" className="gap-1 p-4">
        <Caption color="brown">{timeText}</Caption>
        <AppText variant="heading">
          {findPrompt(values.promptId)?.text ?? 'Anything you like'}
        </AppText>
      </Card>
      <TextField
        accessibleName="Your entry"
        placeholder="Start anywhere"
        hint={hasDraft && 'Kept as a draft until you save.'}
        autoFocus={!entryId}
        multiline
        scrollEnabled={false}
        className="min-h-56"
        {...form.getFieldProps('body')}
        onChange={handleBodyChange}
      />
      {hasDraft && (
        <Button
          variant="text"
          label="Discard draft"
          className="self-center"
          onPress={handleDiscard}
        />
      )}
      {values.id === entryId && (
        <DeleteButton label="Delete entry" onPress={handleDelete} />
      )}
    </EditorLayout>
  );
};

export default JournalEditorScreen;
