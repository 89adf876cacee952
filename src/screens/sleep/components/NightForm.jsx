import { View } from 'react-native';
import { saveSleepLog } from '../../../actions/sleepActions';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import CheckMark from '../../../components/common/CheckMark';
import { useDiscardConfirmation } from '../../../components/layout/useDiscardConfirmation';
import { sleepFormSchema } from '../../../domain/schemas/sleepLogSchema';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { useSelector } from '../../../hooks/useSelector';
import { selectSleepLog } from '../../../selectors/sleepSelectors';
import SleepFormCard from './SleepFormCard';

/** Logs a night without leaving the screen, then calls `onSaved(date)`. */
const NightForm = ({ initialValues, onSaved }) => {
  const form = useEditorForm({
    schema: sleepFormSchema,
    getInitialValues: () => initialValues,
    action: saveSleepLog,
    successMessage: 'Night saved',
  });
  const savedLog = useSelector(selectSleepLog, initialValues.date);

  useDiscardConfirmation(form.hasUnsavedChanges);

  const handleSave = () => {
    if (form.submitForm()) {
      form.resetForm();
      onSaved(form.values.date);
    }
  };

  return (
    <SleepFormCard form={form}>
      {savedLog && !form.hasUnsavedChanges ? (
        <View className="min-h-[54px] flex-row items-center justify-center gap-2">
          <CheckMark isChecked />
          <AppText variant="bodyBold" color="accent">
            Saved
          </AppText>
        </View>
      ) : (
        <Button label="Save" onPress={handleSave} />
      )}
    </SleepFormCard>
  );
};

export default NightForm;
