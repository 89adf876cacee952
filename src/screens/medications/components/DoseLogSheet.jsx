import { View } from 'react-native';
import { clearDoseLog, correctDoseLog } from '../../../actions/doseActions';
import Button from '../../../components/common/Button';
import DeleteButton from '../../../components/common/DeleteButton';
import SegmentedControl from '../../../components/common/SegmentedControl';
import SheetPanel from '../../../components/common/SheetPanel';
import TextField from '../../../components/fields/TextField';
import { useRuntime } from '../../../context/RuntimeContext';
import { getDefaultTakenAt } from '../../../domain/doseCorrection';
import { createDoseCorrectionSchema } from '../../../domain/schemas/medicationFormSchemas';
import { useAction } from '../../../hooks/useAction';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { useLocale } from '../../../hooks/useLocale';
import { formatFullDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/textFormat';
import { DOSE_STATUS_OPTIONS } from '../doseStatusOptions';
import { formatLogSlot, getShortMedicationName } from '../medicationText';
import TakenAtField from './TakenAtField';

/** Corrects or clears `log`. `isTakenNow` applies when a skipped dose becomes a taken one. */
const DoseLogSheet = ({ log, medication, isTakenNow, onClose }) => {
  const locale = useLocale();
  const { nowMs } = useRuntime().stores.clock.readCurrentTime();
  const clearLog = useAction(clearDoseLog, 'Log cleared');
  const { values, getFieldProps, submitForm } = useEditorForm({
    schema: createDoseCorrectionSchema(log, nowMs),
    getInitialValues: () => ({
      status: log.status,
      dosage: log.dosage,
      takenAt: log.takenAt ?? getDefaultTakenAt({ ...log, isTakenNow }, nowMs),
    }),
    action: (runtime, correction) => correctDoseLog(runtime, log, correction),
    successMessage: 'Log updated',
  });

  const handleSave = () => {
    if (submitForm()) {
      onClose();
    }
  };

  const handleClear = () => {
    if (clearLog(log)) {
      onClose();
    }
  };

  return (
    <SheetPanel
      title={getShortMedicationName(medication)}
      message={joinDetails(
        formatFullDate(log.date),
        formatLogSlot(log, locale),
      )}
      onClose={onClose}
    >
      {log.scheduledTime !== null && (
        <SegmentedControl
          label="Status"
          options={DOSE_STATUS_OPTIONS}
          {...getFieldProps('status')}
        />
      )}
      {values.status === 'taken' && (
        <TakenAtField log={log} {...getFieldProps('takenAt')} />
      )}
      <TextField
        label="Dosage"
        autoCapitalize="none"
        returnKeyType="done"
        {...getFieldProps('dosage')}
      />
      <View className="mt-1 gap-2">
        <Button label="Save" onPress={handleSave} />
        <DeleteButton label="Clear this log" onPress={handleClear} />
      </View>
    </SheetPanel>
  );
};

export default DoseLogSheet;
