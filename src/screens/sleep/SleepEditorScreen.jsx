import { deleteSleepLog, saveSleepLog } from '../../actions/sleepActions';
import DeleteButton from '../../components/common/DeleteButton';
import EditorLayout from '../../components/layout/EditorLayout';
import { sleepFormSchema } from '../../domain/schemas/sleepLogSchema';
import { getSleepFormValues } from '../../domain/sleepTimes';
import { useAction } from '../../hooks/useAction';
import { useEditorForm } from '../../hooks/useEditorForm';
import { selectSleepFormValues } from '../../selectors/sleepSelectors';
import SleepFormCard from './components/SleepFormCard';

function selectInitialValues(stores, logId) {
  const log = stores.sleepLogs.findById(logId);
  return log
    ? { id: log.id, ...getSleepFormValues(log) }
    : selectSleepFormValues(stores);
}

const SleepEditorScreen = ({ route }) => {
  const removeLog = useAction(deleteSleepLog, 'Night deleted');
  const form = useEditorForm({
    schema: sleepFormSchema,
    getInitialValues: stores =>
      selectInitialValues(stores, route.params?.entryId),
    action: saveSleepLog,
    successMessage: 'Night saved',
  });
  const logId = form.values.id;

  const handleDelete = () => form.closeFormOnSuccess(removeLog(logId));

  return (
    <EditorLayout form={form} title="Edit night">
      <SleepFormCard form={form} />
      {logId && <DeleteButton label="Delete night" onPress={handleDelete} />}
    </EditorLayout>
  );
};

export default SleepEditorScreen;
